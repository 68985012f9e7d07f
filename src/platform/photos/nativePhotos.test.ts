import {
  imageFactory,
  setPlatform,
  temporaryDirectory,
  turboModules,
  writeTemporaryFile,
} from '../../../__tests__/nativeModules';
import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import sharp from 'sharp';
import { toFileUri } from '../files/fileUri';
import { nativePhotos } from './nativePhotos';

const { launchImageLibrary } = turboModules.ImagePicker;

/** Android's bitmap: pixels without an orientation. */
async function decodeBitmap(source) {
  const { data, info } = await source
    .png()
    .toBuffer({ resolveWithObject: true });
  return {
    width: info.width,
    height: info.height,
    resizeAsync: (width, height) =>
      decodeBitmap(sharp(data).resize(width, height, { fit: 'fill' })),
    rotateAsync: degrees => decodeBitmap(sharp(data).rotate(degrees)),
    mirrorHorizontallyAsync: () => decodeBitmap(sharp(data).flop()),
    saveToTemporaryFileAsync: async (format, quality) =>
      writeTemporaryFile(
        randomUUID(),
        await sharp(data).toFormat(format, { quality }).toBuffer(),
      ),
    dispose() {},
  };
}

/** 16x32 and black, with a white 8x8 corner. */
function createMarkedImage() {
  return sharp({
    create: { width: 8, height: 8, channels: 3, background: 'white' },
  }).extend({ right: 8, bottom: 24, background: 'black' });
}

function readMask(image) {
  return image.greyscale().threshold().raw().toBuffer();
}

function answerPicker(response) {
  launchImageLibrary.mockImplementationOnce((_options, callback) =>
    callback(response),
  );
}

beforeEach(() => {
  setPlatform('android');
  imageFactory.loadFromFileAsync.mockImplementation(path =>
    decodeBitmap(sharp(path)),
  );
});

test.each([1, 2, 3, 4, 5, 6, 7, 8])(
  'applies EXIF orientation %d to the pixels on Android',
  async orientation => {
    const source = await createMarkedImage()
      .withMetadata({ orientation })
      .jpeg()
      .toBuffer();
    const path = await nativePhotos.stripMetadata(
      writeTemporaryFile(`${orientation}.jpg`, source),
    );
    expect(await readMask(sharp(path))).toEqual(
      await readMask(sharp(source).autoOrient()),
    );
  },
);

test('reads the orientation of a photo that is larger than the header', async () => {
  const source = await sharp({
    create: {
      width: 2400,
      height: 1200,
      channels: 3,
      background: 'grey',
      noise: { type: 'gaussian', mean: 128, sigma: 30 },
    },
  })
    .withMetadata({ orientation: 6 })
    .jpeg()
    .toBuffer();
  const path = await nativePhotos.stripMetadata(
    writeTemporaryFile('large.jpg', source),
  );
  expect(await sharp(path).metadata()).toMatchObject({
    width: 960,
    height: 1920,
  });
});

test('removes the source of a photo without EXIF data', async () => {
  const sourcePath = writeTemporaryFile(
    'plain.jpg',
    await createMarkedImage().jpeg().toBuffer(),
  );
  await nativePhotos.stripMetadata(sourcePath);
  expect(existsSync(sourcePath)).toBe(false);
});

test('converts a picked PNG to JPEG', async () => {
  await createMarkedImage().toFile(`${temporaryDirectory}/picked.png`);
  answerPicker({
    assets: [{ uri: toFileUri(`${temporaryDirectory}/picked.png`) }],
  });
  const [path] = await nativePhotos.pickFromLibrary(5);
  expect((await sharp(path).metadata()).format).toBe('jpeg');
});

test('resolves to no photo when the user cancels', async () => {
  answerPicker({ didCancel: true });
  expect(await nativePhotos.pickFromLibrary(5)).toEqual([]);
});

test('rejects the error that the picker resolves with', async () => {
  answerPicker({ errorCode: 'others', errorMessage: 'Unsupported file type' });
  await expect(nativePhotos.pickFromLibrary(5)).rejects.toThrow(
    'Unsupported file type',
  );
});

test('does not open an unlimited picker for a maxCount of 0', async () => {
  await nativePhotos.pickFromLibrary(0);
  expect(launchImageLibrary).not.toHaveBeenCalled();
});
