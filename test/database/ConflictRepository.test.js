import {createSyncFixture} from '../support/sync_fixture';

let fixture, conflictRepository, conflict;

beforeEach(async () => {
  fixture = await createSyncFixture();
  conflictRepository = fixture.conflictRepository;
  const note = await fixture.createSyncedNote({content: 'Base'});
  await fixture.saveContent(note, 'Local');
  fixture.server.updateNote(note.remoteId, {content: 'Remote'});
  await fixture.syncEngine.runSync();
  conflict = await conflictRepository.getConflict(note.localId);
});

function resolveConflict(choice) {
  return conflictRepository.resolveConflict({
    conflict,
    choice,
    mergedContent: 'Merged',
  });
}

test('reads the three texts of a conflict', () => {
  expect(conflict).toMatchObject({
    baseContent: 'Base',
    localContent: 'Local',
    serverContent: 'Remote',
  });
});

test('reads the same pair from the copy', async () => {
  expect(await conflictRepository.getConflict(conflict.copy.localId)).toEqual(
    conflict,
  );
});

test('keeps the pair after the note was opened', async () => {
  await fixture.noteRepository.clearNotice(conflict.note.localId);

  expect(await conflictRepository.hasConflict(conflict.note.localId)).toBe(
    true,
  );
});

test.each([
  ['note', 'copy'],
  ['copy', 'note'],
])('has no pair for the %s once the %s is deleted', async (kept, deleted) => {
  await fixture.noteRepository.deleteNotes([conflict[deleted].localId]);

  expect(
    await conflictRepository.getConflict(conflict[kept].localId),
  ).toBeNull();
});

describe.each([
  ['keepServer', ['Remote']],
  ['keepLocal', ['Local']],
  ['keepBoth', ['Local', 'Remote']],
  ['merge', ['Merged']],
])('%s', (choice, expectedContents) => {
  test(`leaves ${expectedContents} on the server`, async () => {
    await resolveConflict(choice);

    await fixture.syncEngine.runSync();

    expect(fixture.getServerContents()).toEqual(expectedContents);
  });

  test('ends the conflict', async () => {
    await resolveConflict(choice);

    expect(await conflictRepository.hasConflict(conflict.note.localId)).toBe(
      false,
    );
    expect((await fixture.reloadNote(conflict.note)).noticeCode).toBeNull();
  });

  test('leaves nothing unlocked when the copy is locked', async () => {
    await fixture.noteRepository.setLocked(conflict.copy.localId, true);

    await resolveConflict(choice);

    expect((await fixture.getNotes()).filter(note => !note.locked)).toEqual([]);
  });
});

test.each(['note', 'copy'])(
  'refuses a choice after the %s changed',
  async side => {
    await fixture.saveContent(conflict[side], 'Newer');

    await expect(resolveConflict('keepLocal')).rejects.toMatchObject({
      code: 'changed',
    });
    expect(await fixture.getContents()).toContain('Newer');
  },
);

test.each(['keepLocal', 'merge'])(
  'refuses %s for a read-only note',
  async choice => {
    fixture.server.updateNote(conflict.note.remoteId, {readonly: true});
    await fixture.syncEngine.runSync();

    await expect(resolveConflict(choice)).rejects.toMatchObject({
      code: 'readonly',
    });
  },
);
