import {spawn} from 'child_process';
import {createInterface} from 'readline';
import {AppPage} from '../../dev/chromium/AppPage';
import {findAccessibilityProblems} from '../../dev/chromium/find_accessibility_problems';
import {launchChromium} from '../../dev/chromium/launch_chromium';
import {TEST_LOGIN} from '../../dev/test_login';
import {NotesServer} from '../../src/api/NotesServer';

// Metro's first build shares the processor with the other Jest projects.
const COLD_BUILD_TIMEOUT_MS = 10 * 60 * 1000;

let browser;
let previewProcess;
let previewUrl;

function readPreviewUrl() {
  return new Promise((resolve, reject) => {
    previewProcess.on('exit', code =>
      reject(new Error(`The preview exited with code ${code}.`)),
    );
    createInterface(previewProcess.stdout).on('line', line => {
      if (line.startsWith('Deckle preview: ')) {
        resolve(line.split(' ').at(-1));
      }
    });
  });
}

async function openSignedInApp() {
  const app = new AppPage(
    await (
      await browser.newContext({viewport: {width: 390, height: 844}})
    ).newPage(),
  );
  await app.page.goto(`${previewUrl}app`);
  await app.signIn();
  return app;
}

async function fetchServerContents() {
  const notesServer = new NotesServer({
    ...TEST_LOGIN,
    fetch,
    serverUrl: `${previewUrl}nextcloud`,
  });
  const {notes} = await notesServer.listNotes({});
  return notes.map(note => note.content);
}

beforeAll(async () => {
  browser = await launchChromium();
  previewProcess = spawn(
    process.execPath,
    ['-r', '@babel/register', 'dev/start_preview.js'],
    {
      env: {
        ...process.env,
        JEST_WORKER_ID: undefined,
        NODE_ENV: undefined,
        PORT: '0',
      },
      stdio: ['ignore', 'pipe', 'inherit'],
    },
  );
  previewUrl = await readPreviewUrl();
  const page = await browser.newPage();
  await page.goto(`${previewUrl}app`, {timeout: COLD_BUILD_TIMEOUT_MS});
}, COLD_BUILD_TIMEOUT_MS);

afterEach(() =>
  Promise.all(browser.contexts().map(context => context.close())),
);

afterAll(async () => {
  previewProcess?.kill();
  await browser?.close();
});

test('a note written offline reaches the server, with no console error', async () => {
  const app = await openSignedInApp();
  await app.runControls(controls =>
    controls.services.connectivity.setConnected(false),
  );
  await app.pressControl('New note');
  await app
    .getControl('Note text', 'textbox')
    .pressSequentially('# Picnic\n- [ ] bread\ncheese');
  await app.pressControl('Back');
  await app.waitForText('Offline. 1 change will sync later.');

  await app.runControls(controls =>
    controls.services.connectivity.setConnected(true),
  );
  await app.waitForSyncState('Up to date');

  expect(await fetchServerContents()).toContain(
    '# Picnic\n- [ ] bread\n- [ ] cheese',
  );
  expect(app.consoleErrors).toEqual([]);
});

test('the session and the notes survive a reload', async () => {
  const app = await openSignedInApp();
  await app.pressRow('Groceries');
  await app.pressControl('Back');

  await app.page.reload();

  expect(await app.getRow('Groceries').textContent()).toContain('Oat milk');
});

test('a swipe reveals a Delete button that asks first', async () => {
  const app = await openSignedInApp();

  await app.swipeRow('Groceries');
  await app.pressControl('Delete');

  expect(await app.page.getByRole('dialog').textContent()).toContain(
    'Delete “Groceries”?',
  );
});

test('typing a search in a scrolled list keeps the field focused', async () => {
  const app = await openSignedInApp();
  await app.getRow('Release plan').hover();
  await app.page.mouse.wheel(0, 400);
  const field = app.getControl('Search notes', 'textbox');

  await field.pressSequentially('lemons', {delay: 100});

  expect(await field.inputValue()).toBe('lemons');
});

test('a double tap on Edit does not press the toolbar', async () => {
  const app = await openSignedInApp();
  await app.pressRow('Groceries');

  await app.getControl('Edit').dblclick();

  expect(await app.getControl('Note text', 'textbox').inputValue()).toMatch(
    /^# Groceries\n/,
  );
});

test('a note with an image has only named controls of 44 points', async () => {
  const app = await openSignedInApp();

  await app.pressRow('Lisbon in March');
  await app.getControl('Hills at sunset').waitFor();

  expect(await findAccessibilityProblems(app.page)).toEqual([]);
});

test('Edit puts the cursor at the first visible paragraph, where a sync leaves it', async () => {
  const app = await openSignedInApp();
  await app.pressControl('New note');
  await app.fillField(
    'Note text',
    Array.from({length: 300}, (_, index) => `Paragraph ${index + 1}`).join(
      '\n\n',
    ),
  );
  const editor = app.getControl('Note text', 'textbox');
  await editor.evaluate(input =>
    input.setSelectionRange(0, input.value.indexOf('Paragraph 200')),
  );
  await editor.press('ArrowRight');
  await app.pressControl('Done');
  await app.waitForText('Paragraph 200');

  await app.pressControl('Edit');
  await app.runControls(controls => controls.rootStore.syncStore.runSync());

  expect(
    await editor.evaluate(input =>
      input.value.slice(0, input.selectionStart).split('\n').pop(),
    ),
  ).toBe('Paragraph 200');
});
