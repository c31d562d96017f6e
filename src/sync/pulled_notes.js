import keyBy from 'lodash/keyBy';
import partition from 'lodash/partition';
import {SyncState} from '../database/note_codes';
import {
  fetchLockedTitles,
  HAS_NO_REMOTE_ID,
  IS_UNREADABLE,
  matchRemoteIds,
} from '../database/note_queries';
import {getSyncState, hasSameText} from '../database/note_state';
import {getBaseTitle} from '../markdown/title';
import {mergeAppliedAttempt, mergeUnlessDeleted} from './merge';
import {buildSyncedNote, isPlaceholder} from './server_notes';

/** Returns the `{note, attempt}` of `newNotes` that created `serverNote`. */
function findUnconfirmedCreate(newNotes, serverNote) {
  const matches = [...newNotes]
    .flatMap(note => note.attempts.map(attempt => ({note, attempt})))
    .filter(
      ({attempt}) =>
        attempt.modified === serverNote.modified &&
        hasSameText(attempt, serverNote),
    )
    .reverse();
  const exactMatch = matches.find(
    ({attempt}) =>
      attempt.title === serverNote.title &&
      attempt.category === serverNote.category,
  );
  return exactMatch ?? matches[0];
}

/** Merges, adopts or adds each of `serverNotes`. Returns the merge results. */
async function putServerNotes(transaction, serverNotes) {
  const remoteIds = serverNotes.map(serverNote => serverNote.remoteId);
  const knownNotes = await transaction.getNotes(matchRemoteIds(remoteIds));
  const notesByRemoteId = keyBy(knownNotes, 'remoteId');
  const newNotes = new Set(await transaction.getNotes(HAS_NO_REMOTE_ID));
  const lockedTitles = await fetchLockedTitles(transaction.database);
  const lockedBaseTitles = new Set(lockedTitles.map(getBaseTitle));

  function getResult(serverNote) {
    const note = notesByRemoteId[serverNote.remoteId];
    const isUnknown = !note || isPlaceholder(note);
    const create = isUnknown && findUnconfirmedCreate(newNotes, serverNote);
    if (create) {
      newNotes.delete(create.note);
      if (note) {
        transaction.removeNote(note);
      }
      const result = mergeAppliedAttempt(
        create.note,
        create.attempt,
        serverNote,
      );
      return {...result, isAdopted: true};
    }
    if (note) {
      return mergeUnlessDeleted(note, serverNote);
    }
    const locked = lockedBaseTitles.has(getBaseTitle(serverNote.title));
    return {note: buildSyncedNote(serverNote, {locked})};
  }

  const results = serverNotes.map(getResult);
  results.forEach(result => transaction.putNoteWithCopy(result));
  return results;
}

function needsPush({note, copy, isAdopted}) {
  return copy || (isAdopted && getSyncState(note) !== SyncState.SYNCED);
}

export function storeServerNotes(session, serverNotes) {
  return session.runInBatches(serverNotes, async (transaction, batch) => {
    const results = await putServerNotes(transaction, batch);
    if (results.some(needsPush)) {
      session.onPushNeeded();
    }
  });
}

/** After a completed pull, the creates that it did not adopt never arrived. */
export function releaseUnconfirmedCreates(session) {
  return session.runTransaction(async transaction => {
    const newNotes = await transaction.getNotes(HAS_NO_REMOTE_ID);
    // A note that the server cannot read may still turn out to be a create.
    const unreadableDates = (await transaction.getNotes(IS_UNREADABLE))
      .filter(isPlaceholder)
      .map(note => note.modified);
    const lostCreates = newNotes.filter(
      ({attempts}) =>
        attempts.length > 0 &&
        !attempts.some(attempt => unreadableDates.includes(attempt.modified)),
    );
    const [tombstones, notes] = partition(lostCreates, 'isDeleted');
    tombstones.forEach(tombstone => transaction.removeNote(tombstone));
    session.repostableIds = new Set(notes.map(note => note.localId));
    if (session.hasDeferredCreate && notes.length > 0) {
      session.onPushNeeded();
    }
    session.hasDeferredCreate = false;
  });
}
