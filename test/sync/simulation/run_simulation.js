import isEqual from 'lodash/isEqual';
import pick from 'lodash/pick';
import {resetDatabase} from '../../../src/database/create_database';
import {ClientUser} from './ClientUser';
import {History} from './History';
import {WebUser} from './WebUser';

const MAX_SYNC_ROUND_COUNT = 5;
const COMPARED_FIELDS = [
  'remoteId',
  'title',
  'content',
  'category',
  'favourite',
  'modified',
];

function createClientOperations(type) {
  return ['phone', 'tablet'].map(userName => ({type, userName}));
}

const SETUP_OPERATIONS = [
  {type: 'createNote', userName: 'web', title: 'Plan', category: ''},
  {type: 'createNote', userName: 'web', title: 'List', category: 'Work'},
  ...createClientOperations('runSync'),
];

async function getComparedNotes(user) {
  const notes = await user.getSortedNotes();
  return notes.map(note => pick(note, COMPARED_FIELDS));
}

async function getUnsyncedClients({web, phone, tablet}) {
  const serverNotes = await getComparedNotes(web);
  const unsyncedClients = [];
  for (const client of [phone, tablet]) {
    const notes = await getComparedNotes(client);
    const unsyncedCount = await client.noteRepository.getUnsyncedCount();
    if (unsyncedCount > 0 || !isEqual(notes, serverNotes)) {
      const {userName} = client;
      unsyncedClients.push({userName, unsyncedCount, notes, serverNotes});
    }
  }
  return unsyncedClients;
}

// The server and the databases are reused, because a database cannot be closed.
async function createUsers({server, clock, storages, history}) {
  server.getNotes().forEach(note => server.deleteNote(note.id));
  server.clearRequests();
  const users = {web: new WebUser({userName: 'web', server, history})};
  for (const [userName, storage] of Object.entries(storages)) {
    users[userName] = new ClientUser({
      userName,
      server,
      history,
      clock,
      storage,
    });
    const {database, accountRepository} = users[userName].app.fixture;
    await resetDatabase(database);
    await accountRepository.saveAccount({serverUrl: server.url});
  }
  return users;
}

/** Runs `operations`, then syncs. Returns the violations of each invariant. */
export async function runSimulation(environment, operations) {
  const history = new History();
  const users = await createUsers({...environment, history});

  async function runOperations(list) {
    for (const {userName, elapsedSeconds = 1, ...operation} of list) {
      history.operationNumber += 1;
      await environment.clock.advance(elapsedSeconds * 1000);
      await users[userName].runOperation(operation);
    }
  }

  await runOperations([
    ...SETUP_OPERATIONS,
    ...operations,
    ...createClientOperations('closeEditor'),
  ]);
  let unsyncedClients;
  let roundCount = 0;
  do {
    await runOperations(createClientOperations('runFinalSync'));
    unsyncedClients = await getUnsyncedClients(users);
    roundCount += 1;
  } while (unsyncedClients.length > 0 && roundCount < MAX_SYNC_ROUND_COUNT);

  return {
    unsyncedClients,
    lostTokens: history.getLostTokens(environment.server.getNotes()),
    duplicatedCreates: history.getDuplicatedCreates(),
    unjustifiedCopies: history.unjustifiedCopies,
  };
}
