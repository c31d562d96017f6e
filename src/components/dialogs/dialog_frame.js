import {ScrollView, StyleSheet, View} from 'react-native';
import {KeyboardAvoidingView} from 'react-native-keyboard-controller';
import {Dialog} from 'react-native-paper';
import {RADIUS, SIZE, SPACING} from '../../theme/layout';
import {AppText} from '../common/app_text';
import {Overlay} from '../common/overlay';
import {useAnnouncement} from '../common/use_announcement';

export function DialogFrame({
  title,
  buttons,
  children,
  onDismiss,
  closesOnBackdrop = true,
}) {
  useAnnouncement(title);
  return (
    <Overlay>
      <KeyboardAvoidingView behavior="padding" style={styles.container}>
        <View style={styles.container}>
          <Dialog
            dismissable={closesOnBackdrop}
            dismissableBackButton
            onDismiss={onDismiss}
            style={styles.dialog}
            visible>
            <ScrollView
              alwaysBounceVertical={false}
              aria-label={title}
              contentContainerStyle={styles.content}
              keyboardShouldPersistTaps="handled"
              role="dialog">
              <AppText numberOfLines={4} role="heading" variant="subtitle">
                {title}
              </AppText>
              {children}
              <View style={styles.buttons}>{buttons}</View>
            </ScrollView>
          </Dialog>
        </View>
      </KeyboardAvoidingView>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  container: {flex: 1},
  dialog: {
    alignSelf: 'center',
    borderRadius: RADIUS.sheet,
    flexShrink: 1,
    marginHorizontal: 0,
    marginVertical: SPACING.sm,
    maxWidth: SIZE.maxFormWidth,
    width: '88%',
  },
  content: {
    gap: SPACING.md,
    paddingBottom: SPACING.md,
    paddingHorizontal: SPACING.xxl,
  },
  buttons: {
    columnGap: SPACING.sm,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    marginRight: -SPACING.md,
  },
});
