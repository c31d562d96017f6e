import Check from 'lucide-react-native/icons/check';
import {SIZE} from '../../theme/layout';
import {Icon} from '../common/icon';
import {ListRow} from '../common/list_row';
import {BottomSheet} from './bottom_sheet';

/**
 * Each option is {id, title, icon}, with optional `depth`, `color`,
 * `isSelected`, `isDisabled` and `isDestructive`. `onClose` receives the chosen
 * option, or null.
 */
export function OptionSheet({title, options, onClose}) {
  function renderOptions(closeSheet) {
    return options.map(option => (
      <ListRow
        color={option.isDestructive ? 'error' : option.color}
        depth={option.depth}
        icon={option.icon}
        isDisabled={option.isDisabled}
        isSelected={option.isSelected}
        key={option.id}
        label={option.title}
        onPress={() => closeSheet(option)}>
        {option.isSelected && <Icon size={SIZE.mediumIcon} source={Check} />}
      </ListRow>
    ));
  }

  return (
    <BottomSheet
      onClose={onClose}
      renderContent={renderOptions}
      title={title}
    />
  );
}
