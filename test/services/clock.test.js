import {clock} from '../../src/services/clock';

beforeEach(() => {
  jest.useFakeTimers();
});
afterEach(() => {
  jest.useRealTimers();
});

test('reports the wall-clock time', () => {
  jest.setSystemTime(5000);

  expect(clock.getTime()).toBe(5000);
});

test('keeps monotonic time when the wall clock is set backwards', () => {
  const startMs = clock.getMonotonicTime();

  jest.advanceTimersByTime(100);
  jest.setSystemTime(0);

  expect(clock.getMonotonicTime() - startMs).toBe(100);
});

test('runs a callback after its delay', () => {
  const callback = jest.fn();
  clock.setTimeout(callback, 100);

  jest.advanceTimersByTime(100);

  expect(callback).toHaveBeenCalledTimes(1);
});

test('does not run a cleared callback', () => {
  const callback = jest.fn();

  clock.clearTimeout(clock.setTimeout(callback, 100));
  jest.advanceTimersByTime(100);

  expect(callback).not.toHaveBeenCalled();
});
