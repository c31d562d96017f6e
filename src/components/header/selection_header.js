import CheckCheck from 'lucide-react-native/icons/check-check';
import X from 'lucide-react-native/icons/x';
import {observer} from 'mobx-react';
import {formatNumber} from '../../utils/format';
import {useStores} from '../common/app_context';
import {IconButton} from '../common/icon_button';
import {NoteActionButton} from '../notes/note_action_button';
import {createNoteActions} from '../notes/note_actions';
import {HeaderBar, HeaderTitle} from './header_bar';

export const SelectionHeader = observer(({notes}) => {
  const {noteActionStore, noteListStore, selectionStore} = useStores();
  const actions = createNoteActions(noteActionStore, notes);

  async function runAction(action) {
    if (await action.run()) {
      selectionStore.clearSelection();
    }
  }

  return (
    <HeaderBar>
      <IconButton
        icon={X}
        label="Cancel selection"
        onPress={selectionStore.clearSelection}
      />
      <HeaderTitle>{`${formatNumber(notes.length)} selected`}</HeaderTitle>
      <IconButton
        icon={CheckCheck}
        label="Select all"
        onPress={() => selectionStore.selectNotes(noteListStore.visibleNotes)}
      />
      {[actions.favourite, actions.move, actions.delete].map(action => (
        <NoteActionButton
          action={action}
          key={action.id}
          onPress={() => runAction(action)}
        />
      ))}
    </HeaderBar>
  );
});
