import Check from 'lucide-react-native/icons/check';
import FileText from 'lucide-react-native/icons/file-text';
import Lock from 'lucide-react-native/icons/lock';
import {StyleSheet} from 'react-native';
import {SIZE} from '../../theme/layout';
import {formatCategory} from '../../utils/format';
import {Icon} from '../common/icon';
import {IconLabel} from '../common/icon_label';
import {ListRow} from '../common/list_row';

export function TargetNoteRow({note, isSelected, onPress}) {
  const category = formatCategory(note.category);
  return (
    <ListRow
      aria-label={`${note.title}, ${category}`}
      icon={note.locked ? Lock : FileText}
      isSelected={isSelected}
      label={note.title}
      onPress={onPress}>
      {note.category !== '' && (
        <IconLabel label={category} style={styles.category} />
      )}
      {isSelected && <Icon size={SIZE.mediumIcon} source={Check} />}
    </ListRow>
  );
}

const styles = StyleSheet.create({category: {maxWidth: '35%'}});
