import {screen} from '@testing-library/react-native';
import {
  chooseOption,
  editNote,
  fillField,
  findRow,
  launchApp,
  launchSignedOutApp,
  pressControl,
  pressRow,
} from '../support/app_fixture';

const LINK_SHARE = {subject: 'A walk', text: 'https://example.org/walk'};

test('saves unsaved editor text, then shows the subject and the URL', async () => {
  const app = await launchApp([{content: 'Plan'}]);
  await editNote('Plan', 'Plan\ndraft');

  app.services.shareReceiver.sendShare(LINK_SHARE);

  expect(
    await screen.findByText('A walk https://example.org/walk'),
  ).toBeOnTheScreen();
  expect(app.getSummary('Plan').excerpt).toBe('draft');
});

test('creates a note in the chosen category', async () => {
  const app = await launchApp([{content: 'Plan', category: 'Travel'}]);
  app.services.shareReceiver.sendShare(LINK_SHARE);
  await pressControl(/Category/);
  await chooseOption('Travel');
  await screen.findByRole('button', {name: 'Travel'});

  await pressControl('Save');

  expect(await findRow('A walk')).toHaveTextContent(/Travel/);
});

test('appends to a note found by search', async () => {
  const app = await launchApp([{content: 'Lisbon'}, {content: 'Groceries'}]);
  app.services.shareReceiver.sendShare({text: 'tram 28'});
  await pressControl('Append to existing', 'tab');
  await fillField('Search notes', 'lis');
  await pressRow('Lisbon');

  await pressControl('Save');

  await screen.findByText('Saved to “Lisbon”');
  expect(app.getSummary('Lisbon').excerpt).toBe('tram 28');
});

test('keeps a share that arrives before sign-in until after it', async () => {
  const app = await launchSignedOutApp();
  app.services.shareReceiver.sendShare({text: 'tram 28'});
  await screen.findByText('Connect a server first');
  await pressControl('Connect a server');
  await fillField('Server address', app.server.url);
  await pressControl('Connect');
  await screen.findByText('Waiting for approval');

  app.server.approveLogin();
  await app.clock.advance(2000);

  expect(await screen.findByText('tram 28')).toBeOnTheScreen();
});
