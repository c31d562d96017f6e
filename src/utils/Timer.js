/** One pending timeout on the injected clock. */
export class Timer {
  #clock;
  #timerId = null;

  constructor(clock) {
    this.#clock = clock;
  }

  /** Replaces the pending timeout, if there is one. */
  start(callback, delayMs) {
    this.cancel();
    this.#timerId = this.#clock.setTimeout(callback, delayMs);
  }

  cancel() {
    this.#clock.clearTimeout(this.#timerId);
  }
}
