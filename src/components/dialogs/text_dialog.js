import {useState} from 'react';
import {StyleSheet} from 'react-native';
import {RADIUS, SIZE, SPACING} from '../../theme/layout';
import {AppText} from '../common/app_text';
import {TextButton} from '../common/button';
import {SwitchIndicator} from '../common/switch_indicator';
import {TextField} from '../common/text_field';
import {Touchable} from '../common/touchable';
import {DialogFrame} from './dialog_frame';

/** Asks for one line of text, which `getError` checks as it is typed. */
export function TextDialog({
  title,
  label,
  initialText = '',
  confirmLabel,
  optionLabel,
  getError,
  onClose,
}) {
  const [text, setText] = useState(initialText);
  const [isOptionChecked, setIsOptionChecked] = useState(false);
  const error = getError(text, isOptionChecked);

  function submitText() {
    if (!error) {
      onClose({text, isOptionChecked});
    }
  }

  const buttons = (
    <>
      <TextButton
        color="onSurfaceVariant"
        label="Cancel"
        onPress={() => onClose(null)}
      />
      <TextButton
        isDisabled={Boolean(error)}
        label={confirmLabel}
        onPress={submitText}
      />
    </>
  );
  return (
    <DialogFrame
      buttons={buttons}
      closesOnBackdrop={text === initialText}
      onDismiss={() => onClose(null)}
      title={title}>
      <TextField
        autoFocus
        enterKeyHint="done"
        error={text === initialText ? null : error}
        label={label}
        onChangeText={setText}
        onSubmitEditing={submitText}
        submitBehavior="submit"
        value={text}
      />
      {optionLabel && (
        <Touchable
          aria-checked={isOptionChecked}
          onPress={() => setIsOptionChecked(!isOptionChecked)}
          role="switch"
          style={styles.option}>
          <AppText style={styles.optionLabel}>{optionLabel}</AppText>
          <SwitchIndicator isChecked={isOptionChecked} />
        </Touchable>
      )}
    </DialogFrame>
  );
}

const styles = StyleSheet.create({
  option: {
    alignItems: 'center',
    borderRadius: RADIUS.inline,
    flexDirection: 'row',
    gap: SPACING.md,
    minHeight: SIZE.touchTarget,
  },
  optionLabel: {flex: 1},
});
