import partition from 'lodash/partition';
import {SyncState} from '../database/note_codes';
import {matchLocalIds} from '../database/note_queries';
import {getSyncState} from '../database/note_state';
import {isContentMissing} from './server_notes';

const MIN_MASS_DELETION_COUNT = 3;

// A renamed notes directory looks like the deletion of every note.
function isMassDeletion(missingCount, noteCount) {
  return (
    noteCount > 0 &&
    missingCount >= MIN_MASS_DELETION_COUNT &&
    missingCount > noteCount / 2
  );
}

function detachFromServer(note) {
  return {
    ...note,
    remoteId: null,
    etag: null,
    readonly: false,
    base: null,
    attempts: [],
    failureCode: null,
  };
}

function shouldRecreate(note, shouldUpload) {
  if (note.isDeleted || isContentMissing(note)) {
    return false;
  }
  return shouldUpload || getSyncState(note) === SyncState.DIRTY;
}

function removeOrRecreate(session, localIds, shouldUpload) {
  return session.runInBatches(localIds, async (transaction, batch) => {
    for (const note of await transaction.getNotes(matchLocalIds(batch))) {
      if (shouldRecreate(note, shouldUpload)) {
        transaction.putNote(detachFromServer(note));
        session.onPushNeeded();
      } else {
        transaction.removeNote(note);
      }
    }
  });
}

/**
 * Handles the notes that a completed pull did not list, out of `noteCount`.
 * Returns the ids of those that stay until the user decides.
 */
export async function handleMissingNotes(session, missingIds, noteCount) {
  const answer = session.massDeletionAnswer;
  const [answeredIds, otherIds] = partition(missingIds, localId =>
    answer?.localIds.has(localId),
  );
  if (answer) {
    await removeOrRecreate(session, answeredIds, answer.shouldUpload);
    session.massDeletionAnswer = null;
  }
  if (isMassDeletion(otherIds.length, noteCount)) {
    return otherIds;
  }
  await removeOrRecreate(session, otherIds, false);
  return [];
}
