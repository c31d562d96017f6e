// An edit is `{stored, note, summary}`: a note as it was read, and as it will
// be written. A new note has no `stored`, a tombstone has no `summary`, and a
// removed note has only `stored`.
import differenceBy from 'lodash/differenceBy';
import isEqual from 'lodash/isEqual';
import {SyncState} from './note_codes';
import {
  buildNoteRow,
  buildSearchRow,
  buildSummaryRow,
  buildVersionRows,
} from './note_rows';
import {getSyncState, SYNCED_FIELDS} from './note_state';
import {isDerivedTextStale} from './note_summary';
import {TableName} from './schema';

function isContentChanged({stored, note}) {
  return note.content !== stored?.note.content;
}

function isSummaryChanged({stored, summary}) {
  return !isEqual(summary, stored?.summary);
}

/** Diffs the row that a note has for as long as it has the value `edit[key]`. */
function diffRow(edit, key, {isChanged, buildRow}) {
  const hasRow = edit.stored?.[key] !== undefined;
  if (!edit[key]) {
    return hasRow ? {removedIds: [edit.stored.note.localId]} : {};
  }
  if (!hasRow) {
    return {created: [buildRow(edit)]};
  }
  return isChanged(edit) ? {updated: [buildRow(edit)]} : {};
}

function diffNoteRow(edit) {
  return diffRow(edit, 'note', {
    isChanged: () => true,
    buildRow: ({note}) => buildNoteRow(note),
  });
}

function diffContentRow(edit) {
  return diffRow(edit, 'note', {
    isChanged: isContentChanged,
    buildRow: ({note}) => ({id: note.localId, text: note.content}),
  });
}

function diffSummaryRow(edit) {
  return diffRow(edit, 'summary', {
    isChanged: isSummaryChanged,
    buildRow: ({summary}) => buildSummaryRow(summary),
  });
}

function diffSearchRow(edit) {
  return diffRow(edit, 'summary', {
    isChanged: ({stored, note}) => isDerivedTextStale(note, stored),
    buildRow: ({note}) => buildSearchRow(note),
  });
}

function diffVersionRows({stored, note}) {
  const oldRows = stored ? buildVersionRows(stored.note) : [];
  const newRows = note ? buildVersionRows(note) : [];
  return {
    created: differenceBy(newRows, oldRows, 'id'),
    updated: newRows.filter(row =>
      oldRows.some(oldRow => oldRow.id === row.id && !isEqual(oldRow, row)),
    ),
    removedIds: differenceBy(oldRows, newRows, 'id').map(row => row.id),
  };
}

// Another device can upload a removed note again, with a new id.
function diffLockedTitle({stored, note}) {
  const isLockRemoved = !note && stored.note.locked;
  return isLockRemoved ? {created: [{title: stored.note.title}]} : {};
}

const DIFF_FUNCTIONS = {
  [TableName.NOTES]: diffNoteRow,
  [TableName.NOTE_SUMMARIES]: diffSummaryRow,
  [TableName.NOTE_CONTENTS]: diffContentRow,
  [TableName.NOTE_SEARCH_TEXTS]: diffSearchRow,
  [TableName.NOTE_VERSIONS]: diffVersionRows,
  [TableName.LOCKED_TITLES]: diffLockedTitle,
};

/** Returns the rows that `edits` change, in the form that `writeRows` takes. */
export function getTableChanges(edits) {
  return Object.entries(DIFF_FUNCTIONS).map(([table, diffRows]) => {
    const diffs = edits.map(diffRows);
    return {
      table,
      created: diffs.flatMap(diff => diff.created ?? []),
      updated: diffs.flatMap(diff => diff.updated ?? []),
      removedIds: diffs.flatMap(diff => diff.removedIds ?? []),
    };
  });
}

function isVisibleEdit(edit) {
  return edit.summary && (isContentChanged(edit) || isSummaryChanged(edit));
}

function needsPush({stored, note}) {
  return (
    note !== undefined &&
    getSyncState(note) !== SyncState.SYNCED &&
    [...SYNCED_FIELDS, 'isDeleted'].some(
      field => note[field] !== stored?.note[field],
    )
  );
}

/** Describes `edits` for the repository's subscribers. */
export function describeEdits(edits) {
  return {
    changedSummaries: edits.filter(isVisibleEdit).map(edit => edit.summary),
    removedIds: edits
      .filter(({stored, summary}) => stored?.summary && !summary)
      .map(({stored}) => stored.note.localId),
    needsSync: edits.some(needsPush),
  };
}
