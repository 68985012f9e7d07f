import {
  CachesDirectoryPath,
  copyFile,
  mkdir,
} from '@dr.pogodin/react-native-fs';
import Share from 'react-native-share';
import { toAbsolutePath, toFileUri } from '../files/fileUri';
import { removeIfPresent } from '../files/nativeFileSystem';
import type { Sharing } from './sharing';

/** The only directory that Android's FileProvider exposes: see res/xml/share_download_paths.xml. */
const SHARED_DIRECTORY = `${CachesDirectoryPath}/shared`;
const RESERVED_CHARACTER_PATTERN = /[\\/:*?"<>|]/g;

export const nativeSharing: Sharing = {
  async shareFile({ uri, fileName, mimeType }) {
    // The library's `filename` option applies only to base64 data, so the copy carries the name.
    const sharedPath = `${SHARED_DIRECTORY}/${fileName.replace(RESERVED_CHARACTER_PATTERN, '-')}`;
    await removeIfPresent(SHARED_DIRECTORY);
    await mkdir(SHARED_DIRECTORY);
    await copyFile(toAbsolutePath(uri), sharedPath);
    await Share.open({
      url: toFileUri(sharedPath),
      type: mimeType,
      failOnCancel: false,
    });
  },
};
