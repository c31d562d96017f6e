import {runSync} from './scene_steps';

export const CONNECT_SCENES = {
  connect: app => app.fillField('Server address', ''),

  async connect_invalid_address(app) {
    await app.fillField('Server address', 'my cloud');
    await app.pressControl('Connect');
  },

  async connect_add_on_missing(app, nextcloud) {
    nextcloud.configure({addOnState: 'disabled'});
    await app.pressControl('Connect');
    await app.waitForText('Notes add-on not found');
  },

  async connect_checking(app, nextcloud) {
    nextcloud.ignoreNextRequest({});
    await app.pressControl('Connect');
  },

  async connect_waiting(app) {
    const loginPage = await app.startLogin();
    await loginPage.close();
  },

  async connect_sign_in_again(app, nextcloud) {
    await app.signIn();
    nextcloud.revokeSessions();
    await runSync(app);
    await app.pressControl('Sign in again');
  },

  storage_failure: app =>
    app.runControls(controls => controls.rootStore.markStorageFailed()),

  async storage_reset_dialog(app) {
    await CONNECT_SCENES.storage_failure(app);
    await app.pressControl('Reset Deckle');
  },

  async render_error(app) {
    await app.signIn();
    await app.runControls(controls =>
      controls.rootStore.categoryStore.setLocalPaths(null),
    );
    await app.waitForText('Something went wrong');
    // React logs the error that this scene causes on purpose.
    app.consoleErrors.length = 0;
  },
};
