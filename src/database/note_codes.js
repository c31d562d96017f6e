export const SyncState = Object.freeze({
  SYNCED: 'synced',
  NEW: 'new',
  DIRTY: 'dirty',
  DELETED: 'deleted',
  CONFLICT: 'conflict',
});

/** Why one note cannot sync. The first five equal their ServerErrorCode. */
export const FailureCode = Object.freeze({
  BAD_REQUEST: 'badRequest',
  FORBIDDEN: 'forbidden',
  LOCKED: 'locked',
  INTERNAL_ERROR: 'internalError',
  INSUFFICIENT_STORAGE: 'insufficientStorage',
  NOT_APPLIED: 'notApplied',
  UNREADABLE: 'unreadable',
  TOO_LARGE: 'tooLarge',
});

/** What a sync did to a note, kept until the user opens it. */
export const NoticeCode = Object.freeze({
  CONFLICT: 'conflict',
  READONLY_CONFLICT: 'readonlyConflict',
  READONLY_CHANGE_DROPPED: 'readonlyChangeDropped',
  READONLY_DELETE_DROPPED: 'readonlyDeleteDropped',
  RESTORED: 'restored',
});

export const SaveOutcome = Object.freeze({
  SAVED: 'saved',
  UNCHANGED: 'unchanged',
  CONFLICT: 'conflict',
  RECREATED: 'recreated',
});

export const ConflictChoice = Object.freeze({
  KEEP_SERVER: 'keepServer',
  KEEP_LOCAL: 'keepLocal',
  KEEP_BOTH: 'keepBoth',
  MERGE: 'merge',
});

export const ChangeOrigin = Object.freeze({USER: 'user', SYNC: 'sync'});
