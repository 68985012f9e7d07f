import sharp from 'sharp';
import {
  drawStreet,
  PERSON_HEAD_BOX,
  PLATE_BOX,
} from '../../../../__tests__/support/testImages';
import { MODEL_DIRECTORY } from '../../../../dev/analysis/modelDirectory';
import { computeArea, intersectBoxes, scaleBox } from './boxes';
import { loadImagePipeline } from './imagePipeline';

let pipeline;
let street;
let result;

beforeAll(async () => {
  pipeline = await loadImagePipeline(MODEL_DIRECTORY);
  street = await drawStreet()
    .withExif({ IFD0: { Artist: 'A driver' } })
    .jpeg()
    .toBuffer();
  result = await pipeline.analyzeImage(street);
});

function isCovered(box, masks) {
  return masks.some(
    mask => computeArea(intersectBoxes(mask, box)) >= 0.99 * computeArea(box),
  );
}

/** The mean difference between horizontal neighbours within `box`. */
async function measureDetail(jpeg, { x: left, y: top, width, height }) {
  const levels = await sharp(jpeg)
    .extract({ left, top, width, height })
    .greyscale()
    .raw()
    .toBuffer();
  return (
    levels.reduce(
      (sum, level, index) =>
        sum + (index % width && Math.abs(level - levels[index - 1])),
      0,
    ) / levels.length
  );
}

test("removes a plate's characters from the preview's pixels", async () => {
  expect(await measureDetail(street, PLATE_BOX)).toBeGreaterThan(10);
  expect(await measureDetail(result.preview, PLATE_BOX)).toBeLessThan(1);
});

test("masks a pedestrian's head", () => {
  expect(isCovered(PERSON_HEAD_BOX, result.masks)).toBe(true);
});

test('leaves the near road unmasked', () => {
  const road = { x: 300, y: 540, width: 680, height: 180 };
  expect(
    result.masks.filter(mask => computeArea(intersectBoxes(mask, road)) > 0),
  ).toEqual([]);
});

test('writes a preview without metadata', async () => {
  expect((await sharp(result.preview).metadata()).exif).toBeUndefined();
});

test('rates a daylight frame', () => {
  expect(result.findings).toMatchObject({
    quality: 'usable',
    aspectRatio: 16 / 9,
  });
});

test('reports the masks of a large, rotated photo in its upright pixels', async () => {
  const enlarged = await sharp(street).resize(2560).toBuffer();
  const photo = await sharp(enlarged)
    .rotate(270)
    .withMetadata({ orientation: 6 })
    .toBuffer();
  const { size, masks } = await pipeline.analyzeImage(photo);
  expect(size).toEqual({ width: 2560, height: 1440 });
  expect(isCovered(scaleBox(PLATE_BOX, 2, 2), masks)).toBe(true);
});

test('anonymizes a dark frame although it does not rate it', async () => {
  const { masks, findings } = await pipeline.analyzeImage(
    await sharp(street).linear(0.2).toBuffer(),
  );
  expect(isCovered(PLATE_BOX, masks)).toBe(true);
  expect(findings).toMatchObject({ quality: 'dark', detections: [] });
});
