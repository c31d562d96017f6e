import {summarizeContent} from '../markdown/summary';
import {NoticeCode, SyncState} from './note_codes';
import {getSyncState} from './note_state';

// Greater than any `modified`, which is in Unix seconds.
const FAVOURITE_SORT_OFFSET = 2 ** 48;

const CONFLICT_NOTICES = [NoticeCode.CONFLICT, NoticeCode.READONLY_CONFLICT];
const HIDDEN_PREVIEW = {excerpt: '', checkedCount: 0, checkboxCount: 0};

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

/** Tells whether the excerpt, counts and search text of `stored` are stale. */
export function isDerivedTextStale(note, stored) {
  return ['title', 'content', 'locked', 'isDeleted'].some(
    field => note[field] !== stored?.note[field],
  );
}

function getPreview(note, stored) {
  if (note.locked) {
    return HIDDEN_PREVIEW;
  }
  return isDerivedTextStale(note, stored)
    ? summarizeContent(note)
    : stored.summary;
}

/** `stored` is `{note, summary}` as last read, or undefined for a new note. */
export function buildSummary(note, stored) {
  const {excerpt, checkedCount, checkboxCount} = getPreview(note, stored);
  const hasConflict = CONFLICT_NOTICES.includes(note.noticeCode);
  return Object.freeze({
    localId: note.localId,
    remoteId: note.remoteId,
    title: note.title,
    excerpt,
    category: note.category,
    favourite: note.favourite,
    readonly: note.readonly,
    locked: note.locked,
    modified: note.modified,
    checkedCount,
    checkboxCount,
    syncState: hasConflict ? SyncState.CONFLICT : getSyncState(note),
    failureCode: note.failureCode,
    noticeCode: note.noticeCode,
    conflictSourceId: note.conflictSourceId,
  });
}
