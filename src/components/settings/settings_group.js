import {StyleSheet, View} from 'react-native';
import {RADIUS, SPACING} from '../../theme/layout';
import {useStyles} from '../../theme/use_styles';
import {AppText} from '../common/app_text';

export function SettingsGroup({title, children}) {
  const styles = useStyles(createStyles);
  return (
    <View>
      {title && (
        <AppText
          color="onSurfaceVariant"
          role="heading"
          style={styles.title}
          variant="label">
          {title}
        </AppText>
      )}
      <View style={styles.rows}>{children}</View>
    </View>
  );
}

function createStyles(colors) {
  return StyleSheet.create({
    title: {marginBottom: SPACING.xs, marginHorizontal: SPACING.xs},
    rows: {
      backgroundColor: colors.surfaceVariant,
      borderRadius: RADIUS.card,
      overflow: 'hidden',
    },
  });
}
