import { launchImageLibrary } from 'react-native-image-picker';
import { toAbsolutePath } from '../files/fileUri';
import { removeIfPresent } from '../files/nativeFileSystem';
import { encodeUprightJpeg, MAX_PHOTO_SIDE_PX } from './nativeImageEncoder';
import type { Photos } from './photos';

async function stripMetadata(temporaryPath: string): Promise<string> {
  const strippedPath = await encodeUprightJpeg(temporaryPath);
  await removeIfPresent(temporaryPath);
  return strippedPath;
}

export const nativePhotos: Photos = {
  async pickFromLibrary(maxCount) {
    // A `selectionLimit` of 0 means no limit.
    if (maxCount < 1) {
      return [];
    }
    const {
      assets = [],
      errorCode,
      errorMessage,
    } = await launchImageLibrary({
      mediaType: 'photo',
      selectionLimit: maxCount,
      maxWidth: MAX_PHOTO_SIDE_PX,
      maxHeight: MAX_PHOTO_SIDE_PX,
      quality: 0.9,
      assetRepresentationMode: 'compatible',
    });
    if (errorCode) {
      throw new Error(
        `photo picker failed with errorCode ${errorCode}: ${errorMessage}`,
      );
    }
    const pickedPaths = assets.flatMap(({ uri }) =>
      uri ? [toAbsolutePath(uri)] : [],
    );
    // Android's fallback file chooser does not enforce `selectionLimit`.
    await Promise.all(pickedPaths.slice(maxCount).map(removeIfPresent));
    // The picker keeps PNG and GIF, and returns the original with its EXIF data when resizing fails.
    return Promise.all(pickedPaths.slice(0, maxCount).map(stripMetadata));
  },
  stripMetadata,
};
