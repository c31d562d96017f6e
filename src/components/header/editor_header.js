import Redo from 'lucide-react-native/icons/redo-2';
import SplitRows from 'lucide-react-native/icons/rows-2';
import Undo from 'lucide-react-native/icons/undo-2';
import {observer} from 'mobx-react';
import {useStores} from '../common/app_context';
import {TextButton} from '../common/button';
import {IconButton} from '../common/icon_button';
import {GoBackButton} from './go_back_button';
import {HeaderBar, HeaderTitle} from './header_bar';

export const EditorHeader = observer(
  ({draft, history, onUndo, onRedo, onDone}) => {
    const {hasLivePreview, setPreferences} = useStores().preferenceStore;
    const isSaved = draft.localId !== null && !draft.hasUnsavedEdits;
    return (
      <HeaderBar>
        <GoBackButton />
        <HeaderTitle color="onSurfaceVariant" role="none" variant="metadata">
          {isSaved ? 'Saved' : ''}
        </HeaderTitle>
        <IconButton
          icon={Undo}
          isDisabled={!history.canUndo}
          label="Undo"
          onPress={onUndo}
        />
        <IconButton
          icon={Redo}
          isDisabled={!history.canRedo}
          label="Redo"
          onPress={onRedo}
        />
        <IconButton
          icon={SplitRows}
          isSelected={hasLivePreview}
          label="Live preview"
          onPress={() => setPreferences({hasLivePreview: !hasLivePreview})}
        />
        <TextButton label="Done" onPress={onDone} />
      </HeaderBar>
    );
  },
);
