import {createStoreFixture} from '../support/store_fixture';

const NOTES = [
  {content: 'Old', modified: 100},
  {content: 'New', modified: 300},
  {content: 'Favourite', modified: 200, favorite: true},
];

test('lists favourites first, then the most recently modified', async () => {
  const app = await createStoreFixture(NOTES);

  expect(app.visibleTitles).toEqual(['Favourite', 'New', 'Old']);
});

test('moves a changed note to its sorted position', async () => {
  const app = await createStoreFixture(NOTES);

  await app.stores.noteActionStore.setFavourite([app.getSummary('Old')], true);

  expect(app.visibleTitles).toEqual(['Favourite', 'Old', 'New']);
});

test('loads the notes beyond the first page at launch', async () => {
  const app = await createStoreFixture(
    Array.from({length: 60}, (_, index) => ({content: `Note ${index}`})),
  );

  await app.relaunch();

  expect(app.visibleTitles).toHaveLength(60);
});

test('deleting several notes reports the read-only ones that stay', async () => {
  const app = await createStoreFixture([
    {content: 'Mine'},
    {content: 'Shared', readonly: true},
  ]);
  const {noteActionStore, noteListStore, snackbarStore} = app.stores;

  await Promise.all([
    noteActionStore.deleteNotes(noteListStore.summaries),
    app.answerDialog(true),
  ]);

  expect(app.visibleTitles).toEqual(['Shared']);
  expect(snackbarStore.message.text).toBe(
    '1 read-only note couldn’t be deleted.',
  );
});

describe('dates', () => {
  test.each([
    [new Date(2027, 0, 8, 0, 5), '00:05'],
    [new Date(2027, 0, 7, 23, 59), '7 Jan 2027'],
    [new Date(2026, 0, 8, 9, 41), '8 Jan 2026'],
  ])('%s is shown as %s', async (date, expectedText) => {
    const {dateStore} = (await createStoreFixture()).stores;

    expect(dateStore.formatDate(date.getTime())).toBe(expectedText);
  });

  test('a time becomes a date at midnight', async () => {
    const {clock, stores} = await createStoreFixture();
    const timeMs = clock.getTime();

    await clock.advance(15 * 60 * 60 * 1000);

    expect(stores.dateStore.formatDate(timeMs)).toBe('8 Jan 2027');
  });
});
