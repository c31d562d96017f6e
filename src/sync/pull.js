import difference from 'lodash/difference';
import intersection from 'lodash/intersection';
import {
  fetchNoteCount,
  fetchNoteIds,
  fetchRemoteIds,
  HAS_REMOTE_ID,
  IS_UNREADABLE,
  matchOtherRemoteIds,
} from '../database/note_queries';
import {handleMissingNotes} from './missing_notes';
import {isNoteError} from './note_failures';
import {pullChunks} from './pull_chunks';
import {releaseUnconfirmedCreates, storeServerNotes} from './pulled_notes';

/** Counts first, so that the usual pull reads no row of an unchanged note. */
async function findUnknownIds(session, remoteIds, missingCount) {
  const noteCount = await session.runQuery(fetchNoteCount, HAS_REMOTE_ID);
  if (noteCount - missingCount === remoteIds.length) {
    return [];
  }
  const knownIds = await session.runQuery(fetchRemoteIds, HAS_REMOTE_ID);
  return difference(remoteIds, knownIds);
}

async function pullNote(session, remoteId) {
  try {
    const serverNote = await session.getServer().getNote(remoteId);
    await storeServerNotes(session, [serverNote]);
  } catch (error) {
    // After an error of this note, the next pull finds and requests it again.
    if (!isNoteError(error)) {
      throw error;
    }
  }
}

/**
 * Pulls the server's changes. `startNoteCount` is the number of notes with a
 * remoteId before this sync. Returns the ids in the mass-deletion question.
 */
export async function pullChanges(session, startNoteCount) {
  const account = await session.getAccount();
  const {remoteIds, lastModified} = await pullChunks(
    session,
    account.pruneBefore,
  );
  const missingIds = await session.runQuery(
    fetchNoteIds,
    matchOtherRemoteIds(remoteIds),
  );

  // A pruned list has only stubs for these, however often it is requested.
  const unknownIds = await findUnknownIds(
    session,
    remoteIds,
    missingIds.length,
  );
  const unreadableIds = await session.runQuery(fetchRemoteIds, IS_UNREADABLE);
  for (const remoteId of [
    ...unknownIds,
    ...intersection(unreadableIds, remoteIds),
  ]) {
    await pullNote(session, remoteId);
  }

  // Notes added while the question is open must not close it by their number.
  const noteCount = account.noteCountAtMassDeletion ?? startNoteCount;
  const questionIds = await handleMissingNotes(session, missingIds, noteCount);
  if (questionIds.length > 0) {
    await session.saveAccount({noteCountAtMassDeletion: noteCount});
    return questionIds;
  }
  await releaseUnconfirmedCreates(session);
  await session.saveAccount({
    pruneBefore: lastModified,
    noteCountAtMassDeletion: null,
  });
  return [];
}
