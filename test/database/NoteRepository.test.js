import {MAX_CONTENT_BYTES} from '../../src/utils/note_text';
import {createSyncFixture} from '../support/sync_fixture';

let fixture, noteRepository, note;

beforeEach(async () => {
  fixture = await createSyncFixture();
  noteRepository = fixture.noteRepository;
  note = await fixture.createSyncedNote({
    content: 'Café\nSecret plan\n- [x] one\n- [ ] two',
  });
});

describe('createNote', () => {
  test('derives the summary from the content', async () => {
    const created = await noteRepository.createNote({
      content: '# Groceries\n- [ ] milk',
    });

    expect(created).toMatchObject({
      title: 'Groceries',
      excerpt: 'milk',
      checkboxCount: 1,
      syncState: 'new',
    });
  });

  test('prefers a given title', async () => {
    const created = await noteRepository.createNote({
      content: 'Text',
      title: 'A: B',
    });

    expect(created.title).toBe('A B');
  });

  test('refuses content over the size limit', async () => {
    const content = 'a'.repeat(MAX_CONTENT_BYTES + 1);

    await expect(noteRepository.createNote({content})).rejects.toMatchObject({
      code: 'tooLarge',
    });
  });
});

test.each([
  ['', 'new'],
  ['a', 'a\n\nnew'],
  ['a\n', 'a\n\nnew'],
  ['a\n\n', 'a\n\nnew'],
  ['a\r\nb', 'a\r\nb\r\n\r\nnew'],
])('appends to %j after one blank line', async (content, expected) => {
  const {localId} = await noteRepository.createNote({content});

  const appended = await noteRepository.appendContent(localId, 'new');

  expect(appended.content).toBe(expected);
});

test('refuses to append to a missing note', async () => {
  await expect(
    noteRepository.appendContent('unknown', 'new'),
  ).rejects.toMatchObject({code: 'missing'});
});

test('refuses a title of which the server would keep nothing', async () => {
  await expect(
    noteRepository.renameNote(note.localId, ' ?* '),
  ).rejects.toMatchObject({code: 'emptyTitle'});
});

describe.each([
  ['setFavourite', true, ({localId}) => [[localId], true]],
  ['moveNotes', true, ({localId}) => [[localId], 'Work']],
  ['renameNote', true, ({localId}) => [localId, 'Other']],
  ['setLocked', false, ({localId}) => [localId, true]],
])('%s', (methodName, needsSync, getArguments) => {
  beforeEach(() => noteRepository[methodName](...getArguments(note)));

  test('rejects for a note that is gone', async () => {
    await noteRepository.deleteNotes([note.localId]);

    const change = noteRepository[methodName](...getArguments(note));

    await expect(change).rejects.toMatchObject({code: 'missing'});
  });

  test('keeps the modified date', async () => {
    expect((await fixture.reloadNote(note)).modified).toBe(note.modified);
  });

  test(`reports a user's change with needsSync ${needsSync}`, () => {
    expect(fixture.changes).toMatchObject([
      {changedSummaries: [{localId: note.localId}], origin: 'user', needsSync},
    ]);
  });
});

test('reports nothing for a change to the stored value', async () => {
  await noteRepository.setFavourite([note.localId], false);

  expect(fixture.changes).toEqual([]);
});

test("does not ask for a sync after a sync's own change", async () => {
  await fixture.saveContent(note, 'Local');
  fixture.server.updateNote(note.remoteId, {content: 'Remote'});

  await fixture.syncEngine.runSync();

  expect(fixture.changes[1]).toMatchObject({origin: 'sync', needsSync: false});
});

test('reports a deleted note as removed', async () => {
  await noteRepository.deleteNotes([note.localId]);

  expect(fixture.changes).toMatchObject([
    {removedIds: [note.localId], needsSync: true},
  ]);
});

test('returns a tombstone from no query for the screens', async () => {
  await noteRepository.deleteNotes([note.localId]);

  expect(await noteRepository.getSummaries()).toEqual([]);
  expect(await noteRepository.getNote(note.localId)).toBeNull();
  expect(await noteRepository.getSearchTexts()).toEqual(new Map());
});

test('counts new, dirty and deleted notes as unsynced', async () => {
  const [deleted] = await fixture.createSyncedNotes([{}, {}]);
  await noteRepository.deleteNotes([deleted.localId]);
  await noteRepository.setFavourite([note.localId], true);
  await noteRepository.createNote({content: 'New'});

  expect(await noteRepository.getUnsyncedCount()).toBe(3);
});

test('stores the distinct folded words of title and content for search', async () => {
  await noteRepository.createNote({content: 'Other'});

  const texts = await noteRepository.getSearchTexts([note.localId]);

  expect([...texts.values()]).toEqual(['cafe secret plan - [x] one [ ] two']);
});

test('applies a change after a failed write to the stored note', async () => {
  const created = await noteRepository.createNote({content: 'New'});
  jest
    .spyOn(fixture.database.adapter, 'batch')
    .mockRejectedValueOnce(new Error('Disk full'));
  await expect(noteRepository.deleteNotes([created.localId])).rejects.toThrow(
    'Disk full',
  );

  await noteRepository.setFavourite([created.localId], true);

  expect(await fixture.reloadNote(created)).toEqual({
    ...created,
    favourite: true,
  });
});

test('runs a waiting write without a timer', async () => {
  const setTimeoutSpy = jest.spyOn(global, 'setTimeout');

  await Promise.all([
    noteRepository.getSummaries(),
    fixture.saveContent(note, 'Saved'),
  ]);

  expect(setTimeoutSpy).not.toHaveBeenCalled();
  setTimeoutSpy.mockRestore();
});

describe('a locked note', () => {
  beforeEach(() => noteRepository.setLocked(note.localId, true));

  test('has no excerpt and no counts', async () => {
    expect(await noteRepository.getSummaries()).toMatchObject([
      {excerpt: '', checkedCount: 0, checkboxCount: 0},
    ]);
  });

  test('has only its title as search text, also after a pull', async () => {
    fixture.server.updateNote(note.remoteId, {content: 'New secret'});

    await fixture.syncEngine.runSync();

    const texts = await noteRepository.getSearchTexts();
    expect(texts.get(note.localId)).toBe('cafe');
  });

  test('gets its summary back when it is unlocked', async () => {
    await noteRepository.setLocked(note.localId, false);

    expect(await fixture.reloadNote(note)).toEqual(note);
  });
});

describe('a read-only note', () => {
  let readonlyNote;

  beforeEach(async () => {
    readonlyNote = await fixture.createSyncedNote({
      content: 'Rules',
      readonly: true,
    });
  });

  test.each(['moveNotes', 'deleteNotes'])(
    'is skipped by %s',
    async methodName => {
      const localIds = [note.localId, readonlyNote.localId];

      const result = await noteRepository[methodName](localIds, 'Work');

      expect(result).toEqual({skippedCount: 1});
      expect(await fixture.reloadNote(readonlyNote)).toEqual(readonlyNote);
    },
  );

  test.each(['renameNote', 'appendContent'])(
    'is refused by %s',
    async methodName => {
      await expect(
        noteRepository[methodName](readonlyNote.localId, 'Text'),
      ).rejects.toMatchObject({code: 'readonly'});
    },
  );

  test('can be a favourite', async () => {
    await noteRepository.setFavourite([readonlyNote.localId], true);

    await fixture.syncEngine.runSync();

    expect(fixture.server.getNote(readonlyNote.remoteId).favorite).toBe(true);
  });
});
