// Converts between a note and its rows. `stored` is `{note, noteRow}` as last
// read, and is undefined for a new note.
import sortBy from 'lodash/sortBy';
import {summarizeContent} from '../markdown/summary';
import {takeUtf8Bytes} from '../markdown/text_length';
import {foldText} from '../utils/search_text';
import {SyncState} from './note_codes';
import {getSyncState, getVersion} from './note_state';
import {getSortKey, readSummary} from './note_summary';

// Folding expands ligatures, so the size limit of a note does not bound it.
const MAX_SEARCH_TEXT_BYTES = 2_000_000;
const HIDDEN_PREVIEW = {excerpt: '', checkedCount: 0, checkboxCount: 0};

export function readNote({noteRow, content, versionRows}) {
  function readVersions(kind) {
    const rows = versionRows.filter(row => row.kind === kind);
    return sortBy(rows, 'version_index').map(readVersion);
  }

  function readVersion(row) {
    return {
      ...getVersion(row),
      content: row.content ?? content,
      favourite: Boolean(row.favourite),
    };
  }

  const version = readVersion(noteRow);
  const isSynced = noteRow.sync_state === SyncState.SYNCED;
  return {
    ...version,
    localId: noteRow.id,
    remoteId: noteRow.remote_id,
    etag: noteRow.etag,
    readonly: Boolean(noteRow.readonly),
    locked: Boolean(noteRow.locked),
    isDeleted: noteRow.sync_state === SyncState.DELETED,
    base: isSynced ? version : (readVersions('base')[0] ?? null),
    attempts: readVersions('attempt'),
    failureCode: noteRow.failure_code,
    noticeCode: noteRow.notice_code,
    conflictSourceId: noteRow.conflict_source_id,
    conflictBase: readVersions('conflictBase')[0] ?? null,
  };
}

/** Tells whether the excerpt, counts and search text must be computed again. */
export function isDerivedTextStale(note, stored) {
  return ['title', 'content', 'locked', 'isDeleted'].some(
    field => note[field] !== stored?.note[field],
  );
}

function getPreview(note, stored) {
  if (note.locked || note.isDeleted) {
    return HIDDEN_PREVIEW;
  }
  return isDerivedTextStale(note, stored)
    ? summarizeContent(note)
    : readSummary(stored.noteRow);
}

export function buildNoteRow(note, stored) {
  const {excerpt, checkedCount, checkboxCount} = getPreview(note, stored);
  return {
    id: note.localId,
    remote_id: note.remoteId,
    etag: note.etag,
    title: note.title,
    category: note.category,
    favourite: note.favourite,
    readonly: note.readonly,
    locked: note.locked,
    modified: note.modified,
    sort_key: getSortKey(note),
    excerpt,
    checked_count: checkedCount,
    checkbox_count: checkboxCount,
    sync_state: getSyncState(note),
    failure_code: note.failureCode,
    notice_code: note.noticeCode,
    conflict_source_id: note.conflictSourceId,
  };
}

export function buildSearchRow({localId, title, content, locked}) {
  const text = foldText(locked ? title : `${title}\n${content}`);
  return {id: localId, text: takeUtf8Bytes(text, MAX_SEARCH_TEXT_BYTES)};
}

export function buildVersionRows(note) {
  const isSynced = getSyncState(note) === SyncState.SYNCED;
  const versionsByKind = {
    base: note.base && !isSynced ? [note.base] : [],
    attempt: note.attempts,
    conflictBase: note.conflictBase ? [note.conflictBase] : [],
  };
  return Object.entries(versionsByKind).flatMap(([kind, versions]) =>
    versions.map((version, index) => ({
      ...version,
      id: `${note.localId}.${kind}.${index}`,
      note_local_id: note.localId,
      kind,
      version_index: index,
      content: version.content === note.content ? null : version.content,
    })),
  );
}
