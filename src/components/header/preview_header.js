import {useNavigation} from '@react-navigation/native';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import ListRestart from 'lucide-react-native/icons/list-restart';
import Search from 'lucide-react-native/icons/search';
import Star from 'lucide-react-native/icons/star';
import {observer} from 'mobx-react';
import {useStores} from '../common/app_context';
import {IconButton} from '../common/icon_button';
import {createNoteActions} from '../notes/note_actions';
import {GoBackButton} from './go_back_button';
import {HeaderBar, HeaderSpacer} from './header_bar';

function getMenuActions(
  {delete: deleteAction, ...otherActions},
  draft,
  openNoteStore,
) {
  const uncheckAction = draft.canUncheckAll && {
    id: 'uncheckAll',
    title: 'Uncheck all',
    icon: ListRestart,
    run: () => openNoteStore.uncheckAll(draft),
  };
  return [...Object.values(otherActions), uncheckAction, deleteAction].filter(
    Boolean,
  );
}

export const PreviewHeader = observer(({draft, onFind}) => {
  const navigation = useNavigation();
  const {dialogStore, noteActionStore, openNoteStore} = useStores();
  const note = draft.getCurrentNote();
  const actions = createNoteActions(noteActionStore, [note]);
  const {favourite, sendToTasks} = actions;

  async function openMenu() {
    const action = await dialogStore.askOption({
      title: note.title,
      options: getMenuActions(actions, draft, openNoteStore),
    });
    // The note can have locked again while the menu was open.
    const isDone = draft.view === 'preview' && (await action?.run());
    if (isDone && action === actions.delete) {
      navigation.goBack();
    }
  }

  return (
    <HeaderBar>
      <GoBackButton />
      <HeaderSpacer />
      <IconButton icon={Search} label="Find" onPress={onFind} />
      <IconButton
        icon={sendToTasks.icon}
        label={sendToTasks.title}
        onPress={sendToTasks.run}
      />
      <IconButton
        color={note.favourite ? 'primary' : 'onSurface'}
        fill={note.favourite && 'accent'}
        icon={Star}
        label={favourite.title}
        onPress={favourite.run}
      />
      <IconButton icon={EllipsisVertical} label="More" onPress={openMenu} />
    </HeaderBar>
  );
});
