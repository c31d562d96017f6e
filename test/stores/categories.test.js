import {createStoreFixture} from '../support/store_fixture';

const NOTES = [
  {content: 'Expenses', category: 'Work', modified: 3},
  {content: 'Release', category: 'Work/Projects', modified: 2},
  {content: 'Lathe', category: 'Workshop', modified: 1},
];

function getCategoryPaths(app) {
  return app.stores.categoryStore.allRows.map(row => row.path);
}

async function runCategoryAction(app, actionName, answers) {
  const {categoryActionStore, categoryStore} = app.stores;
  const completion = categoryActionStore[actionName](
    categoryStore.allRows.find(row => row.path === 'Work'),
  );
  for (const answer of answers) {
    await app.answerDialog(answer);
  }
  await completion;
}

test('a category filter includes sub-categories and not similar names', async () => {
  const app = await createStoreFixture(NOTES);

  await app.stores.categoryStore.selectCategory('Work');

  expect(app.visibleTitles).toEqual(['Expenses', 'Release']);
});

test('an empty category survives a relaunch without reaching the server', async () => {
  const app = await createStoreFixture();
  await Promise.all([
    app.stores.categoryActionStore.addCategory(null),
    app.answerDialog({text: ' Ideas '}),
  ]);

  await app.relaunch();
  await app.runSync();

  expect(getCategoryPaths(app)).toEqual(['Ideas']);
  expect(app.writeMethods).toEqual([]);
});

test.each([
  ['renameCategory', {text: 'Job'}, 'Job/Projects'],
  ['deleteCategory', true, null],
])(
  'the selection follows %s of its parent',
  async (actionName, answer, expectedPath) => {
    const app = await createStoreFixture(NOTES);
    await app.stores.categoryStore.selectCategory('Work/Projects');

    await runCategoryAction(app, actionName, [answer]);

    expect(app.stores.categoryStore.selectedPath).toBe(expectedPath);
  },
);

test.each([
  [true, ['Workshop', 'Workshop/Projects']],
  [null, ['Work', 'Work/Projects', 'Workshop']],
])(
  'renaming onto an existing name, with the merge answered %s, leaves %j',
  async (answer, expectedPaths) => {
    const app = await createStoreFixture(NOTES);

    await runCategoryAction(app, 'renameCategory', [
      {text: 'Workshop'},
      answer,
    ]);

    expect(getCategoryPaths(app)).toEqual(expectedPaths);
  },
);

test('deleting a category offline makes its notes uncategorised', async () => {
  const app = await createStoreFixture(NOTES);
  app.services.connectivity.setConnected(false);

  await runCategoryAction(app, 'deleteCategory', [true]);

  expect(app.stores.categoryStore.uncategorisedCount).toBe(2);
});

test('a rename tells the user about read-only notes that stay', async () => {
  const app = await createStoreFixture([
    ...NOTES,
    {content: 'Handbook', category: 'Work', readonly: true},
  ]);

  await runCategoryAction(app, 'renameCategory', [{text: 'Job'}]);

  expect(app.stores.snackbarStore.message.text).toBe(
    'Renamed to “Job”. 1 read-only note couldn’t be moved.',
  );
});

test('a rename resumes after a relaunch and sends only the category', async () => {
  const app = await createStoreFixture(NOTES);
  await runCategoryAction(app, 'renameCategory', [{text: 'Job'}]);

  await app.relaunch();
  await app.runSync();

  const bodies = app.server.requests
    .filter(({method}) => method === 'PUT')
    .map(({body}) => body);
  expect(new Set(bodies)).toEqual(
    new Set([{category: 'Job'}, {category: 'Job/Projects'}]),
  );
});
