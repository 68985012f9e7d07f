import type { DamageModelSettings } from './damageModelSettings';
import { decodeDetections } from './decodeDetections';

const INPUT_SIZE = { width: 100, height: 100 };
const SETTINGS: DamageModelSettings = {
  formatVersion: 1,
  categories: [
    { name: 'pothole', minConfidence: 0.2 },
    { name: 'patch', minConfidence: 0.4 },
    { name: 'faded_marking', minConfidence: 0.2 },
  ],
  markingClassNames: ['faded_lane_line', 'faded_stop_line', 'faded_symbol'],
  possibleClassNames: ['patch'],
};

function buildAnchor({
  pothole = 0,
  patch = 0,
  marking = 0,
  subtypeScores = [1, 0, 0],
  edges = [10, 10, 20, 20],
}) {
  return { categoryScores: [pothole, patch, marking], subtypeScores, edges };
}

function buildTensor(rows: number[][]) {
  return {
    data: Float32Array.from(rows.flat()),
    dims: [rows.length, rows[0].length],
  };
}

type AnchorOverrides = Parameters<typeof buildAnchor>[0];

function buildPass(...overrides: AnchorOverrides[]) {
  const anchors = overrides.map(buildAnchor);
  const outputs = {
    category_scores: buildTensor(anchors.map(anchor => anchor.categoryScores)),
    subtype_scores: buildTensor(anchors.map(anchor => anchor.subtypeScores)),
    boxes: buildTensor(anchors.map(anchor => anchor.edges)),
  };
  return { inputSize: INPUT_SIZE, isMirrored: false, outputs };
}

function decodeAnchors(...overrides: AnchorOverrides[]) {
  return decodeDetections([buildPass(...overrides)], INPUT_SIZE, SETTINGS);
}

test("applies each category's own confidence threshold", () => {
  const detections = decodeAnchors({ pothole: 0.3, patch: 0.3 });

  expect(detections).toMatchObject([{ className: 'pothole' }]);
});

test('reports overlapping boxes of one category once, with the highest confidence', () => {
  const detections = decodeAnchors(
    { pothole: 0.25 },
    { pothole: 0.5, edges: [11, 10, 21, 20] },
  );

  expect(detections).toMatchObject([{ confidence: 0.5 }]);
});

test('keeps overlapping boxes of different categories', () => {
  const detections = decodeAnchors({ pothole: 0.5 }, { patch: 0.5 });

  expect(detections).toMatchObject([
    { className: 'pothole' },
    { className: 'patch' },
  ]);
});

test.each([
  [[0, 0, 20, 20], 'pothole'],
  [[0, 0, 21, 20], 'surface_breakup'],
])(
  'classifies a pothole box %j of a 100 px frame as %s',
  (edges, className) => {
    expect(decodeAnchors({ pothole: 0.5, edges })).toMatchObject([
      { className },
    ]);
  },
);

test('classifies a faded marking by its most likely subtype', () => {
  const detections = decodeAnchors({
    marking: 0.5,
    subtypeScores: [0.3, 0.6, 0.1],
  });

  expect(detections).toMatchObject([{ className: 'faded_stop_line' }]);
});

test('reports a marking once when its anchors disagree on the subtype', () => {
  const detections = decodeAnchors(
    { marking: 0.3, subtypeScores: [1, 0, 0] },
    { marking: 0.5, subtypeScores: [0, 0, 1] },
  );

  expect(detections).toMatchObject([{ className: 'faded_symbol' }]);
});

test('flags only the classes of low precision as possible', () => {
  const detections = decodeAnchors({ pothole: 0.5, patch: 0.5 });

  expect(detections).toMatchObject([
    { className: 'pothole', isPossible: false },
    { className: 'patch', isPossible: true },
  ]);
});

test('clips a box to the frame', () => {
  const [detection] = decodeAnchors({ pothole: 0.5, edges: [-5, 90, 10, 120] });

  expect(detection.box).toEqual({ x: 0, y: 90, width: 10, height: 10 });
});

test('drops a box that lies outside the frame', () => {
  expect(decodeAnchors({ pothole: 0.5, edges: [101, 0, 110, 10] })).toEqual([]);
});

test("scales a box from the model's input to the frame", () => {
  const [detection] = decodeDetections(
    [buildPass({ pothole: 0.5, edges: [10, 10, 20, 20] })],
    { width: 400, height: 200 },
    SETTINGS,
  );

  expect(detection.box).toEqual({ x: 40, y: 20, width: 40, height: 20 });
});

test('flips the box of a mirrored pass back', () => {
  const pass = buildPass({ pothole: 0.5, edges: [10, 10, 20, 20] });

  const [detection] = decodeDetections(
    [{ ...pass, isMirrored: true }],
    INPUT_SIZE,
    SETTINGS,
  );

  expect(detection.box).toEqual({ x: 80, y: 10, width: 10, height: 10 });
});
