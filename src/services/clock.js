export const clock = {
  getTime: () => Date.now(),
  getMonotonicTime: () => global.performance.now(),
  setTimeout: (callback, delayMs) => setTimeout(callback, delayMs),
  clearTimeout: timerId => clearTimeout(timerId),
};
