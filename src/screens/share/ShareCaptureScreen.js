import Server from 'lucide-react-native/icons/server';
import X from 'lucide-react-native/icons/x';
import {observer} from 'mobx-react';
import {useEffect} from 'react';
import {Keyboard} from 'react-native';
import {useStores} from '../../components/common/app_context';
import {ErrorBanner} from '../../components/common/banner';
import {FilledButton} from '../../components/common/button';
import {IconButton} from '../../components/common/icon_button';
import {ScreenContainer} from '../../components/common/screen_container';
import {StatusPage} from '../../components/common/status_page';
import {useBackHandler} from '../../components/common/use_back_handler';
import {HeaderBar, HeaderTitle} from '../../components/header/header_bar';
import {ShareForm} from '../../components/share/share_form';
import {getErrorMessage} from '../../stores/error_messages';

export const ShareCaptureScreen = observer(({share, onDefer}) => {
  const {accountStore, dialogStore, shareStore} = useStores();
  const shareCount = shareStore.shares.length;
  useBackHandler(shareStore.discardShare, dialogStore.request === null);

  // An editor below this screen may still have the focus.
  useEffect(() => {
    Keyboard.dismiss();
  }, []);

  return (
    <ScreenContainer>
      <HeaderBar>
        <IconButton
          icon={X}
          label="Discard"
          onPress={shareStore.discardShare}
        />
        <HeaderTitle>
          {shareCount > 1
            ? `Save to Deckle (1 of ${shareCount})`
            : 'Save to Deckle'}
        </HeaderTitle>
      </HeaderBar>
      {share.errorCode && (
        <ErrorBanner
          message={`Something was left out. ${getErrorMessage(share.errorCode).cause}.`}
        />
      )}
      {accountStore.isSignedIn ? (
        <ShareForm share={share} />
      ) : (
        <StatusPage
          icon={Server}
          message="You can save this as soon as you have signed in."
          title="Connect a server first">
          <FilledButton label="Connect a server" onPress={onDefer} />
        </StatusPage>
      )}
    </ScreenContainer>
  );
});
