import CircleCheck from 'lucide-react-native/icons/circle-check';
import {observer} from 'mobx-react';
import {useEffect} from 'react';
import {useStores} from '../../components/common/app_context';
import {FilledButton} from '../../components/common/button';
import {ScreenContainer} from '../../components/common/screen_container';
import {StatusPage} from '../../components/common/status_page';
import {ConflictComparison} from '../../components/conflicts/conflict_comparison';
import {ScreenHeader} from '../../components/header/screen_header';
import {LockedContent} from '../../components/lock/locked_content';

export const ConflictScreen = observer(({navigation}) => {
  const {conflictStore} = useStores();
  const {conflict, isHidden} = conflictStore;
  useEffect(() => conflictStore.closeConflict, [conflictStore]);

  return (
    <ScreenContainer>
      <ScreenHeader title="Compare versions" />
      {conflict === null && (
        <StatusPage
          icon={CircleCheck}
          message="One of the two notes has been deleted."
          title="Nothing to compare">
          <FilledButton
            label="Back to notes"
            onPress={() => navigation.popToTop()}
          />
        </StatusPage>
      )}
      {isHidden && (
        <LockedContent
          onUnlock={conflictStore.requestAccess}
          title={conflict.note.title}
        />
      )}
      {conflict !== null && !isHidden && (
        <ConflictComparison
          conflict={conflict}
          onResolved={() => navigation.goBack()}
        />
      )}
    </ScreenContainer>
  );
});
