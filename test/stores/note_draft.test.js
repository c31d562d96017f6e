import {MAX_CONTENT_BYTES} from '../../src/utils/note_text';
import {createStoreFixture} from '../support/store_fixture';

async function editNote(content = 'Plan\nMeet at 9') {
  const app = await createStoreFixture([{content}]);
  const draft = await app.openDraft('Plan');
  draft.startEditing(0);
  return {app, draft};
}

async function saveAndSync({app, draft}, text) {
  draft.setText(text);
  await draft.save();
  await app.runSync();
  await draft.load();
}

describe('saving', () => {
  test.each([
    [999, 'Meet at 9'],
    [1000, 'Meet at 11'],
  ])(
    '%i ms after typing, the stored excerpt is %j',
    async (elapsedMs, expectedExcerpt) => {
      const {app, draft} = await editNote();
      draft.setText('Plan\nMeet at 11');

      await app.clock.advance(elapsedMs);
      await draft.load();

      expect(app.getSummary('Plan').excerpt).toBe(expectedExcerpt);
    },
  );

  test('a new note is created in the selected category', async () => {
    const app = await createStoreFixture();
    await app.stores.categoryStore.selectCategory('Work');
    const draft = app.stores.openNoteStore.openNewDraft();

    await saveAndSync({app, draft}, 'Plan');

    expect(app.getServerNote('Plan').category).toBe('Work');
  });

  test('typing on after the first sync of a new note updates that note and its title', async () => {
    const app = await createStoreFixture();
    const draft = app.stores.openNoteStore.openNewDraft();
    await saveAndSync({app, draft}, 'P');

    await saveAndSync({app, draft}, 'Paint colours');

    expect(app.writeMethods).toEqual(['POST', 'PUT']);
    expect(app.server.getNotes()).toMatchObject([{title: 'Paint colours'}]);
  });

  test('a new note that is blank on leaving is discarded, even after a sync', async () => {
    const app = await createStoreFixture();
    const draft = app.stores.openNoteStore.openNewDraft();
    await saveAndSync({app, draft}, 'x');
    draft.setText(' \n');

    await app.stores.openNoteStore.closeDraft(draft);
    await app.runSync();

    expect(app.serverContents).toEqual([]);
  });

  test('two overlapping saves of a new note create one note', async () => {
    const app = await createStoreFixture();
    const draft = app.stores.openNoteStore.openNewDraft();
    draft.setText('one');
    draft.save();
    await Promise.resolve();

    await saveAndSync({app, draft}, 'one two');

    expect(app.serverContents).toEqual(['one two']);
  });

  test('typing during a PUT never replaces the editor’s text', async () => {
    const {app, draft} = await editNote();
    const {replacementCount} = draft;
    const response = app.server.holdNextResponse({method: 'PUT'});
    const firstSync = saveAndSync({app, draft}, 'red');
    await response.received;

    draft.setText('red green');
    response.release();
    await firstSync;
    await saveAndSync({app, draft}, draft.text);

    expect(app.serverContents).toEqual(['red green']);
    expect(draft.replacementCount).toBe(replacementCount);
  });

  test('an edit past the size limit is refused, and the earlier text kept', async () => {
    const {draft} = await editNote();

    const isAccepted = draft.setText('a'.repeat(MAX_CONTENT_BYTES + 1));

    expect(isAccepted).toBe(false);
    expect(draft).toMatchObject({
      text: 'Plan\nMeet at 9',
      noticeCode: 'editTooLarge',
    });
  });

  test('a save that fails on leaving keeps the text for another try', async () => {
    const {app, draft} = await editNote();
    jest
      .spyOn(app.noteRepository, 'saveContent')
      .mockRejectedValueOnce(new Error('The disk is full.'));
    draft.setText('Plan\nMeet at 11');

    const closing = app.stores.openNoteStore.closeDraft(draft);
    await app.answerDialog(null);
    await closing;

    expect(app.getSummary('Plan').excerpt).toBe('Meet at 11');
  });
});

describe('a remote change', () => {
  test('does not replace unsaved text, which then becomes a conflict copy', async () => {
    const {app, draft} = await editNote();
    draft.setText('Plan\nMeet at 11');
    app.updateServerNote('Plan', {content: 'Plan\nMeet at 10'});
    await app.runSync();

    await saveAndSync({app, draft}, draft.text);

    expect(app.serverContents).toEqual([
      'Plan\nMeet at 10',
      'Plan\nMeet at 11',
    ]);
  });

  test('appears once the unsaved text is undone', async () => {
    const {app, draft} = await editNote();
    draft.setText('Plan\nMeet at 11');
    app.updateServerNote('Plan', {content: 'Plan\nMeet at 10'});
    await app.runSync();

    draft.setText('Plan\nMeet at 9');
    await draft.save();

    expect(draft.text).toBe('Plan\nMeet at 10');
  });

  test('that conflicts with saved text moves further typing to the one copy', async () => {
    const {app, draft} = await editNote();
    app.updateServerNote('Plan', {content: 'Plan\nMeet at 10'});
    await saveAndSync({app, draft}, 'Plan\nMeet at 11');

    await saveAndSync({app, draft}, `${draft.text} sharp`);

    expect(app.serverContents).toEqual([
      'Plan\nMeet at 10',
      'Plan\nMeet at 11 sharp',
    ]);
  });

  test('that moves the note rewrites the image links of unsaved text', async () => {
    const {app, draft} = await editNote('Plan');
    draft.setText('Plan\n![](.images/a.png)');
    app.updateServerNote('Plan', {category: 'Work'});
    await app.runSync();

    await draft.save();

    expect(draft.text).toBe('Plan\n![](../.images/a.png)');
  });

  test('that deletes the note is undone by the next save, with its lock', async () => {
    const {app, draft} = await editNote();
    await app.lockNote('Plan');
    app.server.deleteNote(app.getServerNote('Plan').id);
    await app.runSync();

    await saveAndSync({app, draft}, 'Another title');

    expect(app.getSummary('Another title')).toMatchObject({
      locked: true,
      syncState: 'synced',
    });
  });
});

test('opening a conflicting note clears its flag', async () => {
  const {app, draft} = await editNote();
  app.updateServerNote('Plan', {content: 'Plan\nMeet at 10'});
  await saveAndSync({app, draft}, 'Plan\nMeet at 11');
  const stateBeforeOpening = app.getSummary('Plan').syncState;

  await app.openDraft('Plan');

  expect([stateBeforeOpening, app.getSummary('Plan').syncState]).toEqual([
    'conflict',
    'synced',
  ]);
});
