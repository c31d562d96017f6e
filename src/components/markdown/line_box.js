import {StyleSheet, View} from 'react-native';
import {TEXT_STYLES} from '../../theme/typography';
import {AppText} from '../common/app_text';

const ZERO_WIDTH_SPACE = '\u200b';

/**
 * Centres `children` on one line of note text. An empty line sets the height,
 * because Android scales large text non-linearly.
 */
export function LineBox({style, children}) {
  return (
    <View style={[styles.box, style]}>
      <AppText aria-hidden variant="note">
        {ZERO_WIDTH_SPACE}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    alignItems: 'center',
    flexDirection: 'row',
    justifyContent: 'center',
    minHeight: TEXT_STYLES.note.lineHeight,
  },
});
