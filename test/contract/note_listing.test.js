import {setUpContractClient} from './contract_client';

const FAR_FUTURE_UNIX_TIME = 2 ** 32;

const client = setUpContractClient();

function getLastModified({headers}) {
  return Date.parse(headers.get('Last-Modified')) / 1000;
}

async function getServerTime() {
  return getLastModified(
    await client.listNotes({pruneBefore: FAR_FUTURE_UNIX_TIME}),
  );
}

/** Returns a `pruneBefore` that prunes every existing note of the account. */
async function waitForNextServerSecond() {
  // A listing can itself mark notes as changed, after it has read the time.
  await getServerTime();
  const startTime = await getServerTime();
  let time = startTime;
  while (time === startTime) {
    time = await getServerTime();
  }
  return time;
}

async function startChunkedListing() {
  const query = {pruneBefore: await waitForNextServerSecond(), chunkSize: 2};
  const notes = [];
  for (const title of ['A', 'B', 'C']) {
    notes.push(await client.createNote({title}));
  }
  const firstChunk = await client.listNotes(query);
  const chunkCursor = firstChunk.headers.get('X-Notes-Chunk-Cursor');
  const getLastChunk = () => client.listNotes({...query, chunkCursor});
  return {notes, firstChunk, getLastChunk};
}

describe('pruneBefore', () => {
  test('reduces an unchanged note to its id', async () => {
    const {id} = await client.createNote();
    const pruneBefore = await waitForNextServerSecond();

    const {json} = await client.listNotes({pruneBefore});

    expect(json).toContainEqual({id});
  });

  test.each([{content: 'v2', modified: 1600000000}, {favorite: true}])(
    'keeps a note that was changed by %j',
    async fields => {
      const {id} = await client.createNote();
      const pruneBefore = await waitForNextServerSecond();
      const {json: changedNote} = await client.putNote(id, fields);

      const {json} = await client.listNotes({pruneBefore});

      expect(json).toContainEqual(changedNote);
    },
  );

  test('gives no stub for a deleted note', async () => {
    const {id} = await client.createNote();
    await client.deleteNote(id);

    const {json} = await client.listNotes({pruneBefore: FAR_FUTURE_UNIX_TIME});

    expect(json).not.toContainEqual({id});
  });
});

describe('chunks', () => {
  test('the first has the oldest changes and the pending count', async () => {
    const {notes, firstChunk} = await startChunkedListing();

    expect(firstChunk.json).toEqual(notes.slice(0, 2));
    expect(firstChunk.headers.get('X-Notes-Chunk-Pending')).toBe('1');
  });

  test('the last has no cursor, and stubs for the notes of earlier chunks', async () => {
    const {notes, getLastChunk} = await startChunkedListing();

    const {json, headers} = await getLastChunk();

    expect(headers.has('X-Notes-Chunk-Cursor')).toBe(false);
    expect(json).toEqual(
      expect.arrayContaining([{id: notes[0].id}, {id: notes[1].id}, notes[2]]),
    );
  });

  test('all have the Last-Modified of the first', async () => {
    const {firstChunk, getLastChunk} = await startChunkedListing();
    await waitForNextServerSecond();

    const lastChunk = await getLastChunk();

    expect(getLastModified(lastChunk)).toBe(getLastModified(firstChunk));
  });

  test('a note that is edited after its chunk is sent again', async () => {
    const {notes, getLastChunk} = await startChunkedListing();
    await waitForNextServerSecond();
    const {json: editedNote} = await client.putNote(notes[0].id, {
      content: 'v2',
    });

    const {json} = await getLastChunk();

    expect(json).toContainEqual(editedNote);
  });
});
