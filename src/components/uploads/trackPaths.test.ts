import { buildTrackPaths } from './trackPaths';

const FRAME = {
  bounds: { south: -0.01, west: 0, north: 0, east: 0.01 },
  size: 100,
  padding: 0,
};

function buildLine(...pairs) {
  return {
    color: 'green',
    width: 2,
    positions: pairs.map(([lat, lng]) => ({ lat, lng })),
  };
}

test('draws north up and leaves a gap between two lines of one colour', () => {
  const lines = [
    buildLine([0, 0], [-0.01, 0]),
    buildLine([0, 0.005], [0, 0.01]),
  ];

  expect(buildTrackPaths(lines, FRAME)).toMatchObject([
    { data: 'M0.0 0.0L0.0 100.0M50.0 0.0L100.0 0.0' },
  ]);
});

test('leaves out what is outside the square', () => {
  expect(buildTrackPaths([buildLine([1, 1], [2, 2])], FRAME)[0].data).toBe('');
});
