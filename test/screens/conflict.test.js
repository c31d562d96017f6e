import {screen} from '@testing-library/react-native';
import {
  editNote,
  getRenderedStrings,
  launchApp,
  pressControl,
} from '../support/app_fixture';

const BASE_TEXT = 'Plan\n\nMeet at 9\n\nBring maps';
const SERVER_TEXT = 'Plan\n\nMeet at 10\n\nBring maps';
const LOCAL_TEXT = 'Plan\n\nMeet at 9\n\nBring water';

async function openComparison(localText = LOCAL_TEXT) {
  const app = await launchApp([{content: BASE_TEXT}]);
  app.updateServerNote('Plan', {content: SERVER_TEXT});
  await editNote('Plan', localText);
  await app.stores.openNoteStore.saveDrafts();
  await app.runSync();
  await screen.findByText(/You are now editing a conflict copy/);
  await pressControl('Compare');
  await screen.findByText('Compare versions');
  return app;
}

async function expectResolution(app, serverContents) {
  await screen.findByRole('button', {name: 'Edit'});
  await app.runSync();
  expect(app.serverContents).toEqual(serverContents);
}

test('attributes each differing line to its version', async () => {
  await openComparison();

  expect(
    await screen.findByLabelText('Server version: Meet at 10'),
  ).toBeOnTheScreen();
  expect(screen.getByLabelText('My version: Bring water')).toBeOnTheScreen();
});

test('shows the result of a clean merge', async () => {
  await openComparison();

  await pressControl('Merged result', 'tab');

  expect(await screen.findByText('Meet at 10')).toBeOnTheScreen();
  expect(screen.queryByText('Bring maps')).toBeNull();
});

test('offers no merge for overlapping changes', async () => {
  await openComparison('Plan\n\nMeet at 11\n\nBring maps');

  expect(screen.queryByRole('button', {name: 'Merge both'})).toBeNull();
});

test.each([
  ['Merge both', ['Plan\n\nMeet at 10\n\nBring water']],
  ['Keep both', [SERVER_TEXT, LOCAL_TEXT]],
])('%s applies in one tap', async (choice, serverContents) => {
  const app = await openComparison();

  await pressControl(choice);

  await expectResolution(app, serverContents);
});

test.each([
  ['Keep server version', [SERVER_TEXT]],
  ['Keep my version', [LOCAL_TEXT]],
])('%s applies after a confirmation', async (choice, serverContents) => {
  const app = await openComparison();

  await pressControl(choice);
  await pressControl('Discard');

  await expectResolution(app, serverContents);
});

test('refuses a choice after the note has changed, and compares again', async () => {
  const app = await openComparison();
  app.updateServerNote('Plan', {content: 'Plan\n\nMeet at noon\n\nBring maps'});
  await app.runSync();

  await pressControl('Merge both');

  expect(
    await screen.findByText(/One of the notes has changed/),
  ).toBeOnTheScreen();
  expect(
    await screen.findByLabelText('Server version: Meet at noon'),
  ).toBeOnTheScreen();
});

test('hides the comparison of a locked note after a minute in the background', async () => {
  const app = await openComparison();
  await pressControl('Back');
  await app.lockNote('Plan');
  await pressControl('Compare');
  await pressControl('Show note');
  await screen.findByText('Merge both');

  await app.spendTimeInBackground(60000);

  await screen.findByText('This note is locked on this phone.');
  expect(getRenderedStrings()).not.toContain('Meet at 10');
});
