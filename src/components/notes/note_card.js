import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Lock from 'lucide-react-native/icons/lock';
import Star from 'lucide-react-native/icons/star';
import {observer} from 'mobx-react';
import {StyleSheet, View} from 'react-native';
import {RADIUS, SIZE, SPACING} from '../../theme/layout';
import {useStyles} from '../../theme/use_styles';
import {formatCategory} from '../../utils/format';
import {findMatchRanges} from '../../utils/search_text';
import {useStores} from '../common/app_context';
import {HighlightedText} from '../common/highlighted_text';
import {Icon} from '../common/icon';
import {IconLabel} from '../common/icon_label';
import {Touchable} from '../common/touchable';
import {NoteMetadata} from './note_metadata';
import {getSyncMarker} from './sync_marker';
import {useSnippet} from './use_snippet';

function describeCard({note, excerpt, date, marker}) {
  return [
    note.title,
    note.favourite && 'Favourite',
    note.locked ? 'Locked' : excerpt,
    note.category && formatCategory(note.category),
    note.checkboxCount > 0 &&
      `${note.checkedCount} of ${note.checkboxCount} done`,
    marker?.label,
    date,
  ]
    .filter(Boolean)
    .join(', ');
}

/** `isSelected` is undefined unless the list is selecting notes. */
export const NoteCard = observer(({note, isSelected, ...touchableProps}) => {
  const styles = useStyles(createStyles);
  const {dateStore, searchStore} = useStores();
  const {words} = searchStore;
  const excerpt = useSnippet(note, words) ?? note.excerpt;
  const date = dateStore.formatModified(note);
  const marker = getSyncMarker(note);

  return (
    <Touchable
      aria-label={describeCard({note, excerpt, date, marker})}
      aria-selected={isSelected}
      style={[styles.card, isSelected && styles.selected]}
      {...touchableProps}>
      <View style={styles.titleRow}>
        <HighlightedText
          numberOfLines={2}
          ranges={findMatchRanges(note.title, words)}
          style={styles.title}
          text={note.title}
          variant="cardTitle"
        />
        {note.favourite && (
          <Icon
            color="primary"
            fill="accent"
            size={SIZE.mediumIcon}
            source={Star}
          />
        )}
        {isSelected === true && <Icon color="primary" source={CircleCheck} />}
        {isSelected === false && <Icon source={Circle} />}
      </View>
      {note.locked && (
        <IconLabel icon={Lock} label="Locked" variant="excerpt" />
      )}
      {excerpt !== '' && (
        <HighlightedText
          color="onSurfaceVariant"
          numberOfLines={1}
          ranges={findMatchRanges(excerpt, words)}
          text={excerpt}
          variant="excerpt"
        />
      )}
      <NoteMetadata date={date} marker={marker} note={note} />
    </Touchable>
  );
});

function createStyles(colors) {
  return StyleSheet.create({
    card: {
      backgroundColor: colors.noteSurface,
      borderRadius: RADIUS.card,
      gap: 3,
      paddingHorizontal: SPACING.lg,
      paddingVertical: SPACING.md,
    },
    selected: {backgroundColor: colors.primaryContainer},
    titleRow: {alignItems: 'center', flexDirection: 'row', gap: SPACING.sm},
    title: {flex: 1},
  });
}
