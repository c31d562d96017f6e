import {ScrollView, StyleSheet, View} from 'react-native';
import {SIZE, SPACING} from '../../theme/layout';
import {StatusMessage} from './status_message';
import {useAnnouncement} from './use_announcement';
import {useBottomPadding} from './use_bottom_padding';

/** A status message that fills the screen, with `children` as buttons at the bottom. */
export function StatusPage({icon, title, message, children}) {
  const bottomPadding = useBottomPadding(SPACING.sm);
  useAnnouncement(message);
  return (
    <ScrollView
      alwaysBounceVertical={false}
      contentContainerStyle={[styles.content, bottomPadding]}>
      <StatusMessage
        icon={icon}
        message={message}
        title={title}
        titleVariant="title"
      />
      <View style={styles.buttons}>{children}</View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {flexGrow: 1},
  buttons: {
    alignSelf: 'center',
    gap: SPACING.sm,
    maxWidth: SIZE.maxFormWidth,
    paddingHorizontal: SPACING.xxl,
    width: '100%',
  },
});
