import {createStoreFixture, waitUntil} from '../support/store_fixture';

test.each([
  ['Die Straße nach Köln', 'STRASSE koln'],
  ['ΟΔΟΣ Αθηνάς', 'οδός αθηνασ'],
  ['İstanbul ILIK', 'istanbul ılık'],
  ['Новая Ёлка', 'ёлка'],
  ['哲学の道を歩く', 'の道'],
  ['Cafe\u0301 crème', 'café'],
  ['100% (sure)_', '% (sure)_'],
])('finds %j with the query %j', async (text, query) => {
  const app = await createStoreFixture([
    {content: `Match\n${text}`},
    {content: 'Other\n100 sure'},
  ]);

  await app.stores.searchStore.setQuery(query);

  expect(app.visibleTitles).toEqual(['Match']);
});

test('requires every word, in the title or the content', async () => {
  const app = await createStoreFixture([
    {title: 'Lisbon', content: 'tram'},
    {title: 'Porto', content: 'tram'},
  ]);

  await app.stores.searchStore.setQuery('tram lisbon');

  expect(app.visibleTitles).toEqual(['Lisbon']);
});

test('shows the newer of two queries typed while the texts load', async () => {
  const app = await createStoreFixture([{content: 'Apple'}, {content: 'Pear'}]);
  const {searchStore} = app.stores;

  await Promise.all([
    searchStore.setQuery('apple'),
    searchStore.setQuery('pear'),
  ]);

  expect(app.visibleTitles).toEqual(['Pear']);
});

test('includes a note that arrives during the search', async () => {
  const app = await createStoreFixture();
  await app.stores.searchStore.setQuery('tram');
  app.server.createNote({content: 'Lisbon\ntram'});

  await app.runSync();

  await waitUntil(() => app.visibleTitles.length > 0);
  expect(app.visibleTitles).toEqual(['Lisbon']);
});

test('drops a content match the moment its note is locked', async () => {
  const app = await createStoreFixture([{content: 'Router\npassphrase'}]);
  await app.stores.searchStore.setQuery('passphrase');

  await app.lockNote('Router');

  expect(app.visibleTitles).toEqual([]);
});

test('releases the texts when the search ends', async () => {
  const {searchStore} = (await createStoreFixture([{content: 'Plan'}])).stores;
  await searchStore.setQuery('plan');

  await searchStore.setQuery('');

  expect(searchStore.textsById).toBeNull();
});

test('restores the query and the category at launch', async () => {
  const app = await createStoreFixture([
    {content: 'Release plan', category: 'Work'},
    {content: 'Expenses', category: 'Work'},
    {content: 'Garden plan'},
  ]);
  await app.stores.categoryStore.selectCategory('Work');
  await app.stores.searchStore.setQuery('plan');

  await app.relaunch();

  expect(app.visibleTitles).toEqual(['Release plan']);
});
