import {
  setPlatform,
  temporaryDirectory,
  turboModules,
  writeTemporaryFile,
} from '../../../__tests__/nativeModules';
import { fileURLToPath } from 'node:url';
import { toFileUri } from '../files/fileUri';
import { nativeSharing } from './nativeSharing';

const { open } = turboModules.RNShare;

function shareFile(fileName) {
  setPlatform('android');
  return nativeSharing.shareFile({
    uri: toFileUri(writeTemporaryFile('export', 'a,b')),
    fileName,
    mimeType: 'text/csv',
  });
}

test('shares a named copy from the directory that the FileProvider exposes', async () => {
  await shareFile('North/South #1.csv');
  expect(fileURLToPath(open.mock.lastCall[0].url)).toBe(
    `${temporaryDirectory}/shared/North-South #1.csv`,
  );
});

test('shares the same name twice', async () => {
  await shareFile('roads.csv');
  await shareFile('roads.csv');
  expect(open).toHaveBeenCalledTimes(2);
});

test('resolves when the user cancels', async () => {
  open.mockResolvedValueOnce({ success: false });
  await expect(shareFile('roads.csv')).resolves.toBeUndefined();
});
