import {observer} from 'mobx-react';
import {useEffect, useState} from 'react';
import {useStores} from '../../components/common/app_context';
import {FilledButton, TextButton} from '../../components/common/button';
import {ScreenContainer} from '../../components/common/screen_container';
import {StatusPage} from '../../components/common/status_page';
import {useBackHandler} from '../../components/common/use_back_handler';
import {ConnectForm} from '../../components/connect/connect_form';
import {ScreenHeader} from '../../components/header/screen_header';
import {formatServerUrl} from '../../utils/server_url';

export const ConnectScreen = observer(({navigation}) => {
  const {accountStore, connectStore} = useStores();
  // The account that is signing in again, or null for a first sign-in.
  const [account] = useState(accountStore.account);
  const {cancelLogin, phase} = connectStore;
  useBackHandler(cancelLogin, phase !== 'idle');
  useEffect(() => cancelLogin, [cancelLogin]);

  async function connect() {
    if ((await connectStore.connect()) && account) {
      navigation.goBack();
    }
  }

  if (phase === 'waiting') {
    return (
      <ScreenContainer>
        <StatusPage
          message={`Grant access on ${formatServerUrl(connectStore.serverUrl)}, then close the browser to come back here.`}
          title="Waiting for approval">
          <FilledButton
            label="Open the page again"
            onPress={connectStore.openLoginPage}
          />
          <TextButton label="Cancel" onPress={cancelLogin} />
        </StatusPage>
      </ScreenContainer>
    );
  }
  return (
    <ScreenContainer>
      {account && <ScreenHeader />}
      <ConnectForm account={account} onSubmit={connect} />
    </ScreenContainer>
  );
});
