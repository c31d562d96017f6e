import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Folder from 'lucide-react-native/icons/folder';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import Trash from 'lucide-react-native/icons/trash';
import {observer} from 'mobx-react';
import {StyleSheet, View} from 'react-native';
import {RADIUS, SIZE, SPACING} from '../../theme/layout';
import {useStores} from '../common/app_context';
import {IconButton} from '../common/icon_button';
import {LongPressMenu} from '../common/long_press_menu';
import {FilterRow} from './filter_row';

export const CategoryRow = observer(({category, onSelect}) => {
  const {categoryActionStore, categoryStore} = useStores();
  const {children, depth, name, noteCount, path} = category;
  const hasChildren = children.length > 0;
  const isExpanded = hasChildren && categoryStore.expandedPaths.has(path);
  const actions = [
    {
      id: 'rename',
      title: 'Rename',
      icon: PencilLine,
      sfSymbol: 'pencil',
      run: () => categoryActionStore.renameCategory(category),
    },
    {
      id: 'delete',
      title: 'Delete',
      icon: Trash,
      sfSymbol: 'trash',
      isDestructive: true,
      run: () => categoryActionStore.deleteCategory(category),
    },
  ];

  return (
    <View>
      <LongPressMenu
        actions={actions}
        borderRadius={RADIUS.block}
        renderTarget={menuProps => (
          <FilterRow
            depth={depth}
            icon={isExpanded ? FolderOpen : Folder}
            label={name}
            noteCount={noteCount}
            onSelect={onSelect}
            path={path}
            {...menuProps}
          />
        )}
      />
      {hasChildren && (
        <IconButton
          aria-expanded={isExpanded}
          color="onSurfaceVariant"
          icon={isExpanded ? ChevronDown : ChevronRight}
          label={`${isExpanded ? 'Collapse' : 'Expand'} ${name}`}
          onPress={() => categoryStore.toggleExpanded(path)}
          size={SIZE.mediumIcon}
          style={styles.expandButton}
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  expandButton: {height: '100%', position: 'absolute', right: SPACING.sm},
});
