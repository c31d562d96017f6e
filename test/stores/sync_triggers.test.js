import {createStoreFixture, waitUntil} from '../support/store_fixture';

const SYNC_INTERVAL_MS = 5 * 60 * 1000;

test.each([
  ['launch', app => app.relaunch()],
  [
    'a regained connection',
    app => app.services.connectivity.setConnected(true),
  ],
  [
    'five minutes in the foreground',
    app => app.clock.advance(SYNC_INTERVAL_MS),
  ],
])('%s starts a sync', async (description, trigger) => {
  const app = await createStoreFixture();
  app.server.createNote({content: 'Remote'});

  await trigger(app);

  await waitUntil(() => app.visibleTitles.length > 0);
  expect(app.visibleTitles).toEqual(['Remote']);
});

test.each([
  [1999, 'idle'],
  [2000, 'syncing'],
])('%i ms after a save the state is %s', async (elapsedMs, expectedState) => {
  const app = await createStoreFixture();
  await app.noteRepository.createNote({content: 'Plan'});

  await app.clock.advance(elapsedMs);

  expect(app.stores.syncStore.state).toBe(expectedState);
});

describe('in the background', () => {
  async function changeAppState({services, stores}, appState) {
    services.appState.emit(appState);
    await waitUntil(() => stores.syncStore.state === 'syncing');
    await waitUntil(() => stores.syncStore.state === 'idle');
  }

  test('unsaved text reaches the server without a timer', async () => {
    const app = await createStoreFixture([{content: 'Plan'}]);
    (await app.openDraft('Plan')).setText('Plan v2');

    await changeAppState(app, 'background');

    expect(app.serverContents).toEqual(['Plan v2']);
  });

  test('no periodic sync runs', async () => {
    const app = await createStoreFixture();
    await changeAppState(app, 'background');

    await app.clock.advance(SYNC_INTERVAL_MS);

    expect(app.stores.syncStore.state).toBe('idle');
  });

  test('a remote change arrives on return to the foreground', async () => {
    const app = await createStoreFixture();
    await changeAppState(app, 'background');
    app.server.createNote({content: 'Remote'});

    await changeAppState(app, 'active');

    expect(app.visibleTitles).toEqual(['Remote']);
  });
});

test('a sync reaches a server on the LAN while the phone reports no connection', async () => {
  const app = await createStoreFixture();
  app.services.connectivity.emit(false);
  app.server.createNote({content: 'Remote'});

  await app.runSync();

  expect(app.visibleTitles).toEqual(['Remote']);
});

test('a sync with no change leaves the list’s array untouched', async () => {
  const app = await createStoreFixture([{content: 'Plan'}]);
  const {summaries} = app.stores.noteListStore;

  await app.runSync();

  expect(app.stores.noteListStore.summaries).toBe(summaries);
});
