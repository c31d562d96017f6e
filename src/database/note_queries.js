import {Q} from '@nozbe/watermelondb';
import groupBy from 'lodash/groupBy';
import keyBy from 'lodash/keyBy';
import {isInCategory} from '../utils/category_path';
import {FailureCode, SyncState} from './note_codes';
import {readNote, readSummary} from './note_rows';
import {compareSummaries} from './note_summary';
import {fetchRows} from './rows';
import {TableName} from './schema';

export const IS_LISTED = Q.where('sync_state', Q.notEq(SyncState.DELETED));
export const HAS_REMOTE_ID = Q.where('remote_id', Q.notEq(null));
export const HAS_NO_REMOTE_ID = Q.where('remote_id', null);
export const IS_UNREADABLE = Q.where('failure_code', FailureCode.UNREADABLE);
export const IS_UNSYNCED = Q.where(
  'sync_state',
  Q.oneOf([SyncState.NEW, SyncState.DIRTY, SyncState.DELETED]),
);

export function matchLocalIds(localIds) {
  return Q.where('id', Q.oneOf([...localIds]));
}

export function matchListedIds(localIds) {
  return Q.and(matchLocalIds(localIds), IS_LISTED);
}

export function matchRemoteIds(remoteIds) {
  return Q.where('remote_id', Q.oneOf(remoteIds));
}

export function matchOtherRemoteIds(remoteIds) {
  return Q.and(HAS_REMOTE_ID, Q.where('remote_id', Q.notIn(remoteIds)));
}

export function matchSyncState(syncState) {
  return Q.where('sync_state', syncState);
}

export function matchConflictCopies(sourceId) {
  return Q.and(Q.where('conflict_source_id', sourceId), IS_LISTED);
}

/** Returns the ids of the notes that match `condition`, oldest first. */
export function fetchNoteIds(database, condition) {
  return database
    .get(TableName.NOTES)
    .query(condition, Q.sortBy('modified'))
    .fetchIds();
}

export function fetchNoteCount(database, condition) {
  return database.get(TableName.NOTES).query(condition).fetchCount();
}

function fetchVersionRows(database, noteRows) {
  const localIds = noteRows
    .filter(
      row => row.sync_state !== SyncState.SYNCED || row.conflict_source_id,
    )
    .map(row => row.id);
  return localIds.length > 0
    ? fetchRows(
        database,
        TableName.NOTE_VERSIONS,
        Q.where('note_local_id', Q.oneOf(localIds)),
      )
    : [];
}

/** Returns `{note, summary}` for each note that matches `condition`. */
export async function fetchStoredNotes(database, condition) {
  const noteRows = await fetchRows(database, TableName.NOTES, condition);
  if (noteRows.length === 0) {
    return [];
  }
  const hasNoteId = matchLocalIds(noteRows.map(row => row.id));
  const [summaryRows, contentRows, versionRows] = await Promise.all([
    fetchRows(database, TableName.NOTE_SUMMARIES, hasNoteId),
    fetchRows(database, TableName.NOTE_CONTENTS, hasNoteId),
    fetchVersionRows(database, noteRows),
  ]);
  const summariesById = keyBy(summaryRows.map(readSummary), 'localId');
  const contentRowsById = keyBy(contentRows, 'id');
  const versionRowsById = groupBy(versionRows, 'note_local_id');
  return noteRows.map(noteRow => ({
    summary: summariesById[noteRow.id],
    note: readNote({
      noteRow,
      content: contentRowsById[noteRow.id].text,
      versionRows: versionRowsById[noteRow.id] ?? [],
    }),
  }));
}

export async function fetchSummaries(database, limit) {
  // Reading every row through the index is slower than sorting afterwards.
  const clauses = limit
    ? [Q.sortBy('sort_key', Q.desc), Q.sortBy('id'), Q.take(limit)]
    : [];
  const rows = await fetchRows(database, TableName.NOTE_SUMMARIES, ...clauses);
  return rows.map(readSummary).sort(compareSummaries);
}

export async function fetchSearchTexts(database, localIds) {
  const rows = await fetchRows(
    database,
    TableName.NOTE_SEARCH_TEXTS,
    ...(localIds ? [matchLocalIds(localIds)] : []),
  );
  return new Map(rows.map(row => [row.id, row.text]));
}

export function fetchIdsContainingText(database, text) {
  return database
    .get(TableName.NOTE_CONTENTS)
    .query(Q.where('text', Q.includes(text)))
    .fetchIds();
}

// Q.like has no literal prefix match, so a substring match narrows the rows.
export async function fetchIdsInCategory(database, path) {
  const condition = Q.where('category', Q.includes(path));
  const rows = await fetchRows(database, TableName.NOTES, condition);
  return rows
    .filter(row => isInCategory(row.category, path))
    .map(row => row.id);
}

export async function fetchRemoteIds(database, condition) {
  const rows = await fetchRows(database, TableName.NOTES, condition);
  return rows.map(row => row.remote_id);
}

/** Returns `{title, failureCode}` for each delete that the server refused. */
export async function fetchFailedDeletes(database) {
  const rows = await fetchRows(
    database,
    TableName.NOTES,
    matchSyncState(SyncState.DELETED),
    Q.where('failure_code', Q.notEq(null)),
  );
  return rows.map(row => ({title: row.title, failureCode: row.failure_code}));
}

/** Returns the titles of locked notes, including those that were removed. */
export async function fetchLockedTitles(database) {
  const rowLists = await Promise.all([
    fetchRows(database, TableName.NOTES, Q.where('locked', true)),
    fetchRows(database, TableName.LOCKED_TITLES),
  ]);
  return rowLists.flat().map(row => row.title);
}

/** Finds a pair from either side. A note is paired with its newest copy. */
export async function fetchConflictIds(database, localId) {
  const [row] = await fetchRows(
    database,
    TableName.NOTES,
    matchListedIds([localId]),
  );
  if (!row) {
    return null;
  }
  const copyIds = await fetchNoteIds(database, matchConflictCopies(localId));
  if (copyIds.length > 0) {
    return {sourceId: localId, copyId: copyIds.at(-1)};
  }
  const sourceId = row.conflict_source_id;
  const hasSource =
    sourceId &&
    (await fetchNoteCount(database, matchListedIds([sourceId]))) > 0;
  return hasSource ? {sourceId, copyId: localId} : null;
}
