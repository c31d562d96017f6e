import Folder from 'lucide-react-native/icons/folder';
import Inbox from 'lucide-react-native/icons/inbox';
import Lock from 'lucide-react-native/icons/lock';
import {observer} from 'mobx-react';
import {StyleSheet, View} from 'react-native';
import {RADIUS, SIZE, SPACING} from '../../theme/layout';
import {useStyles} from '../../theme/use_styles';
import {formatCategory} from '../../utils/format';
import {useStores} from '../common/app_context';
import {IconLabel} from '../common/icon_label';
import {Touchable} from '../common/touchable';

/** The category and date above a note's text. */
export const NoteDetails = observer(({note}) => {
  const styles = useStyles(createStyles);
  const {dateStore, noteActionStore} = useStores();
  const category = formatCategory(note.category);
  return (
    <View style={styles.row}>
      <Touchable
        aria-label={`Category: ${category}`}
        isDisabled={note.readonly}
        onPress={() => noteActionStore.moveNotes([note])}
        style={styles.chipTarget}>
        <IconLabel
          color="onSurface"
          icon={note.category ? Folder : Inbox}
          label={category}
          style={styles.chip}
        />
      </Touchable>
      <IconLabel label={dateStore.formatModified(note)} />
      {note.locked && <IconLabel icon={Lock} label="Locked" />}
    </View>
  );
});

function createStyles(colors) {
  return StyleSheet.create({
    row: {
      alignItems: 'center',
      columnGap: SPACING.md,
      flexDirection: 'row',
      flexWrap: 'wrap',
    },
    chipTarget: {
      borderRadius: RADIUS.full,
      flexShrink: 1,
      justifyContent: 'center',
      minHeight: SIZE.touchTarget,
    },
    chip: {
      backgroundColor: colors.surfaceVariant,
      borderRadius: RADIUS.full,
      paddingHorizontal: SPACING.md,
      paddingVertical: 5,
    },
  });
}
