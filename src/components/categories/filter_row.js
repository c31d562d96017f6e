import {observer} from 'mobx-react';
import {StyleSheet} from 'react-native';
import {SIZE} from '../../theme/layout';
import {formatCategory, formatCount, formatNumber} from '../../utils/format';
import {useStores} from '../common/app_context';
import {AppText} from '../common/app_text';
import {ListRow} from '../common/list_row';

/** A drawer row that filters the list by `path`. */
export const FilterRow = observer(
  ({path, label = formatCategory(path), noteCount, onSelect, ...props}) => {
    const isSelected = useStores().categoryStore.selectedPath === path;
    return (
      <ListRow
        aria-label={`${label}, ${formatCount(noteCount, 'note')}`}
        isSelected={isSelected}
        label={label}
        onPress={() => onSelect(path)}
        style={styles.row}
        {...props}>
        <AppText
          color="onSurfaceVariant"
          variant={isSelected ? 'label' : 'metadata'}>
          {formatNumber(noteCount)}
        </AppText>
      </ListRow>
    );
  },
);

const styles = StyleSheet.create({
  // Leaves room for the expand button, and keeps all counts in one column.
  row: {paddingRight: SIZE.touchTarget},
});
