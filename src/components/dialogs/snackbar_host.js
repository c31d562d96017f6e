import {observer} from 'mobx-react';
import {StyleSheet} from 'react-native';
import {useKeyboardState} from 'react-native-keyboard-controller';
import {Snackbar} from 'react-native-paper';
import {RADIUS, SIZE, SPACING} from '../../theme/layout';
import {TEXT_STYLES} from '../../theme/typography';
import {useStores} from '../common/app_context';
import {useAnnouncement} from '../common/use_announcement';

const MIN_DURATION_MS = 4000;
const DURATION_PER_CHARACTER_MS = 80;

// Keeps the snackbar above the floating button and the formatting toolbar.
const BOTTOM_OFFSET = SIZE.floatingButton + SPACING.xl;

export const SnackbarHost = observer(() => {
  const {message, dismissMessage} = useStores().snackbarStore;
  const keyboardHeight = useKeyboardState(state => state.height);
  useAnnouncement(message?.text);

  if (message === null) {
    return null;
  }
  return (
    <Snackbar
      action={
        message.action && {
          ...message.action,
          contentStyle: styles.action,
          labelStyle: TEXT_STYLES.messageLabel,
        }
      }
      duration={Math.max(
        MIN_DURATION_MS,
        message.text.length * DURATION_PER_CHARACTER_MS,
      )}
      key={message.id}
      onDismiss={dismissMessage}
      style={styles.snackbar}
      visible
      wrapperStyle={{bottom: keyboardHeight + BOTTOM_OFFSET}}>
      {message.text}
    </Snackbar>
  );
});

const styles = StyleSheet.create({
  snackbar: {borderRadius: RADIUS.block, marginHorizontal: SPACING.lg},
  action: {minHeight: SIZE.touchTarget},
});
