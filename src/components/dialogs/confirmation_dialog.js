import {AppText} from '../common/app_text';
import {TextButton} from '../common/button';
import {DialogFrame} from './dialog_frame';

export function ConfirmationDialog({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive,
  onClose,
}) {
  const buttons = (
    <>
      {cancelLabel && (
        <TextButton
          color="onSurfaceVariant"
          label={cancelLabel}
          onPress={() => onClose(null)}
        />
      )}
      <TextButton
        color={isDestructive ? 'error' : 'primary'}
        label={confirmLabel}
        onPress={() => onClose(true)}
      />
    </>
  );
  return (
    <DialogFrame
      buttons={buttons}
      onDismiss={() => onClose(null)}
      title={title}>
      <AppText color="onSurfaceVariant">{message}</AppText>
    </DialogFrame>
  );
}
