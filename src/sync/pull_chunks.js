import {ServerErrorCode} from '../api/ServerError';
import {storeServerNotes} from './pulled_notes';

const MAX_CHUNK_SIZE = 500;
const TIMEOUT_DIVISOR = 10;
// A chunk of twice the size still arrives well within the request timeout.
const FAST_RESPONSE_MS = 3000;
const START_POSITION = {chunkCursor: null, completedCount: 0};

/** Requests one chunk, smaller after each timeout. Returns the next size too. */
async function fetchChunk(session, parameters) {
  const {chunkSize} = parameters;
  const startMs = session.clock.getMonotonicTime();
  try {
    const chunk = await session.getServer().listNotes(parameters);
    const isFast =
      session.clock.getMonotonicTime() - startMs < FAST_RESPONSE_MS;
    const nextSize = isFast
      ? Math.min(chunkSize * 2, MAX_CHUNK_SIZE)
      : chunkSize;
    return {chunk, nextSize};
  } catch (error) {
    if (error.code !== ServerErrorCode.TIMEOUT || chunkSize === 1) {
      throw error;
    }
    return fetchChunk(session, {
      ...parameters,
      chunkSize: Math.ceil(chunkSize / TIMEOUT_DIVISOR),
    });
  }
}

/**
 * Stores each note that changed since `pruneBefore`. Returns the ids of all
 * notes on the server, and `lastModified`, which is the next `pruneBefore`.
 */
export async function pullChunks(session, pruneBefore) {
  let chunkSize = MAX_CHUNK_SIZE;
  for (;;) {
    const position = session.pullPosition ?? START_POSITION;
    const {chunk, nextSize} = await fetchChunk(session, {
      pruneBefore,
      chunkSize,
      chunkCursor: position.chunkCursor,
    });
    const {notes, stubIds, chunkCursor, pendingCount, lastModified} = chunk;
    await storeServerNotes(session, notes);

    const completedCount = position.completedCount + notes.length;
    const totalCount = completedCount + pendingCount;
    session.onProgress({phase: 'pull', completedCount, totalCount});
    session.pullPosition = chunkCursor ? {chunkCursor, completedCount} : null;
    if (!chunkCursor) {
      // Only the last chunk names every note.
      const remoteIds = [...notes.map(note => note.remoteId), ...stubIds];
      return {remoteIds, lastModified};
    }
    chunkSize = nextSize;
  }
}
