import {
  emitNativeEvent,
  setPlatform,
  turboModules,
} from '../../../__tests__/nativeModules';
import { VirtualClock } from '../../../dev/fakes/VirtualClock';
import { createNativeLocation } from './nativeLocation';

const geolocation = turboModules.RNCGeolocation;
let stopWatching;
afterEach(() => stopWatching());

function startWatching(os) {
  setPlatform(os);
  const clock = new VirtualClock();
  const location = createNativeLocation(clock);
  const fixes = [];
  stopWatching = location.watchPosition(fix => fixes.push(fix));
  return { clock, location, fixes };
}

function emitPosition(timestamp) {
  emitNativeEvent('geolocationDidChange', {
    timestamp,
    coords: {
      latitude: 47.1,
      longitude: 9.5,
      accuracy: 4,
      speed: -1,
      heading: -1,
    },
  });
}

test('watches at full accuracy without the default distance filter', () => {
  startWatching('android');
  expect(geolocation.startObserving.mock.lastCall[0]).toMatchObject({
    enableHighAccuracy: true,
    distanceFilter: 0,
  });
});

test('passes an iOS fix on with its unknown values and a whole timestamp', () => {
  const { fixes } = startWatching('ios');
  emitPosition(1000.4);
  expect(fixes).toEqual([
    {
      lat: 47.1,
      lng: 9.5,
      accuracyM: 4,
      speedMps: -1,
      headingDeg: -1,
      timestampMs: 1000,
    },
  ]);
});

test('converts satellite time to the phone clock without adding delivery delay', async () => {
  const { clock, fixes } = startWatching('android');
  const startMs = clock.now();
  emitPosition(startMs - 90_000);
  await clock.advanceBy(1400);
  emitPosition(startMs - 89_000);
  expect(fixes.map(fix => fix.timestampMs)).toEqual([startMs, startMs + 1000]);
});

test('keeps one native watch while any listener remains', () => {
  const { location } = startWatching('ios');
  const unsubscribe = location.watchPosition(() => {});
  unsubscribe();
  expect(geolocation.startObserving).toHaveBeenCalledTimes(1);
  expect(geolocation.stopObserving).not.toHaveBeenCalled();
});

test('restarts an Android watch that found no provider', async () => {
  const { clock } = startWatching('android');
  emitNativeEvent('geolocationError', { code: 2 });
  await clock.advanceBy(3000);
  expect(geolocation.startObserving).toHaveBeenCalledTimes(2);
});

test('stays stopped when the last listener leaves before a restart', async () => {
  const { clock } = startWatching('android');
  emitNativeEvent('geolocationError', { code: 2 });
  stopWatching();
  await clock.advanceBy(3000);
  expect(geolocation.stopObserving).toHaveBeenCalledTimes(1);
  expect(geolocation.startObserving).toHaveBeenCalledTimes(1);
});
