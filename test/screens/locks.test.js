import {screen, waitFor} from '@testing-library/react-native';
import {
  editNote,
  fillField,
  findRow,
  getRenderedStrings,
  launchApp,
  openSettings,
  pressBackButton,
  pressControl,
  pressRow,
  renderApp,
} from '../support/app_fixture';

const MARKER = 'marker7301';
const NOTE = {content: `Router\n${MARKER}\n- [ ] ${MARKER}\n\n[[Other]]`};

describe('app lock', () => {
  async function launchWithAppLock() {
    const app = await launchApp([NOTE]);
    await app.stores.lockStore.toggleAppLock();
    app.services.biometrics.result = 'cancelled';
    return app;
  }

  async function killLockedApp() {
    const app = await launchWithAppLock();
    screen.unmount();
    await app.kill();
    app.services.biometrics.result = 'cancelled';
    return app;
  }

  async function showLockScreen() {
    const app = renderApp(await killLockedApp());
    await app.stores.start();
    await screen.findByText('Deckle is locked');
    return app;
  }

  test('renders no note while the preferences are still loading', async () => {
    const app = await killLockedApp();
    app.services.preferenceStorage.getItem = () => new Promise(() => {});

    renderApp(app).stores.start();

    await waitFor(() => expect(app.stores.accountStore.isSignedIn).toBe(true));
    expect(getRenderedStrings()).not.toContain('Router');
  });

  test('renders no note below the Lock screen at launch', async () => {
    await showLockScreen();

    expect(getRenderedStrings()).not.toContain('Router');
  });

  test('opens after Try again succeeds', async () => {
    const app = await showLockScreen();
    app.services.biometrics.result = 'success';

    await pressControl('Try again');

    expect(await findRow('Router')).toBeOnTheScreen();
  });

  test('stays locked after a cancelled prompt, a short absence and a share', async () => {
    const app = await showLockScreen();

    await app.spendTimeInBackground(2000);
    await app.stores.shareStore.receiveShare({
      subject: '',
      text: 'link',
      filePaths: [],
    });

    expect(await screen.findByText('Deckle is locked')).toBeOnTheScreen();
    expect(getRenderedStrings()).not.toContain('Save to Deckle');
  });

  test('leaves the app on the back button', async () => {
    const app = await showLockScreen();

    await pressBackButton(app);

    expect(app.services.backButton.hasExited).toBe(true);
  });

  test('deletes the notes when the user signs out instead of unlocking', async () => {
    const app = await showLockScreen();

    await pressControl('Sign out');
    await screen.findByText('Sign out?');
    await pressControl('Sign out');

    await screen.findByLabelText('Server address');
    expect(await app.noteRepository.getSummaries()).toEqual([]);
  });

  test('says how to set a screen lock when the phone has none', async () => {
    const app = await showLockScreen();
    app.services.biometrics.availability = 'none';

    await pressControl('Try again');

    expect(
      await screen.findByText(/This phone has no screen lock/),
    ).toBeOnTheScreen();
  });

  test('returns to the editor with its text', async () => {
    const app = await launchWithAppLock();
    await editNote('Router', 'Router\ndraft');
    await app.spendTimeInBackground(60000);
    await screen.findByText('Deckle is locked');
    app.services.biometrics.result = 'success';

    await pressControl('Try again');

    expect(await screen.findByDisplayValue('Router\ndraft')).toBeOnTheScreen();
  });

  test('has a disabled switch with an explanation when biometrics are unavailable', async () => {
    const app = await launchApp();
    app.services.biometrics.availability = 'deviceCredential';
    await app.spendTimeInBackground(1000);

    await openSettings();

    expect(
      await screen.findByRole('switch', {
        name: /Set up fingerprint or face unlock/,
      }),
    ).toBeDisabled();
  });
});

describe('a locked note', () => {
  async function openLockedNote() {
    const app = await launchApp([NOTE, {content: 'Other\n\nunlocked text'}]);
    await app.lockNote('Router');
    await pressRow('Router');
    await screen.findByRole('checkbox', {name: MARKER});
    return app;
  }

  test('shows no content after a cancelled prompt', async () => {
    const app = await openLockedNote();
    await pressControl('Back');
    app.services.biometrics.result = 'cancelled';

    await pressRow('Router');

    await screen.findByText('This note is locked on this phone.');
    expect(getRenderedStrings()).not.toContain(MARKER);
  });

  test('locks again after a minute in the background', async () => {
    const app = await openLockedNote();

    await app.spendTimeInBackground(60000);

    await screen.findByText('This note is locked on this phone.');
    expect(getRenderedStrings()).not.toContain(MARKER);
  });

  test('locks again when a link leads to another note', async () => {
    await openLockedNote();

    await pressControl('Other', 'link');

    await screen.findByText('unlocked text');
    expect(getRenderedStrings()).not.toContain(MARKER);
  });

  test('keeps the window out of the app switcher only while it is open', async () => {
    const {services} = await openLockedNote();
    const wasSecureWhileOpen = services.windowPrivacy.isSecure;

    await pressControl('Back');

    expect(wasSecureWhileOpen).toBe(true);
    await waitFor(() => expect(services.windowPrivacy.isSecure).toBe(false));
  });

  test('gives no snippet when a search matches its title', async () => {
    await openLockedNote();
    await pressControl('Back');

    await fillField('Search notes', 'r');

    await screen.findByText('2 matches');
    expect(getRenderedStrings()).not.toContain(MARKER);
  });

  test('shows no content among the targets of a share', async () => {
    const app = await openLockedNote();
    await pressControl('Back');

    app.services.shareReceiver.sendShare({text: 'link'});
    await pressControl('Append to existing', 'tab');

    await findRow('Router');
    expect(getRenderedStrings()).not.toContain(MARKER);
  });
});
