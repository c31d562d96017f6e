import {AppState, Linking} from 'react-native';
import {InAppBrowser} from 'react-native-inappbrowser-reborn';
import {createBrowser} from '../../src/services/browser';
import {flushPromises, mockEventEmitter} from './support/events';

jest.mock('react-native-inappbrowser-reborn', () => ({
  InAppBrowser: {isAvailable: jest.fn(), open: jest.fn(), close: jest.fn()},
}));

const LOGIN_URL = 'https://cloud.example/login/v2/flow/token';

beforeEach(() => {
  jest.clearAllMocks();
  InAppBrowser.isAvailable.mockResolvedValue(true);
  InAppBrowser.open.mockResolvedValue({type: 'cancel'});
  Linking.openURL.mockResolvedValue(true);
});

test('opens the login page in a tab that survives an app switch', async () => {
  await createBrowser().openLoginPage(LOGIN_URL);

  expect(InAppBrowser.open).toHaveBeenCalledWith(
    LOGIN_URL,
    expect.objectContaining({showInRecents: true}),
  );
});

test('opens no other browser after the user closes the tab', async () => {
  await createBrowser().openLoginPage(LOGIN_URL);

  expect(Linking.openURL).not.toHaveBeenCalled();
});

test('closes an open login page only once', async () => {
  InAppBrowser.open.mockReturnValue(new Promise(() => {}));
  const browser = createBrowser();
  browser.openLoginPage(LOGIN_URL);
  await flushPromises();

  browser.closeLoginPage();
  browser.closeLoginPage();

  expect(InAppBrowser.close).toHaveBeenCalledTimes(1);
});

test('dismisses nothing after the login page has closed', async () => {
  const browser = createBrowser();
  await browser.openLoginPage(LOGIN_URL);

  browser.closeLoginPage();

  expect(InAppBrowser.close).not.toHaveBeenCalled();
});

test.each([
  ['is unavailable', () => InAppBrowser.isAvailable.mockResolvedValue(false)],
  [
    'fails',
    () => InAppBrowser.open.mockRejectedValue(new Error('No activity')),
  ],
])('uses the default browser when the tab %s', async (name, arrangeFailure) => {
  arrangeFailure();

  createBrowser().openLoginPage(LOGIN_URL);
  await flushPromises();

  expect(Linking.openURL).toHaveBeenCalledWith(LOGIN_URL);
});

test.each([
  ['is pending while the default browser is in front', ['background'], 0],
  ['resolves on return from the default browser', ['background', 'active'], 1],
])('openLoginPage %s', async (name, states, expectedCallCount) => {
  const emitAppState = mockEventEmitter(AppState);
  InAppBrowser.isAvailable.mockResolvedValue(false);
  const handleClose = jest.fn();
  createBrowser().openLoginPage(LOGIN_URL).then(handleClose);
  await flushPromises();

  states.forEach(emitAppState);
  await flushPromises();

  expect(handleClose).toHaveBeenCalledTimes(expectedCallCount);
});

test('rejects with openFailed when no app opens a URL', async () => {
  Linking.openURL.mockRejectedValue(new Error('No Activity found'));

  await expect(createBrowser().openUrl('tel:123')).rejects.toMatchObject({
    code: 'openFailed',
  });
});
