import {createSyncFixture} from '../support/sync_fixture';

let fixture, categoryRepository;

beforeEach(async () => {
  fixture = await createSyncFixture();
  categoryRepository = fixture.categoryRepository;
});

function createNotesIn(categories) {
  return fixture.createSyncedNotes(categories.map(category => ({category})));
}

async function getNoteCategories() {
  return (await fixture.getNotes()).map(note => note.category).sort();
}

test('stores a category once however often it is added', async () => {
  await categoryRepository.addCategory('Ideas');
  await categoryRepository.addCategory('Ideas');

  expect(await categoryRepository.getLocalCategories()).toEqual(['Ideas']);
});

test('keeps a category local until a note uses it', async () => {
  const listener = jest.fn();
  categoryRepository.subscribe(listener);

  await categoryRepository.addCategory('Ideas');
  await fixture.noteRepository.createNote({content: 'A', category: 'Ideas'});

  expect(listener.mock.calls).toEqual([[['Ideas']], [[]]]);
});

test('renames a category and its sub-categories', async () => {
  await createNotesIn(['Work', 'Work/Plans', 'Workshop', 'Home/Work']);

  await categoryRepository.renameCategory('Work', 'Job');

  expect(await getNoteCategories()).toEqual([
    'Home/Work',
    'Job',
    'Job/Plans',
    'Workshop',
  ]);
});

test('renames notes and local categories in one transaction', async () => {
  await createNotesIn(['Work', 'Work']);
  await categoryRepository.addCategory('Work/Ideas');
  const batchSpy = jest.spyOn(fixture.database.adapter, 'batch');

  await categoryRepository.renameCategory('Work', 'Job');

  expect(batchSpy).toHaveBeenCalledTimes(1);
  expect(await categoryRepository.getLocalCategories()).toEqual(['Job/Ideas']);
});

test('merges a category that is renamed onto another', async () => {
  await categoryRepository.addCategory('Work');
  await categoryRepository.addCategory('Job');

  await categoryRepository.renameCategory('Work', 'Job');

  expect(await categoryRepository.getLocalCategories()).toEqual(['Job']);
});

test('makes the notes of a deleted category uncategorised', async () => {
  await createNotesIn(['Work', 'Work/Plans', 'Workshop']);

  await categoryRepository.deleteCategory('Work');

  expect(await getNoteCategories()).toEqual(['', '', 'Workshop']);
});

test('deletes local sub-categories with their parent', async () => {
  await categoryRepository.addCategory('Work/Ideas');

  await categoryRepository.deleteCategory('Work');

  expect(await categoryRepository.getLocalCategories()).toEqual([]);
});

test('leaves a read-only note where it is and reports it', async () => {
  await fixture.createSyncedNotes([
    {category: 'Work'},
    {category: 'Work', readonly: true},
  ]);

  const result = await categoryRepository.renameCategory('Work', 'Job');

  expect(result).toEqual({skippedCount: 1});
  expect(await getNoteCategories()).toEqual(['Job', 'Work']);
});

test('keeps an image link exact through a move, a rename and a delete', async () => {
  const note = await fixture.createSyncedNote({content: '![](.images/a.png)'});
  const contents = [];

  for (const runStep of [
    () => fixture.noteRepository.moveNotes([note.localId], 'A/B'),
    () => categoryRepository.renameCategory('A', 'C/D'),
    () => categoryRepository.deleteCategory('C'),
  ]) {
    await runStep();
    contents.push(...(await fixture.getContents()));
  }

  expect(contents).toEqual([
    '![](../../.images/a.png)',
    '![](../../../.images/a.png)',
    '![](.images/a.png)',
  ]);
});
