import uniqueId from 'lodash/uniqueId';
import {when} from 'mobx';
import {getEnv} from 'mobx-state-tree';
import {FakeNextcloud} from '../../dev/fake_server/FakeNextcloud';
import {createFakeServices} from '../../dev/fake_services/create_fake_services';
import {createMemoryStorage} from '../../dev/fake_services/fake_storage';
import {FakeClock} from '../../dev/fake_services/FakeClock';
import {FakeFileStorage} from '../../dev/fake_services/FakeFileStorage';
import {TEST_LOGIN} from '../../dev/test_login';
import {createRootStore} from '../../src/stores/RootStore';
import {createImageBytes} from './image_bytes';
import {createSqliteStorage} from './sqlite_adapter';

const START_TIME_MS = new Date(2027, 0, 8, 9, 41).getTime();
const CONDITION_TIMEOUT_MS = 15000;

const openFixtures = [];

afterEach(() =>
  Promise.all(openFixtures.splice(0).map(fixture => fixture.close())),
);

/** Resolves when `predicate`, which reads observable state, returns true. */
export function waitUntil(predicate) {
  return when(predicate, {timeout: CONDITION_TIMEOUT_MS});
}

/** One phone and its server. Storage and files survive `relaunch`. */
class StoreFixture {
  #persistentServices;

  constructor({clock, server, otherServices}) {
    this.clock = clock;
    this.server = server;
    this.#persistentServices = {
      ...createSqliteStorage(),
      ...otherServices,
      clock,
      fileStorage: new FakeFileStorage(clock),
      storage: createMemoryStorage(),
    };
    this.#createStores();
  }

  get noteRepository() {
    return getEnv(this.stores).noteRepository;
  }

  get visibleTitles() {
    return this.stores.noteListStore.visibleNotes.map(note => note.title);
  }

  get serverContents() {
    return this.server.getNotes().map(note => note.content);
  }

  /** The method of each request that changed something on the server. */
  get writeMethods() {
    return this.server.requests
      .map(({method}) => method)
      .filter(method => method !== 'GET');
  }

  getSummary(title) {
    return this.stores.noteListStore.summaries.find(
      note => note.title === title,
    );
  }

  getServerNote(title) {
    return this.server.getNotes().find(note => note.title === title);
  }

  updateServerNote(title, fields) {
    this.server.updateNote(this.getServerNote(title).id, fields);
  }

  lockNote(title) {
    return this.noteRepository.setLocked(this.getSummary(title).localId, true);
  }

  /** Writes a temporary copy of an image, as the picker and other apps do. */
  createImageFile(options) {
    const filePath = `/temporary/${uniqueId('image')}`;
    this.services.fileStorage.writeFile(filePath, createImageBytes(options));
    return filePath;
  }

  async openDraft(title) {
    const draft = this.stores.openNoteStore.openDraft(
      this.getSummary(title).localId,
    );
    await draft.load();
    await waitUntil(() => !this.stores.lockStore.isPromptOpen);
    return draft;
  }

  /** Waits for a dialog, answers it, and returns what it showed. */
  async answerDialog(answer) {
    const {dialogStore} = this.stores;
    await waitUntil(() => dialogStore.request !== null);
    const {request} = dialogStore;
    dialogStore.answerRequest(request, answer);
    return request.props;
  }

  runSync() {
    return this.stores.syncStore.runSync();
  }

  async spendTimeInBackground(durationMs) {
    this.services.appState.emit('background');
    await this.clock.advance(durationMs);
    this.services.appState.emit('active');
  }

  /** Kills the app and creates the stores of its next launch, not yet started. */
  async kill() {
    await this.#stopStores();
    this.#createStores();
  }

  async relaunch() {
    await this.kill();
    await this.stores.start();
  }

  async close() {
    await this.#stopStores();
    await this.server.close();
  }

  #createStores() {
    this.services = createFakeServices(this.#persistentServices);
    this.stores = createRootStore(this.services);
  }

  async #stopStores() {
    const {accountStore, connectStore, imageStore, syncStore} = this.stores;
    connectStore.cancelLogin();
    accountStore.notesServer?.close();
    await Promise.all([syncStore.stop(), imageStore.stop()]);
  }
}

/** A fresh install, and a server that holds `notes`. */
export async function createSignedOutFixture(notes = [], otherServices = {}) {
  const clock = new FakeClock(START_TIME_MS);
  const server = await new FakeNextcloud({clock}).listen();
  notes.forEach(fields => server.createNote(fields));
  await clock.advance(1000);
  const fixture = new StoreFixture({clock, server, otherServices});
  openFixtures.push(fixture);
  await fixture.stores.start();
  return fixture;
}

/** A signed-in phone that has synced `notes`. */
export async function createStoreFixture(notes, otherServices) {
  const fixture = await createSignedOutFixture(notes, otherServices);
  await fixture.stores.signIn({
    ...TEST_LOGIN,
    serverUrl: fixture.server.url,
    notesPath: 'Notes',
  });
  await fixture.runSync();
  fixture.server.clearRequests();
  return fixture;
}
