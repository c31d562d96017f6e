import minBy from 'lodash/minBy';

function flushPromises() {
  return new Promise(resolve => setImmediate(resolve));
}

/** A clock that moves only when a test advances it. */
export class FakeClock {
  #elapsedMs = 0;
  #nextTimerId = 1;
  #startMs;
  #timers = new Map();

  constructor(startMs = Date.now()) {
    this.#startMs = startMs;
  }

  getTime() {
    return this.#startMs + this.#elapsedMs;
  }

  getMonotonicTime() {
    return this.#elapsedMs;
  }

  /** Sets the wall clock, as the user can in the phone's settings. */
  setTime(timeMs) {
    this.#startMs = timeMs - this.#elapsedMs;
  }

  setTimeout(callback, delayMs) {
    const timerId = this.#nextTimerId++;
    this.#timers.set(timerId, {
      timerId,
      callback,
      dueMs: this.#elapsedMs + delayMs,
    });
    return timerId;
  }

  clearTimeout(timerId) {
    this.#timers.delete(timerId);
  }

  /** Runs, in order, every timer that is due within `durationMs`. */
  async advance(durationMs) {
    const endMs = this.#elapsedMs + durationMs;
    let timer = this.#getNextTimer();
    while (timer?.dueMs <= endMs) {
      this.#timers.delete(timer.timerId);
      this.#elapsedMs = timer.dueMs;
      timer.callback();
      await flushPromises();
      timer = this.#getNextTimer();
    }
    this.#elapsedMs = endMs;
  }

  #getNextTimer() {
    return minBy([...this.#timers.values()], 'dueMs');
  }
}
