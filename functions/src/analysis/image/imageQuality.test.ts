import {
  buildGreyImage,
  drawStreet,
} from '../../../../__tests__/support/testImages';
import { createRandom } from '../../../../dev/world/random';
import { decodeImage } from './decodeImage';
import { assessQuality } from './imageQuality';

const VERTICAL_SHAKE = {
  width: 3,
  height: 15,
  kernel: Array(15).fill([0, 1, 0]).flat(),
};

async function assessStreet(degrade, masks = []) {
  const { image } = await decodeImage(
    await degrade(drawStreet().resize(640)).jpeg().toBuffer(),
  );
  return assessQuality(image, masks);
}

test.each([
  ['a clear frame', 'usable', street => street],
  ['a frame in shade', 'usable', street => street.linear(0.5)],
  ['a night frame', 'dark', street => street.linear(0.15)],
  ['a frame with a white road', 'overexposed', street => street.linear(3)],
  ['a defocused frame', 'blurred', street => street.blur(6)],
  ['a shaken frame', 'blurred', street => street.convolve(VERTICAL_SHAKE)],
])('judges %s %s', async (_, expectedQuality, degrade) => {
  expect(await assessStreet(degrade)).toBe(expectedQuality);
});

test('judges the sensor noise of a covered lens obstructed', async () => {
  const random = createRandom(1);
  const image = buildGreyImage(320, 180, () => random(80, 95));
  expect(await assessQuality(image, [])).toBe('obstructed');
});

test('judges a frame whose road is under a mask obstructed', async () => {
  const lorry = { x: 100, y: 50, width: 440, height: 300 };
  expect(await assessStreet(street => street, [lorry])).toBe('obstructed');
});
