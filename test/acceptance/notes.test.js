import {screen, waitFor} from '@testing-library/react-native';
import {
  chooseCategoryAction,
  editNote,
  fillField,
  findRow,
  findSyncIndicator,
  launchApp,
  pressControl,
  pressDrawerItem,
  pressRow,
  pullToRefresh,
  relaunchApp,
} from '../support/app_fixture';

const DECEMBER_SECONDS = new Date(2026, 11, 5, 12).getTime() / 1000;

test('3: a new note is listed under its first line and reaches the server', async () => {
  const app = await launchApp();

  await pressControl('New note');
  await fillField('Note text', '# Groceries\n- [ ] milk');
  await pressControl('Back');
  await findRow('Groceries');
  await app.clock.advance(2000);

  await waitFor(() =>
    expect(app.server.getNotes()).toMatchObject([
      {title: 'Groceries', content: '# Groceries\n- [ ] milk'},
    ]),
  );
});

test('4: opening a note without editing it changes nothing', async () => {
  const app = await launchApp([
    {content: 'Older\ntext', modified: DECEMBER_SECONDS},
    {content: 'Newer'},
  ]);

  await pressRow('Older');
  await pressControl('Edit');
  await pressControl('Back');
  await pullToRefresh();

  expect(app.visibleTitles).toEqual(['Newer', 'Older']);
  expect(await findRow('Older')).toHaveTextContent(/5 Dec 2026/);
  expect(app.writeMethods).toEqual([]);
});

describe('5: an edit in airplane mode', () => {
  async function editOffline() {
    const app = await launchApp([{content: 'Plan\nMonday'}]);
    app.services.connectivity.setConnected(false);
    await editNote('Plan', 'Plan\nTuesday');
    await pressControl('Back');
    await screen.findByText('Offline. 1 change will sync later.');
    return app;
  }

  test('is saved locally while the indicator shows offline', async () => {
    await editOffline();

    expect(await findRow('Plan')).toHaveTextContent(/Tuesday/);
    expect(await findSyncIndicator('Offline')).toBeOnTheScreen();
  });

  test('syncs as soon as the network returns', async () => {
    const app = await editOffline();

    app.services.connectivity.setConnected(true);

    await waitFor(() => expect(app.serverContents).toEqual(['Plan\nTuesday']));
  });
});

test('6: pull to refresh shows an edit from another device', async () => {
  const app = await launchApp([{content: 'Plan\nMonday'}]);
  app.updateServerNote('Plan', {content: 'Plan\nFriday'});

  await pullToRefresh();

  expect(await screen.findByText('Friday')).toBeOnTheScreen();
});

test('7: an edit on both devices keeps the server text and copies the local text', async () => {
  const app = await launchApp([{content: 'Plan\nMeet at 9'}]);
  app.updateServerNote('Plan', {content: 'Plan\nMeet at 10'});
  await editNote('Plan', 'Plan\nMeet at 11');
  await pressControl('Back');
  await screen.findByText('Meet at 11');

  await pullToRefresh();

  expect(await findRow('Plan (conflict copy)')).toHaveTextContent(/Meet at 11/);
  expect(await findRow('Plan')).toHaveTextContent(/Meet at 10/);
});

describe('11: renaming the selected category Work to Job', () => {
  async function renameWork() {
    const app = await launchApp([
      {content: 'Release plan', category: 'Work'},
      {content: 'Stand-up\ncapacity planning', category: 'Work'},
      {content: 'Expenses', category: 'Work'},
      {content: 'Garden plan', category: 'Home'},
    ]);
    await chooseCategoryAction('Work', 'Rename');
    await fillField('Category name', 'Job');
    await pressControl('Rename');
    await pressDrawerItem('Job');
    return app;
  }

  test('moves its three notes on the server', async () => {
    const app = await renameWork();

    await app.clock.advance(2000);

    await waitFor(() =>
      expect(app.server.getNotes().map(note => note.category)).toEqual([
        'Job',
        'Job',
        'Job',
        'Home',
      ]),
    );
  });

  test('leaves a search with only the matches in Job', async () => {
    await renameWork();

    await fillField('Search notes', 'plan');

    expect(await screen.findByText('2 matches')).toBeOnTheScreen();
    expect(await findRow('Stand-up')).toBeOnTheScreen();
    expect(screen.queryByText('Garden plan')).toBeNull();
  });
});

test('12: the theme persists over a relaunch', async () => {
  const app = await launchApp();
  await pressControl('Switch to dark mode');

  await relaunchApp(app);

  expect(
    await screen.findByLabelText('Switch to light mode'),
  ).toBeOnTheScreen();
});
