import { createHash } from 'node:crypto';
import { createFakePlatform } from './createFakePlatform';
import { buildSampleJpeg } from './sampleJpeg';

test('hashes an imported photo as Node does', async () => {
  const { camera, files } = createFakePlatform();
  await files.importFile(await camera.takePhoto(), 'images/0.jpg');
  expect(await files.computeSha256('images/0.jpg')).toBe(
    createHash('sha256').update(buildSampleJpeg(0)).digest('hex'),
  );
});

test('frees the bytes of a removed directory tree', async () => {
  const { files } = createFakePlatform();
  const expectedFreeBytes = await files.getFreeBytes();
  await files.writeTextFile('exports/2027/roads.csv', 'name,grade');
  await files.remove('exports');
  expect(await files.getFreeBytes()).toBe(expectedFreeBytes);
});
