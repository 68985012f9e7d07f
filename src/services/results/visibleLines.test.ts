import {
  encodePolyline,
  getGradeBand,
  offsetPosition,
} from '@kerbline/contract';
import {
  buildSampleResults,
  buildSerpentineRoute,
} from '../../../dev/fakes/sampleResults';
import { TOWN_CENTER } from '../../../dev/world/town';
import { computeViewport } from '../../platform/map/viewport';
import { decodeOverview, decodeSegments } from './gradedLines';
import { selectVisibleLines } from './visibleLines';

function buildViewport(zoom, center = TOWN_CENTER) {
  return computeViewport({ center, zoom }, { width: 390, height: 700 });
}

/** Lines that run east from the town's centre, each given as band, start and end in metres. */
function buildLines(stretches) {
  const overview = stretches.map(([band, ...offsetsM]) => ({
    band,
    polyline: encodePolyline(
      offsetsM.map(offsetM => offsetPosition(TOWN_CENTER, 90, offsetM)),
    ),
  }));
  return decodeOverview('inspection-1', overview);
}

function buildConnectedLines(grades) {
  return buildLines(
    grades.map((grade, index) => [
      getGradeBand(grade),
      20 * index,
      20 * (index + 1),
    ]),
  );
}

function selectBands(lines, maxCount, viewport = buildViewport(16)) {
  return selectVisibleLines(lines, viewport, maxCount).drawnLines.map(
    line => line.band,
  );
}

test('joins neighbouring segments of one band', () => {
  expect(selectBands(buildConnectedLines([1, 1, 5, 5, null]), 10)).toEqual([
    '1',
    '5',
    'notRated',
  ]);
});

test('averages the grades when the exact ones exceed the limit', () => {
  expect(selectBands(buildConnectedLines([1, 3, 5, 3]), 2)).toEqual(['2', '4']);
});

test('does not average a mostly unrated stretch into a grade', () => {
  expect(selectBands(buildConnectedLines([null, 1, null, null]), 1)).toEqual([
    'notRated',
  ]);
});

test('draws no line across a gap in the track', () => {
  expect(
    selectBands(
      buildLines([
        ['1', 0, 20],
        ['1', 60, 80],
      ]),
      10,
    ),
  ).toEqual(['1', '1']);
});

test('omits lines far outside the viewport', () => {
  expect(
    selectBands(
      buildLines([
        ['1', 0, 20],
        ['5', 5000, 5020],
      ]),
      10,
    ),
  ).toEqual(['1']);
});

test('keeps the longest of too many separate stretches, and says so', () => {
  const lines = buildLines([
    ['1', 0, 40],
    ['2', 50, 60],
    ['3', 70, 150],
  ]);

  expect(selectVisibleLines(lines, buildViewport(16), 2)).toMatchObject({
    drawnLines: [{ band: '1' }, { band: '3' }],
    isPartial: true,
  });
});

test('draws all of a 120 km track without a break within the limit', () => {
  const lines = decodeSegments(
    'inspection-1',
    buildSampleResults({ route: buildSerpentineRoute(120_000) }).segments,
  );

  const { drawnLines } = selectVisibleLines(lines, buildViewport(10), 180);

  const starts = drawnLines.map(line => line.positions[0]);
  const ends = drawnLines.map(line => line.positions.at(-1));
  expect(drawnLines.length).toBeLessThanOrEqual(180);
  expect([...starts, lines.at(-1).positions.at(-1)]).toEqual([
    lines[0].positions[0],
    ...ends,
  ]);
});
