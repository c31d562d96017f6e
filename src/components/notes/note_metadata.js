import Folder from 'lucide-react-native/icons/folder';
import SquareCheck from 'lucide-react-native/icons/square-check';
import {StyleSheet, View} from 'react-native';
import {SPACING} from '../../theme/layout';
import {formatCategory} from '../../utils/format';
import {IconLabel} from '../common/icon_label';

// With less width than this for the details, the date wraps onto its own row.
const MIN_DETAILS_WIDTH = 110;

/** The bottom row of a card. */
export function NoteMetadata({note, date, marker}) {
  return (
    <View style={styles.row}>
      <View style={styles.details}>
        {note.category !== '' && (
          <IconLabel
            icon={Folder}
            label={formatCategory(note.category)}
            style={styles.category}
          />
        )}
        {note.checkboxCount > 0 && (
          <IconLabel
            icon={SquareCheck}
            label={`${note.checkedCount}/${note.checkboxCount}`}
          />
        )}
      </View>
      {marker && !marker.isIconOnly && (
        <IconLabel
          color={marker.color}
          icon={marker.icon}
          label={marker.label}
        />
      )}
      <IconLabel icon={marker?.isIconOnly && marker.icon} label={date} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    columnGap: SPACING.md,
    flexDirection: 'row',
    flexWrap: 'wrap',
    marginTop: SPACING.xs,
  },
  details: {
    flexBasis: MIN_DETAILS_WIDTH,
    flexDirection: 'row',
    flexGrow: 1,
    gap: SPACING.md,
  },
  category: {flexShrink: 1},
});
