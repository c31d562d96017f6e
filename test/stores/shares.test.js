import {MAX_CONTENT_BYTES} from '../../src/utils/note_text';
import {createStoreFixture, waitUntil} from '../support/store_fixture';

function receiveShare(app, fields) {
  return app.stores.shareStore.receiveShare({
    subject: '',
    text: '',
    filePaths: [],
    ...fields,
  });
}

function saveAsNewNote(app) {
  return app.stores.shareStore.saveShare({category: ''});
}

test('a share at cold start is captured once', async () => {
  const app = await createStoreFixture();
  await app.kill();
  app.services.shareReceiver.sendShare({text: 'Cold start'});
  await app.stores.start();
  await waitUntil(() => app.stores.shareStore.currentShare);

  await saveAsNewNote(app);

  expect(app.visibleTitles).toEqual(['Cold start']);
  expect(app.stores.shareStore.shares).toEqual([]);
});

test('two shares are saved in the order in which they arrived', async () => {
  const app = await createStoreFixture();
  await Promise.all([
    receiveShare(app, {text: 'first', filePaths: [app.createImageFile()]}),
    receiveShare(app, {text: 'second'}),
  ]);

  const notes = [await saveAsNewNote(app), await saveAsNewNote(app)];

  expect(notes.map(note => note.title)).toEqual(['first', 'second']);
});

test('the subject, the text and all images are appended, with links for the note’s category', async () => {
  const app = await createStoreFixture([
    {content: 'Lisbon', category: 'Travel'},
  ]);
  await receiveShare(app, {
    subject: 'Castle',
    text: 'After five',
    filePaths: [app.createImageFile(), app.createImageFile({format: 'gif'})],
  });

  const note = await app.stores.shareStore.saveShare(app.getSummary('Lisbon'));

  expect(note.content.replace(/\d{8}-\d{6}-\w{4}/g, 'name')).toBe(
    'Lisbon\n\nCastle\n\nAfter five\n\n![](../.images/name.png)\n\n![](../.images/name.gif)',
  );
});

test('a subject that the text repeats is kept once', async () => {
  const app = await createStoreFixture();

  await receiveShare(app, {
    subject: 'Castle',
    text: 'Castle https://example.org',
  });

  expect(app.stores.shareStore.currentShare.text).toBe(
    'Castle https://example.org',
  );
});

test('a bare link is titled with its host', async () => {
  const app = await createStoreFixture();
  await receiveShare(app, {text: 'https://example.org/a?b=1'});

  const note = await saveAsNewNote(app);

  expect(note.content).toBe('example.org\n\nhttps://example.org/a?b=1');
});

test('pressing Save twice creates one note', async () => {
  const app = await createStoreFixture();
  await receiveShare(app, {text: 'Once'});

  await Promise.all([saveAsNewNote(app), saveAsNewNote(app)]);

  expect(app.visibleTitles).toEqual(['Once']);
});

test('a share that could not be saved stays on screen', async () => {
  const app = await createStoreFixture([
    {title: 'Full', content: 'a'.repeat(MAX_CONTENT_BYTES)},
  ]);
  await receiveShare(app, {text: 'more'});

  await app.stores.shareStore.saveShare(app.getSummary('Full'));

  expect(app.stores.snackbarStore.message.text).toContain('up to 1 MB');
  expect(app.stores.shareStore.currentShare.text).toBe('more');
});

test.each([
  ['Deckle can’t save that', () => ({})],
  [
    'That kind of file can’t go in a note',
    app => ({filePaths: [app.createImageFile({format: 'heic'})]}),
  ],
  [
    'That is too much text for one note',
    () => ({text: 'a'.repeat(MAX_CONTENT_BYTES + 1)}),
  ],
])(
  'unusable content gives "%s" and no capture',
  async (expectedTitle, getFields) => {
    const app = await createStoreFixture();

    await receiveShare(app, getFields(app));

    expect((await app.answerDialog(true)).title).toBe(expectedTitle);
    expect(app.stores.shareStore.shares).toEqual([]);
  },
);

test('discarding a share deletes its temporary files', async () => {
  const app = await createStoreFixture();
  const filePath = app.createImageFile();
  await receiveShare(app, {filePaths: [filePath]});

  await app.stores.shareStore.discardShare();

  expect(await app.services.fileStorage.hasFile(filePath)).toBe(false);
});
