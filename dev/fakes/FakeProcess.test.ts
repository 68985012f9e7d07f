import { createFakePlatform } from './createFakePlatform';
import { VirtualClock } from './VirtualClock';

test('keeps the writes before a kill and discards the rest', () => {
  const platform = createFakePlatform();
  const storage = platform.storage.openStorage('queue');
  platform.process.killAtWrite(2);
  ['a', 'b', 'c'].forEach(key => storage.set(key, '1'));
  expect(
    platform.restartProcess().storage.openStorage('queue').getAllKeys(),
  ).toEqual(['a']);
});

test('never fires the timers of a killed process', async () => {
  const clock = new VirtualClock();
  const platform = createFakePlatform({ clock });
  const callback = jest.fn();
  platform.clock.setTimeout(callback, 10);
  platform.restartProcess();
  await clock.advanceBy(100);
  expect(callback).not.toHaveBeenCalled();
});
