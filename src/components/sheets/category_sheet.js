import Folder from 'lucide-react-native/icons/folder';
import FolderPlus from 'lucide-react-native/icons/folder-plus';
import Inbox from 'lucide-react-native/icons/inbox';
import {observer} from 'mobx-react';
import {formatCategory} from '../../utils/format';
import {useStores} from '../common/app_context';
import {OptionSheet} from './option_sheet';

const NEW_CATEGORY_OPTION = {
  title: 'New category',
  icon: FolderPlus,
  color: 'primary',
  isNew: true,
};

export const CategorySheet = observer(({title, selectedPath, onClose}) => {
  const {allRows} = useStores().categoryStore;
  const options = [{path: '', name: formatCategory('')}, ...allRows].map(
    ({path, name, depth}) => ({
      id: path,
      title: name,
      icon: path === '' ? Inbox : Folder,
      isSelected: path === selectedPath,
      depth,
      path,
    }),
  );
  return (
    <OptionSheet
      onClose={onClose}
      options={options}
      pinnedOption={NEW_CATEGORY_OPTION}
      title={title}
    />
  );
});
