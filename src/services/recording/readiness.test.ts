import { createFakePlatform } from '../../../dev/fakes/createFakePlatform';
import { VirtualClock } from '../../../dev/fakes/VirtualClock';
import { createReadiness } from './readiness';

const POLL_INTERVAL_MS = 5000;

function createFixture() {
  const clock = new VirtualClock();
  const platform = createFakePlatform({ clock });
  const readiness = createReadiness(platform);
  readiness.startPolling();
  return { clock, platform, readiness };
}

test('restarts a GPS watch that began while location was off', async () => {
  const {
    clock,
    platform: { location },
  } = createFixture();
  const onFix = jest.fn();
  location.isEnabled = false;
  location.watchPosition(onFix);
  await clock.advanceBy(POLL_INTERVAL_MS);

  location.isEnabled = true;
  await clock.advanceBy(POLL_INTERVAL_MS);
  location.emitFix({ lat: 47.16, lng: 9.5 });

  expect(onFix).toHaveBeenCalled();
});

test('keeps the last free space when its query fails', async () => {
  const { clock, platform, readiness } = createFixture();
  jest
    .spyOn(platform.files, 'getFreeBytes')
    .mockRejectedValue(new Error('EIO'));

  await clock.advanceBy(POLL_INTERVAL_MS);

  expect(readiness.store.getState().freeBytes).toBe(platform.disk.freeBytes);
});
