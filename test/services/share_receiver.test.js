import fs from 'node:fs';
import {CachesDirectoryPath, pathForGroup} from '@dr.pogodin/react-native-fs';
import {waitFor} from '@testing-library/react-native';
import {AppState, Linking, Platform} from 'react-native';
import ReceiveSharingIntent from 'react-native-receive-sharing-intent';
import {createShareReceiver} from '../../src/services/share_receiver';
import {flushPromises, mockEventEmitter} from './support/events';
import {createFile} from './support/files';

jest.mock('@dr.pogodin/react-native-fs', () =>
  require('./support/file_system_mock'),
);
jest.mock('react-native-receive-sharing-intent', () => ({
  getReceivedFiles: jest.fn(),
}));

const EMPTY_SHARE = {subject: '', text: '', filePaths: []};

/** The patched library: it reports the current intent once. */
function createAndroidSender() {
  const intents = [];
  let reportIntent;
  ReceiveSharingIntent.getReceivedFiles.mockImplementation(handler => {
    reportIntent = () => handler(intents.splice(0, 1));
    reportIntent();
  });

  async function addShare({subject = '', text = '', files = []}) {
    const copies = files.map(({name, content, isText}) => ({
      path: createFile(`${CachesDirectoryPath}/${name}`, content),
      isText,
    }));
    intents.push({subject, text, files: copies});
  }

  return {addShare, openApp: () => reportIntent()};
}

/** The share extension: it writes to the inbox and opens the URL scheme. */
function createIosSender() {
  const emitAppState = mockEventEmitter(AppState);
  const emitUrl = mockEventEmitter(Linking);
  let shareCount = 0;

  async function addShare({subject = '', text = '', files = []}) {
    shareCount += 1;
    const directory = `${await pathForGroup()}/ShareInbox/${shareCount}`;
    files.forEach(file =>
      createFile(`${directory}/${file.name}`, file.content),
    );
    createFile(
      `${directory}/share.json`,
      JSON.stringify({subject, text, files}),
    );
  }

  function openApp() {
    emitUrl({url: 'deckle://share'});
    emitAppState('active');
  }

  return {addShare, openApp};
}

const createSender = Platform.select({
  android: createAndroidSender,
  ios: createIosSender,
});

async function waitForShares(listener, shareCount) {
  await waitFor(() => expect(listener).toHaveBeenCalledTimes(shareCount), {
    timeout: 10000,
  });
  return listener.mock.calls.flat();
}

async function receiveAtColdStart(content) {
  await createSender().addShare(content);
  return new Promise(resolve => createShareReceiver().subscribe(resolve));
}

test('keeps the subject, the text and every image', async () => {
  const files = [
    {name: 'a', content: 'first image', isText: false},
    {name: 'b', content: 'second image', isText: false},
  ];

  const share = await receiveAtColdStart({
    subject: 'Shed',
    text: 'Plans',
    files,
  });

  expect(share).toMatchObject({subject: 'Shed', text: 'Plans'});
  expect(share.filePaths.map(path => fs.readFileSync(path, 'utf8'))).toEqual([
    'first image',
    'second image',
  ]);
});

test.each([
  ['a text file', '', 'Tür 🌱', 'Tür 🌱'],
  ['a text file with a message', 'See this', 'basil', 'See this\n\nbasil'],
  ['an empty text file with a message', 'See this', '', 'See this'],
])('delivers %s as text', async (name, text, content, expectedText) => {
  const files = [{name: 'a', content, isText: true}];

  const share = await receiveAtColdStart({text, files});

  expect(share).toEqual({...EMPTY_SHARE, text: expectedText});
});

test('reads at most 2 MiB of a text file', async () => {
  const files = [{name: 'a', content: 'a'.repeat(3000000), isText: true}];

  const {text} = await receiveAtColdStart({files});

  expect(text.length).toBe(2 * 1024 * 1024);
});

test('leaves no shared text on disk', async () => {
  const files = [{name: 'a', content: 'basil', isText: true}];

  await receiveAtColdStart({text: 'Seeds', files});

  const entries = fs.readdirSync(CachesDirectoryPath, {
    recursive: true,
    withFileTypes: true,
  });
  expect(entries.filter(entry => entry.isFile())).toEqual([]);
});

test('delivers unsupported content as an empty share', async () => {
  expect(await receiveAtColdStart({})).toEqual(EMPTY_SHARE);
});

test('delivers each share once while the app is running', async () => {
  const sender = createSender();
  const listener = jest.fn();
  createShareReceiver().subscribe(listener);

  await sender.addShare({text: 'first'});
  sender.openApp();
  await waitForShares(listener, 1);
  sender.openApp();
  await sender.addShare({text: 'second'});
  sender.openApp();

  const shares = await waitForShares(listener, 2);
  expect(shares.map(share => share.text)).toEqual(['first', 'second']);
});

test('keeps a share for the next listener when there is none', async () => {
  const sender = createSender();
  const receiver = createShareReceiver();
  const unsubscribe = receiver.subscribe(jest.fn());
  unsubscribe();

  await sender.addShare({text: 'Seeds'});
  sender.openApp();
  await flushPromises();

  const share = await new Promise(resolve => receiver.subscribe(resolve));
  expect(share.text).toBe('Seeds');
});

if (Platform.OS === 'android') {
  test('delivers an unreadable intent as an empty share', () => {
    ReceiveSharingIntent.getReceivedFiles.mockImplementation(
      (handler, errorHandler) => errorHandler(new Error('Bad parcel')),
    );
    const listener = jest.fn();

    createShareReceiver().subscribe(listener);

    expect(listener).toHaveBeenCalledWith(EMPTY_SHARE);
  });
} else {
  test('delivers a damaged share as empty, then the shares after it', async () => {
    createFile(`${await pathForGroup()}/ShareInbox/0/share.json`, '{');
    await createSender().addShare({text: 'Seeds'});
    const listener = jest.fn();

    createShareReceiver().subscribe(listener);

    expect(await waitForShares(listener, 2)).toEqual([
      EMPTY_SHARE,
      {...EMPTY_SHARE, text: 'Seeds'},
    ]);
  });

  test('leaves nothing in the inbox for the next launch', async () => {
    await receiveAtColdStart({text: 'Seeds'});

    expect(fs.readdirSync(`${await pathForGroup()}/ShareInbox`)).toEqual([]);
  });
}
