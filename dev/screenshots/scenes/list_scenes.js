import {LONG_TITLE, addLongNotes, runNoteAction} from './scene_steps';

async function openDrawer(app) {
  await app.signIn();
  await app.pressControl('Open categories');
}

async function searchInWork(app, query) {
  await openDrawer(app);
  await app.pressRow('Work');
  await app.fillField('Search notes', query);
}

async function renameWork(app, name) {
  await openDrawer(app);
  await app.longPressRow('Work');
  await app.pressControl('Rename');
  await app.fillField('Category name', name);
}

export const LIST_SCENES = {
  list: app => app.signIn(),

  async list_long_text(app, nextcloud) {
    addLongNotes(nextcloud);
    await app.signIn();
  },

  async list_empty(app, nextcloud) {
    nextcloud.getNotes().forEach(note => nextcloud.deleteNote(note.id));
    await app.signIn();
  },

  async list_empty_category(app) {
    await openDrawer(app);
    await app.pressControl('Add category');
    await app.fillField('Category name', 'Ideas');
    await app.pressControl('Add');
    await app.pressRow('Ideas');
  },

  async list_swipe(app) {
    await app.signIn();
    await app.swipeRow('Release plan');
    await app.getControl('Delete').waitFor();
  },

  async list_selection(app) {
    await app.signIn();
    await runNoteAction(app, 'Groceries', 'Select');
    await app.waitForText('1 selected');
    await app.pressRow('Release plan');
  },

  async list_move_sheet(app) {
    await app.signIn();
    await runNoteAction(app, 'Groceries', 'Move to category');
    await app.getControl('New category').waitFor();
  },

  async list_delete_dialog(app, nextcloud) {
    addLongNotes(nextcloud);
    await app.signIn();
    await runNoteAction(app, LONG_TITLE, 'Delete');
    await app.getControl('Cancel').waitFor();
  },

  search: app => searchInWork(app, 'plan'),

  search_no_match_in_category: app => searchInWork(app, 'lemon'),

  async search_no_match(app) {
    await app.signIn();
    await app.fillField('Search notes', 'zeppelin');
  },

  async drawer(app) {
    await openDrawer(app);
    await app.pressControl('Expand Work');
  },

  async drawer_empty(app, nextcloud) {
    await LIST_SCENES.list_empty(app, nextcloud);
    await app.pressControl('Open categories');
  },

  async drawer_deep_categories(app, nextcloud) {
    addLongNotes(nextcloud);
    await openDrawer(app);
    for (const name of [
      /^Expand Home/,
      /^Expand Residents/,
      /^Expand Meetings/,
      /^Expand 2027/,
      /^Expand Spring/,
    ]) {
      await app.pressControl(name);
    }
  },

  async category_add_dialog(app) {
    await openDrawer(app);
    await app.pressRow('Work');
    await app.pressControl('Open categories');
    await app.pressControl('Add category');
  },

  category_invalid_name: app => renameWork(app, 'Work: 2027'),

  async category_merge_dialog(app) {
    await renameWork(app, 'Home');
    await app.pressControl('Rename');
  },

  async category_delete_dialog(app) {
    await openDrawer(app);
    await app.longPressRow('Work');
    await app.pressControl('Delete');
    await app.getControl('Cancel').waitFor();
  },
};
