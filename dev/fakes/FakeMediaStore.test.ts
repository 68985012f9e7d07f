import { describeFile } from '../../src/services/upload/mediaFile';
import { createEncryptedDirectory } from '../backend/objectStore/encryptedDirectory';
import { createFakePlatform } from './createFakePlatform';
import { FakeMediaStore } from './FakeMediaStore';

const platform = createFakePlatform();
let directory;
let mediaStore;

beforeEach(async () => {
  directory = await createEncryptedDirectory();
  mediaStore = new FakeMediaStore(platform, directory);
});
afterEach(() => directory.dispose());

async function putText(key, text) {
  await platform.files.writeTextFile('file', text);
  const file = await describeFile(platform.files, 'file');
  await mediaStore.put(key, file, () => {}, new AbortController().signal);
}

test('ignores a second upload of the same key', async () => {
  await putText('key', 'first');

  await putText('key', 'second');

  expect(String(await directory.readBody(directory.findEntry('key')))).toBe(
    'first',
  );
});

test('has no preview of a removed object', async () => {
  await putText('key', 'first');

  await mediaStore.remove('key');

  expect(await mediaStore.getPreviewUrl('key')).toBeNull();
});
