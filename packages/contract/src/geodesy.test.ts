import {
  computeBearingDeg,
  computeBounds,
  computeDistanceM,
  computeDistanceToSegmentM,
  offsetPosition,
} from './geodesy';

const origin = { lat: 47.16, lng: 9.51 };

test('measures the great-circle distance from Paris to London', () => {
  const distanceM = computeDistanceM(
    { lat: 48.8566, lng: 2.3522 },
    { lat: 51.5074, lng: -0.1278 },
  );
  expect(distanceM / 1000).toBeCloseTo(343.6, 0);
});

test('offsets a position by the given distance', () => {
  expect(computeDistanceM(origin, offsetPosition(origin, 60, 400))).toBeCloseTo(
    400,
    1,
  );
});

test.each([0, 90, 225, 359])(
  'recovers the bearing %d of an offset',
  bearingDeg => {
    expect(
      computeBearingDeg(origin, offsetPosition(origin, bearingDeg, 100)),
    ).toBeCloseTo(bearingDeg, 3);
  },
);

test('measures the perpendicular distance beside a segment', () => {
  const position = offsetPosition(offsetPosition(origin, 0, 50), 90, 12);
  expect(
    computeDistanceToSegmentM(position, origin, offsetPosition(origin, 0, 100)),
  ).toBeCloseTo(12, 2);
});

test('measures the distance to the endpoint beyond a segment', () => {
  const position = offsetPosition(origin, 0, 130);
  expect(
    computeDistanceToSegmentM(position, origin, offsetPosition(origin, 0, 100)),
  ).toBeCloseTo(30, 2);
});

test('computes the bounds of several positions', () => {
  expect(
    computeBounds([
      { lat: 1, lng: 4 },
      { lat: 3, lng: -2 },
    ]),
  ).toEqual({ south: 1, west: -2, north: 3, east: 4 });
});
