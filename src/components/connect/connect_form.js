import Server from 'lucide-react-native/icons/server';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import {observer} from 'mobx-react';
import {StyleSheet, View} from 'react-native';
import {KeyboardAwareScrollView} from 'react-native-keyboard-controller';
import {getErrorMessage} from '../../stores/error_messages';
import {SIZE, SPACING} from '../../theme/layout';
import {formatServerUrl} from '../../utils/server_url';
import {useStores} from '../common/app_context';
import {AppText} from '../common/app_text';
import {FilledButton, TextButton} from '../common/button';
import {IconLabel} from '../common/icon_label';
import {Logo} from '../common/logo';
import {Spinner} from '../common/spinner';
import {TextField} from '../common/text_field';
import {useBottomPadding} from '../common/use_bottom_padding';
import {useIsShortWindow} from '../common/use_is_short_window';

const LOGO_SIZE = 72;

// Keeps the field's error and the Connect button above the keyboard.
const KEYBOARD_CLEARANCE = 170;

function CheckingStatus({onCancel}) {
  return (
    <View style={styles.checking}>
      <Spinner color="primary" />
      <AppText style={styles.checkingText}>Checking the server…</AppText>
      <TextButton label="Cancel" onPress={onCancel} />
    </View>
  );
}

export const ConnectForm = observer(({account, onSubmit}) => {
  const {address, cancelLogin, errorCode, phase, setAddress} =
    useStores().connectStore;
  const bottomPadding = useBottomPadding();
  const isShortWindow = useIsShortWindow();
  const error = errorCode && getErrorMessage(errorCode);

  return (
    <KeyboardAwareScrollView
      bottomOffset={KEYBOARD_CLEARANCE}
      contentContainerStyle={[styles.content, bottomPadding]}
      keyboardShouldPersistTaps="handled">
      <View style={styles.form}>
        {!isShortWindow && <Logo size={LOGO_SIZE} />}
        <View style={styles.introduction}>
          <AppText role="heading" variant="display">
            {account ? 'Sign in again' : 'Your notes,\non your server.'}
          </AppText>
          <AppText color="onSurfaceVariant">
            {account
              ? `Sign in as ${account.loginName} to carry on syncing the notes on this phone.`
              : 'Deckle works with Nextcloud Notes. You sign in on your server’s own page.'}
          </AppText>
        </View>
        <TextField
          autoCapitalize="none"
          autoComplete="url"
          autoCorrect={false}
          enterKeyHint="go"
          error={error?.cause}
          errorAdvice={error?.advice}
          icon={Server}
          inputMode="url"
          label="Server address"
          onChangeText={setAddress}
          onSubmitEditing={onSubmit}
          placeholder="cloud.example.com"
          readOnly={account !== null || phase !== 'idle'}
          value={account ? formatServerUrl(account.serverUrl) : address}
        />
        {phase === 'idle' ? (
          <FilledButton label="Connect" onPress={onSubmit} />
        ) : (
          <CheckingStatus onCancel={cancelLogin} />
        )}
      </View>
      <IconLabel
        icon={ShieldCheck}
        label="No tracking. No third parties."
        style={styles.privacyNote}
      />
    </KeyboardAwareScrollView>
  );
});

const styles = StyleSheet.create({
  content: {alignItems: 'center', flexGrow: 1, paddingHorizontal: SPACING.xxl},
  form: {
    flexGrow: 1,
    gap: SPACING.xxl,
    maxWidth: SIZE.maxFormWidth,
    paddingTop: SPACING.xxxl,
    width: '100%',
  },
  introduction: {gap: SPACING.sm},
  checking: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: SPACING.md,
    minHeight: SIZE.control,
  },
  checkingText: {flex: 1},
  privacyNote: {marginTop: SPACING.xxl},
});
