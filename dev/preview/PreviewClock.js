/** Real time and timers, which the controls can move forward and speed up. */
export class PreviewClock {
  offsetMs = 0;
  speedFactor = 1;

  getTime() {
    return Date.now() + this.offsetMs;
  }

  getMonotonicTime() {
    return performance.now() + this.offsetMs;
  }

  setTimeout(callback, delayMs) {
    return window.setTimeout(callback, delayMs / this.speedFactor);
  }

  clearTimeout(timerId) {
    window.clearTimeout(timerId);
  }
}
