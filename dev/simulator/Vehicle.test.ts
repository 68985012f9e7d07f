import { computeDistanceM } from '@kerbline/contract';
import { FakeLocationProvider } from '../fakes/FakeLocationProvider';
import { VirtualClock } from '../fakes/VirtualClock';
import { Vehicle } from './Vehicle';

const TRACE = [0, 1000, 4000].map((timestampMs, index) => ({
  timestampMs,
  lat: 50 + index / 10_000,
  lng: 8,
  accuracyM: 7,
  speedMps: 11,
  headingDeg: 0,
}));

function createVehicle(trace = null) {
  const clock = new VirtualClock(0);
  const location = new FakeLocationProvider(clock);
  const fixes = [];
  location.watchPosition(fix => fixes.push(fix));
  return { clock, fixes, vehicle: new Vehicle(clock, location, trace) };
}

test('moves by its speed between two fixes', async () => {
  const { clock, fixes, vehicle } = createVehicle();
  vehicle.speedKmh = 36;

  await clock.advanceBy(2000);

  expect(computeDistanceM(fixes[0], fixes[1])).toBeCloseTo(10, 1);
});

test('emits no fix while accuracyM is null', async () => {
  const { clock, fixes, vehicle } = createVehicle();
  vehicle.accuracyM = null;

  await clock.advanceBy(5000);

  expect(fixes).toEqual([]);
});

test('stays at the first fix of a trace while parked', async () => {
  const { clock, fixes } = createVehicle(TRACE);

  await clock.advanceBy(5000);

  expect(fixes.at(-1)).toMatchObject({ lat: TRACE[0].lat, speedMps: 0 });
});

test('replays a trace at its recorded intervals', async () => {
  const { clock, fixes, vehicle } = createVehicle(TRACE);
  vehicle.speedKmh = 90;

  await clock.advanceBy(5000);

  expect(fixes.slice(1)).toEqual([
    { ...TRACE[1], timestampMs: 2000 },
    { ...TRACE[2], timestampMs: 5000 },
  ]);
});

test('stops at the end of a trace', async () => {
  const { clock, fixes, vehicle } = createVehicle(TRACE);
  vehicle.speedKmh = 30;

  await clock.advanceBy(10_000);

  expect(fixes.at(-1)).toMatchObject({ lat: TRACE[2].lat, speedMps: 0 });
});
