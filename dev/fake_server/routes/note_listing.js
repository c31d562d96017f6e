function compareByChange(left, right) {
  return left.changedAt - right.changedAt || left.id - right.id;
}

function parseCursor(chunkCursor) {
  const [startedAt, changedAt, id] = chunkCursor.split('-').map(Number);
  return {startedAt, changedAt, id};
}

/** Selects the notes and stubs of one list response. */
export function selectChunk(directory, query) {
  const cursor = query.chunkCursor
    ? parseCursor(query.chunkCursor)
    : {startedAt: directory.getUnixTime(), changedAt: 0, id: 0};
  const {startedAt} = cursor;
  const pruneBefore = Number(query.pruneBefore ?? 0);
  const allNotes = directory.getNotes();
  const unsentNotes = allNotes
    .filter(note => note.changedAt >= pruneBefore)
    .filter(note => compareByChange(note, cursor) > 0)
    .sort(compareByChange);
  const notes = unsentNotes.slice(0, Number(query.chunkSize) || Infinity);
  const pendingCount = unsentNotes.length - notes.length;

  if (pendingCount > 0) {
    const {changedAt, id} = notes.at(-1);
    const chunkCursor = `${startedAt}-${changedAt}-${id}`;
    return {notes, stubs: [], startedAt, chunkCursor, pendingCount};
  }
  const sentNotes = new Set(notes);
  const stubs = allNotes
    .filter(note => !sentNotes.has(note))
    .map(({id}) => ({id}));
  return {notes, stubs, startedAt, chunkCursor: null, pendingCount};
}
