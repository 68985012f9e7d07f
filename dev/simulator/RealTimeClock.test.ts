import { RealTimeClock } from './RealTimeClock';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function passRealTime(clock, durationMs) {
  jest.advanceTimersByTime(durationMs);
  await clock.advanceBy(0);
}

test('fires timers at their due times after the host stalls', async () => {
  const clock = new RealTimeClock(0);
  const firedAtMs = [];
  clock.setTimeout(() => firedAtMs.push(clock.now()), 1000);
  clock.setTimeout(() => firedAtMs.push(clock.now()), 2000);

  await passRealTime(clock, 9000);

  expect(firedAtMs).toEqual([1000, 2000]);
});

test('ignores real time while paused', async () => {
  const clock = new RealTimeClock(0);
  clock.isPaused = true;

  await passRealTime(clock, 9000);

  expect(clock.now()).toBe(0);
});

test('adds up concurrent skips', async () => {
  const clock = new RealTimeClock(0);

  await Promise.all([clock.advanceBy(1000), clock.advanceBy(500)]);

  expect(clock.now()).toBe(1500);
});
