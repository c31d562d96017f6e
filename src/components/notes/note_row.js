import {useNavigation} from '@react-navigation/native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import {observer} from 'mobx-react';
import {useEffect} from 'react';
import {Keyboard} from 'react-native';
import {RADIUS} from '../../theme/layout';
import {useStores} from '../common/app_context';
import {LongPressMenu} from '../common/long_press_menu';
import {createNoteActions} from './note_actions';
import {NoteCard} from './note_card';
import {SwipeActions} from './swipe_actions';

/** A card with what a press, a long press and a swipe do to it. */
export const NoteRow = observer(({note}) => {
  const navigation = useNavigation();
  const {noteActionStore, searchStore, selectionStore} = useStores();
  const {isSelecting, selectedIds} = selectionStore;
  const isSwiped = selectionStore.swipedId === note.localId;
  const actions = createNoteActions(noteActionStore, [note]);
  const selectAction = {
    id: 'select',
    title: 'Select',
    icon: CircleCheck,
    sfSymbol: 'checkmark.circle',
    run: () =>
      selectionStore.selectNotes([...selectionStore.selectedNotes, note]),
  };

  // A card that has scrolled away returns closed.
  useEffect(
    () => () => selectionStore.setSwiped(note.localId, false),
    [note.localId, selectionStore],
  );

  function openNote() {
    Keyboard.dismiss();
    navigation.navigate('Note', {
      localId: note.localId,
      searchQuery: searchStore.query.trim(),
    });
  }

  return (
    <SwipeActions
      actions={[actions.favourite, actions.delete]}
      isEnabled={!isSelecting}
      isOpen={isSwiped}
      onOpenChange={isOpen => selectionStore.setSwiped(note.localId, isOpen)}>
      <LongPressMenu
        actions={[selectAction, ...Object.values(actions)]}
        borderRadius={RADIUS.card}
        renderTarget={menuProps => (
          <NoteCard
            isDisabled={isSwiped}
            isSelected={isSelecting ? selectedIds.has(note.localId) : undefined}
            note={note}
            onPress={
              isSelecting ? () => selectionStore.toggleNote(note) : openNote
            }
            {...menuProps}
          />
        )}
      />
    </SwipeActions>
  );
});
