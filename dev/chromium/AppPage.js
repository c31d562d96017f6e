const LONG_PRESS_MS = 600;

// Chromium logs every 4xx and 5xx response. The protocol has some by design,
// such as 404 while a login waits for approval.
const HTTP_STATUS_LOG_PREFIX = 'Failed to load resource';

/** Drives the preview's /app page as a user would. */
export class AppPage {
  consoleErrors = [];

  constructor(page) {
    this.page = page;
    page.on('pageerror', error => this.consoleErrors.push(error.stack));
    page.on('console', message => {
      if (
        message.type() === 'error' &&
        !message.text().startsWith(HTTP_STATUS_LOG_PREFIX)
      ) {
        this.consoleErrors.push(message.text());
      }
    });
  }

  getControl(name, role = 'button') {
    return this.page.getByRole(role, {name, exact: true}).last();
  }

  /** Returns the card or drawer row whose label starts with `title`. */
  getRow(title) {
    return this.page
      .getByRole('button')
      .and(this.page.locator(`[aria-label^="${title},"]`))
      .first();
  }

  pressControl(name, role) {
    return this.getControl(name, role).click();
  }

  pressRow(title) {
    return this.getRow(title).click();
  }

  longPressRow(title) {
    return this.getRow(title).click({delay: LONG_PRESS_MS});
  }

  async swipeRow(title) {
    const {x, y, width, height} = await this.getRow(title).boundingBox();
    await this.page.mouse.move(x + 0.9 * width, y + height / 2);
    await this.page.mouse.down();
    await this.page.mouse.move(x + 0.3 * width, y + height / 2, {steps: 4});
    await this.page.mouse.up();
  }

  fillField(name, text) {
    return this.getControl(name, 'textbox').fill(text);
  }

  waitForText(text) {
    return this.page.getByText(text).filter({visible: true}).first().waitFor();
  }

  waitForSyncState(label) {
    return this.page
      .locator(`[aria-label="Sync now"][aria-valuetext="${label}"]`)
      .waitFor();
  }

  /** Calls `callback(previewControls)` inside the page. */
  async runControls(callback) {
    const controls = await this.page.evaluateHandle('window.previewControls');
    return controls.evaluate(callback);
  }

  async startLogin() {
    const [loginPage] = await Promise.all([
      this.page.waitForEvent('popup'),
      this.pressControl('Connect'),
    ]);
    return loginPage;
  }

  async grantAccess() {
    const loginPage = await this.startLogin();
    await loginPage.getByRole('button', {name: 'Grant access'}).click();
  }

  async signIn() {
    await this.grantAccess();
    await this.page.waitForFunction(
      'window.previewControls.rootStore.syncStore.lastSyncAt',
    );
  }
}
