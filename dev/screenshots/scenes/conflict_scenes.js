import {
  findServerNote,
  replaceNoteText,
  runSync,
  updateServerNote,
} from './scene_steps';

const TITLE = 'Rye sourdough';

async function createConflict(
  app,
  nextcloud,
  [localPattern, localReplacement] = ['55 minutes', '50 minutes'],
) {
  await app.signIn();
  const {content} = findServerNote(nextcloud, TITLE);
  updateServerNote(nextcloud, TITLE, {
    content: content.replace('the night before', 'at breakfast'),
  });
  await replaceNoteText(
    app,
    TITLE,
    content.replace(localPattern, localReplacement),
  );
  await runSync(app);
}

async function openComparison(app) {
  await app.pressRow(TITLE);
  await app.pressControl('Compare');
}

export const CONFLICT_SCENES = {
  conflict_cards: createConflict,

  async conflict_banner(app, nextcloud) {
    await createConflict(app, nextcloud);
    await app.pressRow(TITLE);
  },

  async conflict_comparison(app, nextcloud) {
    await createConflict(app, nextcloud);
    await openComparison(app);
  },

  async conflict_merged_result(app, nextcloud) {
    await CONFLICT_SCENES.conflict_comparison(app, nextcloud);
    await app.pressControl('Merged result', 'tab');
  },

  async conflict_overlap(app, nextcloud) {
    await createConflict(app, nextcloud, [
      'the night before',
      'two days before',
    ]);
    await openComparison(app);
  },

  async conflict_discard_dialog(app, nextcloud) {
    await CONFLICT_SCENES.conflict_comparison(app, nextcloud);
    await app.pressControl('Keep server version');
  },
};
