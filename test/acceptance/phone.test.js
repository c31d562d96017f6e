import {screen, waitFor} from '@testing-library/react-native';
import {
  chooseMenuAction,
  fillField,
  findRow,
  getRenderedStrings,
  launchApp,
  openSettings,
  pressControl,
  pressRow,
} from '../support/app_fixture';

describe('8: a locked note', () => {
  async function lockNote() {
    const app = await launchApp([{content: 'Router\npassphrase'}]);
    await chooseMenuAction('Router', 'Lock');
    await pressControl('Lock');
    await screen.findByText('Locked');
    return app;
  }

  test('shows only its title in the list', async () => {
    await lockNote();

    expect(await findRow('Router')).toBeOnTheScreen();
    expect(getRenderedStrings()).not.toContain('passphrase');
  });

  test('opens after a biometric prompt', async () => {
    const app = await lockNote();

    await pressRow('Router');

    expect(await screen.findByText(/passphrase/)).toBeOnTheScreen();
    expect(app.services.biometrics.promptCount).toBe(1);
  });

  test('is not found by a word of its body', async () => {
    await lockNote();

    await fillField('Search notes', 'passphrase');

    expect(await screen.findByText('No notes match')).toBeOnTheScreen();
  });
});

test('9: with app lock on, two minutes in the background lead to the Lock screen', async () => {
  const app = await launchApp([{content: 'Diary'}]);
  await openSettings();
  await pressControl(/App lock/, 'switch');
  await screen.findByRole('switch', {name: /App lock/, checked: true});
  await pressControl('Back');
  app.services.biometrics.result = 'cancelled';

  app.services.appState.emit('background');
  await waitFor(() => expect(screen.queryByText('Diary')).toBeNull());
  await app.clock.advance(2 * 60 * 1000);
  app.services.appState.emit('active');

  expect(await screen.findByText('Deckle is locked')).toBeOnTheScreen();
  expect(screen.queryByText('Diary')).toBeNull();
});

describe('10: a photo shared into a new note', () => {
  async function sharePhoto() {
    const app = await launchApp();
    app.services.shareReceiver.sendShare({
      filePaths: [app.createImageFile({format: 'jpg'})],
    });
    await pressControl('Save');
    await screen.findByText('Saved to “New note”');
    return app;
  }

  test('is uploaded to the dedicated directory under the name in its link', async () => {
    const app = await sharePhoto();

    await app.runSync();

    const [, link] = app.serverContents[0].match(
      /^!\[\]\((\.images\/20270108-\d{6}-\w{4}\.jpg)\)$/,
    );
    await waitFor(() =>
      expect(app.server.getFilePaths()).toContain(`Notes/${link}`),
    );
  });

  test('is shown in the preview', async () => {
    await sharePhoto();

    await pressControl('Open');

    expect(
      await screen.findByRole('button', {name: 'Image'}),
    ).toBeOnTheScreen();
  });
});
