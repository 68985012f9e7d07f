import {
  buildGreyImage,
  toSharp,
} from '../../../../__tests__/support/testImages';
import { applyMasks } from './applyMasks';

const buildPattern = () =>
  buildGreyImage(300, 200, (x, y) => (x * x + 7 * y) % 256);

function readBox(image, { x: left, y: top, width, height }) {
  return toSharp(image).extract({ left, top, width, height }).raw().toBuffer();
}

test.each([
  { x: 20, y: 30, width: 13, height: 17 },
  { x: 0, y: 0, width: 300, height: 200 },
])('keeps at most 9 colours of the mask %j', async mask => {
  const levels = await readBox(applyMasks(buildPattern(), [mask]), mask);
  expect(new Set(levels).size).toBeLessThanOrEqual(9);
});

test('changes no pixel beside the mask', async () => {
  const masked = applyMasks(buildPattern(), [
    { x: 0, y: 0, width: 100, height: 200 },
  ]);
  const remainder = { x: 100, y: 0, width: 200, height: 200 };
  const expectedPixels = await readBox(buildPattern(), remainder);
  expect(expectedPixels.equals(await readBox(masked, remainder))).toBe(true);
});
