import {
  keepSnackbarOpen,
  makeBiometricsFail,
  openNote,
  openSettings,
  replaceNoteText,
  runNoteAction,
  turnNetworkOff,
} from './scene_steps';

async function showSettings(app) {
  await app.signIn();
  await openSettings(app);
}

async function shareImages(app) {
  await app.signIn();
  await app.runControls(controls => controls.shareImages());
}

async function showLockExplanation(app) {
  await app.signIn();
  await runNoteAction(app, 'Router and NAS', 'Lock');
  await app.getControl('Cancel').waitFor();
}

async function lockNote(app) {
  await showLockExplanation(app);
  await app.pressControl('Lock');
}

export const PHONE_SCENES = {
  settings: showSettings,

  async settings_without_biometrics(app) {
    await showSettings(app);
    await app.runControls(controls => {
      controls.services.biometrics.availability = 'deviceCredential';
      controls.simulateBackground();
    });
  },

  async settings_sign_out_dialog(app) {
    await app.signIn();
    await turnNetworkOff(app);
    await replaceNoteText(app, 'Groceries', '# Groceries');
    await openSettings(app);
    await app.pressControl('Sign out');
    await app.getControl('Cancel').waitFor();
  },

  async settings_signed_out_offline(app) {
    await PHONE_SCENES.settings_sign_out_dialog(app);
    await app.pressControl('Sign out');
    await app.getControl('OK').waitFor();
  },

  async about(app) {
    await showSettings(app);
    await app.pressControl('About Deckle');
  },

  async about_licence(app) {
    await PHONE_SCENES.about(app);
    await app.pressControl('Inter');
  },

  async lock_app(app) {
    await showSettings(app);
    await app.pressControl(/App lock/, 'switch');
    await makeBiometricsFail(app);
    await app.runControls(controls => controls.simulateBackground());
  },

  lock_explanation_dialog: showLockExplanation,

  lock_card: lockNote,

  async lock_note(app) {
    await lockNote(app);
    await makeBiometricsFail(app);
    await app.page.getByText('Note locked').waitFor({state: 'detached'});
    await app.pressRow('Router and NAS');
  },

  async share_link(app) {
    await app.signIn();
    await app.runControls(controls => controls.shareLink());
  },

  async share_append(app) {
    await shareImages(app);
    await app.pressControl('Append to existing', 'tab');
    await app.pressRow('Lisbon in March');
  },

  async share_saved_snackbar(app) {
    await shareImages(app);
    await keepSnackbarOpen(app);
    await app.pressControl('Save');
  },

  share_before_sign_in: app =>
    app.runControls(controls => controls.shareLink()),

  async share_unsupported(app) {
    await app.signIn();
    await app.runControls(controls =>
      controls.services.shareReceiver.sendShare({}),
    );
  },

  async tasks_choose_app(app) {
    await openNote(app, 'Groceries');
    await app.runControls(controls => {
      controls.services.taskLauncher.installedApps.push({
        id: 'at.techbee.jtx',
        name: 'jtx Board',
      });
    });
    await app.pressControl('Send to tasks');
  },

  async tasks_no_app(app) {
    await openNote(app, 'Groceries');
    await app.runControls(controls => {
      controls.services.taskLauncher.installedApps = [];
    });
    await app.pressControl('Send to tasks');
  },
};
