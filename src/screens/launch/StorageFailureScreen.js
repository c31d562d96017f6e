import DatabaseX from 'lucide-react-native/icons/database-x';
import {useStores} from '../../components/common/app_context';
import {FilledButton, TextButton} from '../../components/common/button';
import {ScreenContainer} from '../../components/common/screen_container';
import {StatusPage} from '../../components/common/status_page';
import {DialogHost} from '../../components/dialogs/dialog_host';

export function StorageFailureScreen() {
  const rootStore = useStores();

  async function resetApp() {
    const isConfirmed = await rootStore.dialogStore.askConfirmation({
      title: 'Reset Deckle?',
      message:
        'Your notes will be removed from this phone, with any changes that haven’t synced. Those on your server stay there.',
      confirmLabel: 'Reset',
      isDestructive: true,
    });
    if (isConfirmed) {
      rootStore.deleteLocalData();
    }
  }

  return (
    <DialogHost dialogStore={rootStore.dialogStore}>
      <ScreenContainer>
        <StatusPage
          icon={DatabaseX}
          message="Free some space on this phone and try again. If that doesn’t help, close Deckle and open it again."
          title="Your notes can’t be opened">
          <FilledButton label="Try again" onPress={rootStore.start} />
          <TextButton color="error" label="Reset Deckle" onPress={resetApp} />
        </StatusPage>
      </ScreenContainer>
    </DialogHost>
  );
}
