import {
  documentDirectory,
  fileSystemModule,
  temporaryDirectory,
  writeTemporaryFile,
} from '../../../__tests__/nativeModules';
import { readdirSync, readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { createNativeFileSystem } from './nativeFileSystem';

let files;
beforeEach(async () => {
  files = await createNativeFileSystem();
});

function readText(path) {
  return readFileSync(fileURLToPath(files.getUri(path)), 'utf8');
}

test('excludes the data directory from backups', () => {
  expect(fileSystemModule.mkdir).toHaveBeenCalledWith(
    `${documentDirectory}/data`,
    { NSURLIsExcludedFromBackupKey: true },
  );
});

test('removes only orphaned media from the temporary directory at launch', async () => {
  writeTemporaryFile('VisionCamera_1.jpg', 'photo');
  writeTemporaryFile('tiles.db', 'cache');
  await createNativeFileSystem();
  expect(readdirSync(temporaryDirectory)).toEqual(['tiles.db']);
});

test('imports a file into a directory that does not exist yet', async () => {
  await files.importFile(writeTemporaryFile('a.jpg', 'photo'), 'users/1/0.jpg');
  expect(readText('users/1/0.jpg')).toBe('photo');
});

test('replaces an existing file on import', async () => {
  await files.writeTextFile('0.jpg', 'old');
  await files.importFile(writeTemporaryFile('a.jpg', 'new'), '0.jpg');
  expect(readText('0.jpg')).toBe('new');
});

test('keeps the target when the file to import is missing', async () => {
  await files.writeTextFile('0.jpg', 'old');
  await expect(
    files.importFile(`${temporaryDirectory}/missing.jpg`, '0.jpg'),
  ).rejects.toThrow();
  expect(readText('0.jpg')).toBe('old');
});

test('writes UTF-8 under a name that needs URI encoding', async () => {
  await files.writeTextFile('exports/Straße #2 100%.csv', 'Größe');
  expect(readText('exports/Straße #2 100%.csv')).toBe('Größe');
});

test('lists files with their sizes and directories without', async () => {
  await files.writeTextFile('a.txt', 'abc');
  await files.writeTextFile('b/c.txt', 'abc');
  expect(await files.listDirectory('')).toEqual([
    { name: 'a.txt', byteCount: 3, isDirectory: false },
    { name: 'b', byteCount: 0, isDirectory: true },
  ]);
});

test('computes a hexadecimal SHA-256', async () => {
  await files.writeTextFile('a.txt', 'abc');
  expect(await files.computeSha256('a.txt')).toMatch(
    /^ba7816bf8f01cfea[0-9a-f]{48}$/,
  );
});

test.each([
  ['getByteCount', null],
  ['listDirectory', []],
  ['remove', undefined],
])('%s accepts a missing path', async (method, expectedResult) => {
  expect(await files[method]('missing')).toEqual(expectedResult);
});

test('refuses a path outside the data directory', async () => {
  await expect(files.remove('../mmkv')).rejects.toThrow('not inside');
});
