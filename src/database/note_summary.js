import {NoticeCode, SyncState} from './note_codes';

// Greater than any `modified`, which is in Unix seconds.
const FAVOURITE_SORT_OFFSET = 2 ** 48;

const CONFLICT_NOTICES = [NoticeCode.CONFLICT, NoticeCode.READONLY_CONFLICT];

export function getSortKey({favourite, modified}) {
  return favourite ? FAVOURITE_SORT_OFFSET + modified : modified;
}

/** The list order: favourites first, then the most recently modified. */
export function compareSummaries(first, second) {
  if (first.localId === second.localId) {
    return 0;
  }
  const idOrder = first.localId < second.localId ? -1 : 1;
  return getSortKey(second) - getSortKey(first) || idOrder;
}

export function readSummary(noteRow) {
  const hasConflict = CONFLICT_NOTICES.includes(noteRow.notice_code);
  return Object.freeze({
    localId: noteRow.id,
    remoteId: noteRow.remote_id,
    title: noteRow.title,
    excerpt: noteRow.excerpt,
    category: noteRow.category,
    favourite: Boolean(noteRow.favourite),
    readonly: Boolean(noteRow.readonly),
    locked: Boolean(noteRow.locked),
    modified: noteRow.modified,
    checkedCount: noteRow.checked_count,
    checkboxCount: noteRow.checkbox_count,
    syncState: hasConflict ? SyncState.CONFLICT : noteRow.sync_state,
    failureCode: noteRow.failure_code,
    noticeCode: noteRow.notice_code,
    conflictSourceId: noteRow.conflict_source_id,
  });
}
