import { VirtualClock } from './VirtualClock';

test('runs virtual timers in due order, with promise callbacks between them', async () => {
  const clock = new VirtualClock(0);
  const times = [];
  clock.setTimeout(() => times.push(clock.now()), 30);
  clock.setTimeout(async () => {
    await Promise.resolve();
    clock.setTimeout(() => times.push(clock.now()), 5);
  }, 10);
  await clock.advanceBy(100);
  expect(times).toEqual([15, 30]);
});
