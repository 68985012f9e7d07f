import sharp from 'sharp';
import { FRAME_HEIGHT, FRAME_WIDTH } from './projection';
import { renderFrame } from './renderFrame';
import { listVisibleDamage } from './roadDamage';

const PATCH_VIEW_M = 64;

async function measureBrightness(jpeg, { x, y, width, height }) {
  const pixels = await sharp(jpeg)
    .extract({
      left: Math.round(x * FRAME_WIDTH),
      top: Math.round(y * FRAME_HEIGHT),
      width: Math.round(width * FRAME_WIDTH),
      height: Math.round(height * FRAME_HEIGHT),
    })
    .greyscale()
    .raw()
    .toBuffer();
  return pixels.reduce((sum, value) => sum + value, 0) / pixels.length;
}

test('draws a dark patch inside the box that is listed for it', async () => {
  const { box } = listVisibleDamage(PATCH_VIEW_M).find(
    ({ className }) => className === 'patch',
  );

  const jpeg = await renderFrame(PATCH_VIEW_M);

  const asphaltBrightness = await measureBrightness(jpeg, {
    ...box,
    x: box.x - box.width,
  });
  expect(await measureBrightness(jpeg, box)).toBeLessThan(
    asphaltBrightness * 0.9,
  );
});
