import sharp from 'sharp';
import { drawStreet } from '../../../../__tests__/support/testImages';
import { decodeImage } from './decodeImage';
import { UnreadableImageError } from './unreadableImageError';

const createGrey = (width = 64, height = 48) =>
  sharp({ create: { width, height, channels: 3, background: '#808080' } });

test.each([
  ['a greyscale JPEG', createGrey().toColourspace('b-w').jpeg()],
  ['a CMYK JPEG', createGrey().toColourspace('cmyk').jpeg()],
  ['a progressive JPEG', createGrey().jpeg({ progressive: true })],
  ['a PNG with alpha', createGrey().ensureAlpha().png()],
  ['a 16-bit PNG', createGrey().toColourspace('rgb16').png()],
])('decodes %s to 8-bit RGB', async (_, source) => {
  const { image } = await decodeImage(await source.toBuffer());
  expect(image.pixels).toHaveLength(64 * 48 * 3);
});

test('reduces a large photo to 1920 pixels', async () => {
  const { image } = await decodeImage(
    await createGrey(2560, 1920).jpeg().toBuffer(),
  );
  expect([image.width, image.height]).toEqual([1920, 1440]);
});

test.each([
  [createGrey(8, 8).jpeg(), 'has a side under 32 pixels'],
  [createGrey(900, 40).jpeg(), 'has an aspect ratio over 4'],
  [createGrey().tiff(), 'format tiff is not one of'],
])('names the limit that an image breaks (%#)', async (source, message) => {
  await expect(decodeImage(await source.toBuffer())).rejects.toThrow(message);
});

test('refuses a header that declares 100 megapixels', async () => {
  const file = await createGrey().jpeg().toBuffer();
  const frameHeaderOffset = file.indexOf('ffc0', 0, 'hex');
  file.writeUInt16BE(10_000, frameHeaderOffset + 5);
  file.writeUInt16BE(10_000, frameHeaderOffset + 7);
  await expect(decodeImage(file)).rejects.toThrow('size 10000x10000 exceeds');
});

test('refuses a truncated JPEG', async () => {
  const file = await drawStreet().jpeg().toBuffer();
  await expect(decodeImage(file.subarray(0, file.length / 2))).rejects.toThrow(
    UnreadableImageError,
  );
});

test.each(['', 'not an image'])(
  'refuses a file with the text "%s"',
  async text => {
    await expect(decodeImage(Buffer.from(text))).rejects.toThrow(
      UnreadableImageError,
    );
  },
);
