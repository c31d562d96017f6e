import {RETRY_DELAYS_MS} from '../../../src/sync/images/UploadQueue';
import {
  LONG_TITLE,
  addLongNotes,
  openNote,
  updateServerNote,
} from './scene_steps';

async function editNote(app, title) {
  await openNote(app, title);
  await app.pressControl('Edit');
}

export const NOTE_SCENES = {
  note: app => openNote(app, 'Lisbon in March'),

  note_table_and_code: app => openNote(app, 'Release plan'),

  note_nested_lists: app => openNote(app, 'Rye sourdough'),

  async note_long_text(app, nextcloud) {
    addLongNotes(nextcloud);
    await openNote(app, LONG_TITLE);
  },

  async note_right_to_left(app, nextcloud) {
    addLongNotes(nextcloud);
    await openNote(app, 'شاي بالنعناع');
  },

  async note_empty(app, nextcloud) {
    nextcloud.createNote({title: 'Ideas', content: ''});
    await openNote(app, 'Ideas');
  },

  async note_read_only(app, nextcloud) {
    updateServerNote(nextcloud, 'Office handbook');
    await openNote(app, 'Office handbook');
  },

  async note_image_placeholders(app, nextcloud) {
    nextcloud.createNote({
      title: 'Mood board',
      content:
        '---\ndraft: true\n---\n![](slow.png)\n\n![](missing.png)\n\n![](https://images.example.org/a.png)',
    });
    nextcloud.ignoreNextRequest({path: 'slow.png'});
    await openNote(app, 'Mood board');
  },

  async note_image_viewer(app) {
    await openNote(app, 'Lisbon in March');
    await app.pressControl('Hills at sunset');
  },

  async note_failed_upload(app, nextcloud) {
    await editNote(app, 'Release plan');
    nextcloud.failNextRequest({
      method: 'PUT',
      path: 'webdav',
      status: 500,
      count: RETRY_DELAYS_MS.length + 1,
    });
    await app.runControls(controls => {
      controls.services.clock.speedFactor = 100;
    });
    await app.page.keyboard.press('Control+End');
    await app.pressControl('Insert image');
    await app.pressControl('Choose from library');
    await app.waitForText('couldn’t be uploaded');
    await app.pressControl('Done');
  },

  async note_menu(app) {
    await openNote(app, 'Groceries');
    await app.pressControl('More');
  },

  async note_rename_dialog(app) {
    await NOTE_SCENES.note_menu(app);
    await app.pressControl('Rename');
    await app.getControl('Cancel').waitFor();
  },

  async note_find(app) {
    await openNote(app, 'Rye sourdough');
    await app.pressControl('Find');
    await app.fillField('Find in note', 'flour');
  },

  async note_missing_link_dialog(app, nextcloud) {
    nextcloud.createNote({
      category: 'Travel',
      content: 'Porto\nSee the [[Packing list]].',
    });
    await openNote(app, 'Porto');
    await app.pressControl('Packing list', 'link');
  },

  async editor_new_note(app) {
    await app.signIn();
    await app.pressControl('New note');
  },

  editor: app => editNote(app, 'Lisbon in March'),

  async editor_live_preview(app) {
    await editNote(app, 'Groceries');
    await app.fillField(
      'Note text',
      '# Groceries\nFor **Saturday**\n\n- [x] Oat milk\n- [ ] Lemons\n- [ ] Rye flour',
    );
    await app.pressControl('Live preview');
    await app.waitForText('Saved');
  },

  async editor_image_sheet(app) {
    await editNote(app, 'Groceries');
    await app.pressControl('Insert image');
  },

  async editor_size_limit(app) {
    await editNote(app, 'Groceries');
    await app.fillField('Note text', '日本語'.repeat(120000));
  },
};
