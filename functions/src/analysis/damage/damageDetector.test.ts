import { join } from 'node:path';
import { DAMAGE_CLASS_NAMES } from '@kerbline/contract';
import { buildGreyImage } from '../../../../__tests__/support/testImages';
import { MODEL_DIRECTORY } from '../../../../dev/analysis/modelDirectory';
import { computeIou } from '../image/boxes';
import {
  computeInputSize,
  loadDamageDetector,
  type DamageDetector,
} from './damageDetector';
import { readDamageModelSettings } from './damageModelSettings';

/** Asphalt under a sky, with a studded, dark-rimmed cover that fills `box`. */
function drawManholeCover(width, height, box) {
  return buildGreyImage(width, height, (x, y) => {
    const u = (2 * (x - box.x)) / box.width - 1;
    const v = (2 * (y - box.y)) / box.height - 1;
    const radius = Math.hypot(u, v);
    if (radius < 0.88) {
      return Math.sin(20 * u) * Math.sin(14 * v) > 0 ? 105 : 70;
    }
    if (radius < 1) {
      return 55;
    }
    return y < 0.4 * height ? 220 : 130;
  });
}

let detector: DamageDetector;

beforeAll(async () => {
  detector = await loadDamageDetector(MODEL_DIRECTORY);
});

test.each([
  [1280, 720, { x: 300, y: 540, width: 220, height: 80 }],
  [720, 1280, { x: 400, y: 1000, width: 220, height: 80 }],
])('locates a manhole cover in a %i x %i frame', async (width, height, box) => {
  const detections = await detector.detectDamage(
    drawManholeCover(width, height, box),
  );

  expect(detections).toMatchObject([{ className: 'manhole_cover' }]);
  expect(computeIou(detections[0].box, box)).toBeGreaterThan(0.5);
});

test('finds no damage on a uniform surface', async () => {
  const detections = await detector.detectDamage(
    buildGreyImage(640, 360, () => 120),
  );

  expect(detections).toEqual([]);
});

test('ships a model that covers all 15 classes', async () => {
  const { categories, markingClassNames } = await readDamageModelSettings(
    join(MODEL_DIRECTORY, 'damage-detector.json'),
  );

  expect([
    ...categories.map(({ name }) => name),
    ...markingClassNames,
    'surface_breakup',
  ]).toEqual(expect.arrayContaining([...DAMAGE_CLASS_NAMES]));
});

test.each([
  [
    { width: 1920, height: 1080 },
    { width: 512, height: 288 },
  ],
  [
    { width: 1080, height: 1920 },
    { width: 288, height: 512 },
  ],
])('keeps the aspect ratio of %j in the input', (imageSize, expectedSize) => {
  expect(computeInputSize(imageSize, 384 * 384)).toEqual(expectedSize);
});
