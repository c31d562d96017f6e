import {
  openNote,
  replaceNoteText,
  runNoteAction,
  runSync,
  turnNetworkOff,
  updateServerNote,
} from './scene_steps';

const LIST_REQUEST = {method: 'GET', path: 'chunkSize'};

async function rejectNoteEdit(app, nextcloud) {
  await app.signIn();
  updateServerNote(nextcloud, 'Release plan', {isOpenInWebEditor: true});
  await replaceNoteText(
    app,
    'Release plan',
    '# Release plan\n\nFreeze on the 19th.',
  );
  await runSync(app);
}

async function deleteReleasePlan(app) {
  await runNoteAction(app, 'Release plan', 'Delete');
  await app.getControl('Cancel').waitFor();
  await app.pressControl('Delete');
}

async function renameNotesDirectory(app, nextcloud) {
  await app.signIn();
  nextcloud.renameNotesDirectory();
  await runSync(app);
}

export const SYNC_SCENES = {
  async sync_first_skeleton(app, nextcloud) {
    nextcloud.ignoreNextRequest(LIST_REQUEST);
    await app.grantAccess();
    await app.waitForSyncState('Syncing');
  },

  async sync_first_progress(app, nextcloud) {
    for (let index = 1; index <= 1215; index++) {
      nextcloud.createNote({
        category: 'Journal',
        content: `Day ${index}\nRain until noon, then a walk.`,
      });
    }
    nextcloud.ignoreNextRequest({...LIST_REQUEST, skipCount: 1});
    await app.grantAccess();
    await app.waitForText('500 of 1,240 notes');
  },

  async sync_offline(app) {
    await openNote(app, 'Groceries');
    await turnNetworkOff(app);
    await app.pressControl('Lemons', 'checkbox');
    await app.pressControl('Back');
  },

  async sync_server_error(app, nextcloud) {
    await app.signIn();
    nextcloud.configure({isInMaintenance: true});
    await runSync(app);
  },

  async sync_revoked(app, nextcloud) {
    await app.signIn();
    nextcloud.revokeSessions();
    await runSync(app);
  },

  sync_missing_notes: renameNotesDirectory,

  async sync_missing_notes_dialog(app, nextcloud) {
    await renameNotesDirectory(app, nextcloud);
    await app.pressControl('Remove from phone');
  },

  sync_failed_card: rejectNoteEdit,

  async sync_failed_note(app, nextcloud) {
    await rejectNoteEdit(app, nextcloud);
    await app.pressControl('See why');
  },

  async sync_failed_delete(app, nextcloud) {
    await app.signIn();
    nextcloud.failNextRequest({method: 'DELETE', status: 423});
    await deleteReleasePlan(app);
    await app.waitForText('is still on your server');
  },

  async sync_restored_note(app, nextcloud) {
    await app.signIn();
    updateServerNote(nextcloud, 'Release plan', {
      content: '# Release plan\n\nFreeze on the 19th.',
    });
    await deleteReleasePlan(app);
    await app.waitForText('Restored');
    await app.pressRow('Release plan');
  },

  async sync_too_large_note(app, nextcloud) {
    nextcloud.createNote({
      title: 'Server log',
      content: 'A line of a log\n'.repeat(100000),
    });
    await openNote(app, 'Server log');
  },

  async sync_unreadable_note(app, nextcloud) {
    updateServerNote(nextcloud, 'Release plan', {isUnreadable: true});
    await openNote(app, 'Release plan');
  },
};
