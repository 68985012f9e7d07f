import { encodePolyline, offsetPosition } from '@kerbline/contract';
import { removeCoveredLines } from './networkInspections';

const CENTER = { lat: 47.16, lng: 9.5 };

function buildInspection(
  id,
  { center = CENTER, bearingDeg = 90, lengthM = 400 } = {},
) {
  const positions = [-lengthM / 2, lengthM / 2].map(offsetM =>
    offsetPosition(center, bearingDeg, offsetM),
  );
  return { id, overview: [{ band: '2', polyline: encodePolyline(positions) }] };
}

async function listVisibleIds(olderTrack) {
  const inspections = await removeCoveredLines([
    buildInspection('newer'),
    buildInspection('older', olderTrack),
  ]);
  return inspections.map(({ id }) => id);
}

test.each([
  ['with a GPS offset of 6 m', { center: offsetPosition(CENTER, 0, 6) }],
  ['in the opposite direction', { bearingDeg: 269 }],
])('removes an older drive of the same road %s', async (_, olderTrack) => {
  expect(await listVisibleIds(olderTrack)).toEqual(['newer']);
});

test.each([
  ['a parallel road 25 m away', { center: offsetPosition(CENTER, 0, 25) }],
  ['a short piece of a crossing road', { bearingDeg: 0, lengthM: 12 }],
  ['a road that the newer drive covers in part', { lengthM: 600 }],
])('keeps %s', async (_, olderTrack) => {
  expect(await listVisibleIds(olderTrack)).toEqual(['newer', 'older']);
});
