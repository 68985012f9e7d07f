import { createHash } from 'node:crypto';
import * as fs from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const PROJECT_ASSETS = path.resolve(__dirname, '../../assets');

// The space makes a missing URI encoding or decoding visible.
export const containerDirectory = fs.mkdtempSync(
  path.join(tmpdir(), 'kerbline container-'),
);
export const documentDirectory = `${containerDirectory}/Documents`;
export const temporaryDirectory = `${containerDirectory}/tmp`;

export function resetContainer() {
  for (const directory of [documentDirectory, temporaryDirectory]) {
    fs.rmSync(directory, { recursive: true, force: true });
    fs.mkdirSync(directory);
  }
}

export function writeTemporaryFile(name, contents) {
  const filePath = `${temporaryDirectory}/${name}`;
  fs.writeFileSync(filePath, contents);
  return filePath;
}

function describeFile(filePath) {
  const stats = fs.statSync(filePath);
  return {
    name: path.basename(filePath),
    path: filePath,
    size: stats.size,
    type: stats.isDirectory() ? '1' : '0',
  };
}

/** The native side of react-native-fs on a real directory. Where the platforms differ, it is the stricter one. */
export const fileSystemModule = {
  getConstants: () => ({
    DocumentDirectoryPath: documentDirectory,
    TemporaryDirectoryPath: temporaryDirectory,
    CachesDirectoryPath: temporaryDirectory,
    MainBundlePath: PROJECT_ASSETS,
    FileTypeRegular: '0',
    FileTypeDirectory: '1',
  }),
  exists: async filePath => fs.existsSync(filePath),
  stat: async filePath => describeFile(filePath),
  readDir: async directory =>
    fs
      .readdirSync(directory)
      .map(name => describeFile(path.join(directory, name))),
  mkdir: jest.fn(async directory =>
    fs.mkdirSync(directory, { recursive: true }),
  ),
  unlink: async filePath => fs.rmSync(filePath, { recursive: true }),
  async moveFile(source, target) {
    fs.copyFileSync(source, target, fs.constants.COPYFILE_EXCL);
    fs.rmSync(source);
  },
  copyFile: async (source, target) =>
    fs.copyFileSync(source, target, fs.constants.COPYFILE_EXCL),
  copyFileAssets: async (assetPath, target) =>
    fs.copyFileSync(path.join(PROJECT_ASSETS, assetPath), target),
  writeFile: async (filePath, base64) =>
    fs.writeFileSync(filePath, base64, 'base64'),
  read: async (filePath, length, position) =>
    fs
      .readFileSync(filePath)
      .subarray(position, position + length)
      .toString('base64'),
  hash: async (filePath, algorithm) =>
    createHash(algorithm).update(fs.readFileSync(filePath)).digest('hex'),
  getFSInfo: async () => ({ freeSpace: 27e9, totalSpace: 64e9 }),
  downloadFile: jest.fn(),
};
