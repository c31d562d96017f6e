import Check from 'lucide-react-native/icons/check';
import {Divider} from 'react-native-paper';
import {SIZE} from '../../theme/layout';
import {Icon} from '../common/icon';
import {ListRow} from '../common/list_row';
import {BottomSheet, SheetScrollView} from './bottom_sheet';

const ROW_COUNT_ABOVE_SELECTION = 3;

function OptionRow({option, onSelect}) {
  return (
    <ListRow
      color={option.isDestructive ? 'error' : option.color}
      depth={option.depth}
      icon={option.icon}
      isDisabled={option.isDisabled}
      isSelected={option.isSelected}
      label={option.title}
      onPress={() => onSelect(option)}>
      {option.isSelected && <Icon size={SIZE.mediumIcon} source={Check} />}
    </ListRow>
  );
}

/**
 * Each option is {id, title, icon}, with optional `depth`, `color`,
 * `isSelected`, `isDisabled` and `isDestructive`. `pinnedOption` stays below
 * the scrolling ones. `onClose` receives the chosen option, or null.
 */
export function OptionSheet({title, options, pinnedOption, onClose}) {
  const selectedIndex = options.findIndex(option => option.isSelected);
  const firstVisibleIndex = Math.max(
    selectedIndex - ROW_COUNT_ABOVE_SELECTION,
    0,
  );

  function renderOptions(closeSheet) {
    return (
      <>
        <SheetScrollView initialOffset={firstVisibleIndex * SIZE.row}>
          {options.map(option => (
            <OptionRow key={option.id} onSelect={closeSheet} option={option} />
          ))}
        </SheetScrollView>
        {pinnedOption && <Divider bold />}
        {pinnedOption && (
          <OptionRow onSelect={closeSheet} option={pinnedOption} />
        )}
      </>
    );
  }

  return (
    <BottomSheet
      onClose={onClose}
      renderContent={renderOptions}
      title={title}
    />
  );
}
