import {pollLogin} from '../../api/login_flow';

const POLL_INTERVAL_MS = 2000;
const APPROVAL_TIMEOUT_MS = 20 * 60 * 1000;

export class LoginError extends Error {
  constructor(code, message) {
    super(message);
    this.name = 'LoginError';
    this.code = code;
  }
}

/** Polls the login flow until approval, the timeout or `request.signal` ends it. */
export class LoginPoller {
  #clock;
  #endDelay = null;
  #request;

  constructor({request, clock}) {
    this.#clock = clock;
    this.#request = request;
    request.signal.addEventListener('abort', () => this.skipDelay());
  }

  async waitForCredentials() {
    const deadlineMs = this.#clock.getTime() + APPROVAL_TIMEOUT_MS;
    // Each delay ends in a poll, so an approval counts even when Android has
    // paused the timer past the deadline while the browser was in front.
    while (this.#clock.getTime() < deadlineMs) {
      await this.#waitForNextPoll();
      const credentials = await pollLogin(this.#request);
      if (credentials !== null) {
        return credentials;
      }
    }
    throw new LoginError(
      'approvalTimeout',
      `The login was not approved within ${APPROVAL_TIMEOUT_MS} ms.`,
    );
  }

  skipDelay() {
    this.#endDelay?.();
  }

  async #waitForNextPoll() {
    let timerId;
    await new Promise(resolve => {
      this.#endDelay = resolve;
      timerId = this.#clock.setTimeout(resolve, POLL_INTERVAL_MS);
    });
    this.#clock.clearTimeout(timerId);
  }
}
