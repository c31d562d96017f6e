import sortBy from 'lodash/sortBy';
import {takeUtf8Bytes} from '../markdown/text_length';
import {createSearchText} from '../utils/search_text';
import {SyncState} from './note_codes';
import {getSyncState, getVersion} from './note_state';
import {getSortKey} from './note_summary';

// Folding expands ligatures, so the size limit of a note does not bound it.
const MAX_SEARCH_TEXT_BYTES = 2_000_000;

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

export function buildNoteRow(note) {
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
    sync_state: getSyncState(note),
    failure_code: note.failureCode,
    notice_code: note.noticeCode,
    conflict_source_id: note.conflictSourceId,
  };
}

export function buildSummaryRow(summary) {
  return {
    id: summary.localId,
    sort_key: getSortKey(summary),
    json: JSON.stringify(summary),
  };
}

export function readSummary(summaryRow) {
  return Object.freeze(JSON.parse(summaryRow.json));
}

export function buildSearchRow({localId, title, content, locked}) {
  const text = createSearchText(locked ? title : `${title}\n${content}`);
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
