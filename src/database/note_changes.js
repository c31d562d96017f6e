// An edit is `{stored, note, noteRow}`: a note as it was read, and as it will
// be written. `stored` is undefined for a new note, and the other two for a
// removed one.
import differenceBy from 'lodash/differenceBy';
import isEqual from 'lodash/isEqual';
import {SyncState} from './note_codes';
import {
  buildSearchRow,
  buildVersionRows,
  isDerivedTextStale,
} from './note_rows';
import {SYNCED_FIELDS} from './note_state';
import {readSummary} from './note_summary';
import {TableName} from './schema';

function isListed(note) {
  return note !== undefined && !note.isDeleted;
}

function diffNoteRow({stored, noteRow}) {
  if (!noteRow) {
    return {removedIds: [stored.note.localId]};
  }
  return stored ? {updated: [noteRow]} : {created: [noteRow]};
}

function diffContentRow({stored, note}) {
  if (!note) {
    return {removedIds: [stored.note.localId]};
  }
  if (note.content === stored?.note.content) {
    return {};
  }
  const row = {id: note.localId, text: note.content};
  return stored ? {updated: [row]} : {created: [row]};
}

function diffSearchRow({stored, note}) {
  const hasRow = isListed(stored?.note);
  if (!isListed(note)) {
    return hasRow ? {removedIds: [stored.note.localId]} : {};
  }
  if (!isDerivedTextStale(note, stored)) {
    return {};
  }
  const row = buildSearchRow(note);
  return hasRow ? {updated: [row]} : {created: [row]};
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

function isVisibleEdit({stored, note, noteRow}) {
  return (
    isListed(note) &&
    (note.content !== stored?.note.content ||
      !isEqual(readSummary(noteRow), readSummary(stored.noteRow)))
  );
}

function needsPush({stored, note, noteRow}) {
  return (
    note !== undefined &&
    noteRow.sync_state !== SyncState.SYNCED &&
    [...SYNCED_FIELDS, 'isDeleted'].some(
      field => note[field] !== stored?.note[field],
    )
  );
}

/** Describes `edits` for the repository's subscribers. */
export function describeEdits(edits) {
  return {
    changedSummaries: edits
      .filter(isVisibleEdit)
      .map(({noteRow}) => readSummary(noteRow)),
    removedIds: edits
      .filter(({stored, note}) => isListed(stored?.note) && !isListed(note))
      .map(({stored}) => stored.note.localId),
    needsSync: edits.some(needsPush),
  };
}
