import noop from 'lodash/noop';
import Info from 'lucide-react-native/icons/info';
import {useState} from 'react';
import {StyleSheet} from 'react-native';
import {SPACING} from '../../theme/layout';
import {useStores} from '../common/app_context';
import {Banner} from '../common/banner';
import {SegmentedControl} from '../common/segmented_control';
import {NoteImage} from '../images/note_image';
import {MarkdownPreview} from '../markdown/markdown_preview';
import {ComparisonList} from './comparison_list';
import {ConflictChoices} from './conflict_choices';

const TAB_LABELS = {differences: 'Differences', merged: 'Merged result'};

function describeMissingMerge({note}) {
  return note.readonly
    ? 'The server version is read-only, so your version can only be kept as a copy.'
    : 'These changes overlap, so they can’t be merged automatically.';
}

export function ConflictComparison({conflict, onResolved}) {
  const {conflictStore, openNoteStore} = useStores();
  const [tab, setTab] = useState('differences');
  const {choices, mergedContent, note, rows} = conflict;
  const canMerge = mergedContent !== null;

  async function resolveConflict(choice) {
    if (await conflictStore.resolveConflict(choice)) {
      onResolved();
    }
  }

  return (
    <>
      {canMerge ? (
        <SegmentedControl
          labels={TAB_LABELS}
          onChange={setTab}
          style={styles.tabs}
          value={tab}
        />
      ) : (
        <Banner icon={Info} message={describeMissingMerge(conflict)} />
      )}
      {canMerge && tab === 'merged' ? (
        <MarkdownPreview
          bottomPadding={SPACING.lg}
          content={mergedContent}
          onOpenNoteLink={noop}
          onOpenUrl={openNoteStore.openUrl}
          renderImage={image => (
            <NoteImage
              {...image}
              category={note.category}
              remoteId={note.remoteId}
            />
          )}
        />
      ) : (
        <ComparisonList rows={rows} />
      )}
      <ConflictChoices
        canMerge={canMerge}
        choices={choices}
        onChoose={resolveConflict}
      />
    </>
  );
}

const styles = StyleSheet.create({
  tabs: {marginHorizontal: SPACING.lg, marginBottom: SPACING.sm},
});
