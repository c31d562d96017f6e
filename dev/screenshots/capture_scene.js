import {once} from 'events';
import {AppPage} from '../chromium/AppPage';
import {findAccessibilityProblems} from '../chromium/find_accessibility_problems';
import {FakeNextcloud} from '../fake_server/FakeNextcloud';
import {createPreviewRoutes} from '../preview/preview_routes';
import {addSampleData} from '../sample_data/add_sample_data';

export const OUTPUT_DIRECTORY = 'build/screenshots';

const TRANSITION_WAIT_MS = 600;

const DEVICES = {
  '390x844': {
    viewport: {width: 390, height: 844},
    insets: {top: 47, right: 0, bottom: 34, left: 0},
  },
  '320x568': {
    viewport: {width: 320, height: 568},
    insets: {top: 20, right: 0, bottom: 0, left: 0},
  },
  '844x390': {
    viewport: {width: 844, height: 390},
    insets: {top: 0, right: 47, bottom: 21, left: 47},
  },
};

// react-native-web has no font scale. This function runs inside the page.
function doubleTextSize() {
  const elements = Array.from(document.querySelectorAll('#root *'));
  const sizes = elements.map(element => {
    const style = getComputedStyle(element);
    return {
      fontSize: parseFloat(style.fontSize),
      lineHeight: parseFloat(style.lineHeight),
    };
  });
  elements.forEach((element, index) => {
    element.style.fontSize = `${2 * sizes[index].fontSize}px`;
    element.style.lineHeight = `${2 * sizes[index].lineHeight}px`;
  });
}

async function emulateDevice({page, session}, deviceName) {
  const {insets, viewport} = DEVICES[deviceName];
  await session.send('Emulation.setSafeAreaInsetsOverride', {insets});
  await page.setViewportSize(viewport);
}

async function captureBothThemes(app, pathPrefix) {
  await app.page.mouse.move(0, 0);
  await app.page.waitForTimeout(TRANSITION_WAIT_MS);
  for (const theme of ['light', 'dark']) {
    await app.page.screenshot({
      animations: 'disabled',
      path: `${OUTPUT_DIRECTORY}/${pathPrefix}_${theme}.png`,
    });
    await app.runControls(controls =>
      controls.rootStore.preferenceStore.toggleTheme(),
    );
  }
}

/** Captures one scene on a server of its own. Resolves to the problems found in it. */
export async function captureScene({browser, bundleCode, name, prepareScene}) {
  const nextcloud = new FakeNextcloud();
  addSampleData(nextcloud);
  const server = createPreviewRoutes(nextcloud)
    .get('/dev/preview/index.bundle', (request, response) =>
      response.type('js').end(bundleCode),
    )
    .listen(0, '127.0.0.1');
  await once(server, 'listening');
  const context = await browser.newContext({deviceScaleFactor: 2});
  const page = await context.newPage();
  const target = {page, session: await context.newCDPSession(page)};
  const app = new AppPage(page);

  try {
    await emulateDevice(target, '390x844');
    await page.goto(`http://127.0.0.1:${server.address().port}/app`);
    await app.getControl('Connect').waitFor();
    await prepareScene(app, nextcloud);
    for (const deviceName of Object.keys(DEVICES)) {
      await emulateDevice(target, deviceName);
      await captureBothThemes(app, `${deviceName}/${name}`);
    }
    await emulateDevice(target, '390x844');
    await page.waitForTimeout(TRANSITION_WAIT_MS);
    const accessibilityProblems = await findAccessibilityProblems(page);
    await page.evaluate(doubleTextSize);
    await captureBothThemes(app, `large_text/${name}`);
    return [...app.consoleErrors, ...accessibilityProblems];
  } catch (error) {
    await page.screenshot({path: `${OUTPUT_DIRECTORY}/failed/${name}.png`});
    return [...app.consoleErrors, error.message];
  } finally {
    await context.close();
    server.closeAllConnections();
    server.close();
  }
}
