import { offsetPosition } from '@kerbline/contract';
import {
  buildSampleResults,
  buildSerpentineRoute,
} from '../../../dev/fakes/sampleResults';
import { computeViewport } from '../../platform/map/viewport';
import { decodeSegments } from './gradedLines';
import { findAdjacentImage, selectTappedImage } from './imageSelection';

const route = buildSerpentineRoute(100);
const { segments } = buildSampleResults({ route });
const lines = decodeSegments('inspection-1', segments);

function tapAt(position, zoom) {
  return selectTappedImage(
    lines,
    position,
    computeViewport({ center: position, zoom }, { width: 390, height: 700 }),
  );
}

test('a tap selects a segment while zoomed out', () => {
  expect(tapAt(route.getPose(29), 15)).toEqual({
    segmentIndex: 1,
    imageIndex: null,
  });
});

test('a tap selects the nearest capture while zoomed in', () => {
  expect(tapAt(route.getPose(29), 19)).toEqual({
    segmentIndex: 1,
    imageIndex: 2,
  });
});

test('a tap beside the track selects nothing', () => {
  expect(tapAt(offsetPosition(route.getPose(29), 0, 30), 19)).toBeNull();
});

test.each([
  ['forward within a segment', 1, 2, 1, { segmentIndex: 1, imageIndex: 3 }],
  [
    'forward into the next segment',
    1,
    4,
    1,
    { segmentIndex: 2, imageIndex: 0 },
  ],
  [
    'back into the previous segment',
    1,
    0,
    -1,
    { segmentIndex: 0, imageIndex: 4 },
  ],
  ['no further than the first image', 0, 0, -1, null],
  ['no further than the last image', 4, 4, 1, null],
] as const)(
  'steps %s',
  (_, segmentIndex, imageIndex, step, expectedSelection) => {
    expect(findAdjacentImage(lines, segmentIndex, imageIndex, step)).toEqual(
      expectedSelection,
    );
  },
);

test('steps past a segment without images', () => {
  const sparseLines = decodeSegments('inspection-1', [
    segments[0],
    { ...segments[1], seqs: [] },
    segments[2],
  ]);

  expect(findAdjacentImage(sparseLines, 0, 4, 1)).toEqual({
    segmentIndex: 2,
    imageIndex: 0,
  });
});
