import {
  estimateHorizon,
  selectPlateMasks,
  selectRoadUserMasks,
} from './maskRules';

const SCENE = { width: 1600, height: 1000, horizon: 0.45, isDim: false };

const buildBox = ([x, y, width, height]) => ({ x, y, width, height });
const buildCandidate = (kind, confidence, box) => ({
  kind,
  confidence,
  box: buildBox(box),
});

test.each([
  ['a faint person at the horizon', 'person', 0.1, [200, 440, 30, 80]],
  ['a clear person below the horizon', 'person', 0.5, [700, 700, 100, 250]],
  ['a clear car ahead', 'vehicle', 0.5, [500, 420, 600, 560]],
])('masks %s', (_, kind, confidence, box) => {
  expect(
    selectRoadUserMasks([buildCandidate(kind, confidence, box)], SCENE),
  ).toHaveLength(1);
});

test.each([
  [
    'a pothole that faintly resembles a person',
    'person',
    0.2,
    [700, 700, 60, 40],
  ],
  ['a lane that faintly resembles a car', 'vehicle', 0.3, [500, 420, 600, 400]],
  ['a road that fills the frame', 'vehicle', 0.6, [0, 100, 1600, 900]],
  ['the bonnet', 'vehicle', 0.6, [100, 850, 1200, 150]],
])('does not mask %s', (_, kind, confidence, box) => {
  expect(
    selectRoadUserMasks([buildCandidate(kind, confidence, box)], SCENE),
  ).toEqual([]);
});

test('masks a faint car ahead in dim light', () => {
  const car = buildCandidate('vehicle', 0.3, [500, 420, 600, 400]);
  expect(selectRoadUserMasks([car], { ...SCENE, isDim: true })).toHaveLength(1);
});

test('estimates the horizon from the roofs of distant cars', () => {
  const cars = [290, 300, 310].map(y =>
    buildCandidate('vehicle', 0.5, [0, y, 80, 60]),
  );
  expect(estimateHorizon(cars, SCENE)).toBe(0.3);
});

test('ignores reflections on the bonnet when estimating the horizon', () => {
  const reflection = buildCandidate('person', 0.3, [0, 900, 40, 80]);
  expect(estimateHorizon([reflection], SCENE)).toBe(0.45);
});

test('widens a fragment of text to the size of a distant plate', () => {
  const [mask] = selectPlateMasks([buildBox([800, 600, 12, 4])], SCENE);
  expect(mask.width).toBeGreaterThan(130);
});

test('does not mask lettering on the road', () => {
  expect(selectPlateMasks([buildBox([500, 700, 600, 150])], SCENE)).toEqual([]);
});
