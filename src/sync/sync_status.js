import {isOfflineError, ServerError} from '../api/ServerError';

export const EngineState = Object.freeze({
  IDLE: 'idle',
  SYNCING: 'syncing',
  OFFLINE: 'offline',
  ERROR: 'error',
});

/** The `errorCode` of a failure that did not come from the server. */
export const STORAGE_FAILED = 'storageFailed';

export const INITIAL_STATUS = Object.freeze({
  state: EngineState.IDLE,
  errorCode: null,
  // `{phase: 'push' | 'pull', completedCount, totalCount}` during a sync.
  progress: null,
  // Above 0 while the mass-deletion question is open.
  missingNoteCount: 0,
  // A tombstone has no card on which to show its failure.
  failedDeletes: [],
  lastSyncAt: null,
});

export function getFailureStatus(error) {
  if (!(error instanceof ServerError)) {
    return {state: EngineState.ERROR, errorCode: STORAGE_FAILED};
  }
  const state = isOfflineError(error) ? EngineState.OFFLINE : EngineState.ERROR;
  return {state, errorCode: error.code};
}
