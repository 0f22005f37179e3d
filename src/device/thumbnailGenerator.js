import ImageResizer from '@bam.tech/react-native-image-resizer';
import { createThumbnail as createVideoPoster } from 'react-native-create-thumbnail';
import { ErrorCode } from '../runtime/errors';
import {
  getCachePath,
  getPersistentPath,
  hasPath,
  moveFile,
  removePath,
} from './appFiles';
import { getFileUri } from './fileUris';
import { awaitNative } from './nativeErrors';

/** AppDelegate.swift excludes the persistent directory of this name from backups. */
const THUMBNAIL_DIRECTORY = 'list-thumbnails';
const JPEG_QUALITY = 80;

const getGroupPath = groupId => `${THUMBNAIL_DIRECTORY}/${groupId}`;

const getRelativePath = ({ groupId, name }) =>
  `${getGroupPath(groupId)}/${name}`;

const getCandidatePaths = relativePath => [
  getPersistentPath(relativePath),
  getCachePath(relativePath),
];

async function removeCandidates(relativePath) {
  await Promise.all(getCandidatePaths(relativePath).map(removePath));
}

/** The result is a new file in the cache directory. */
function resizeImage(nativePath, maxSize) {
  const rotation = 0;
  const outputDirectory = undefined;
  const shouldKeepExif = false;
  return awaitNative(
    ImageResizer.createResizedImage(
      nativePath.startsWith('/') ? getFileUri(nativePath) : nativePath,
      maxSize,
      maxSize,
      'JPEG',
      JPEG_QUALITY,
      rotation,
      outputDirectory,
      shouldKeepExif,
      { mode: 'contain', onlyScaleDown: true },
    ),
    ErrorCode.DECODE_FAILED,
  );
}

async function resizeVideoFrame(nativePath, maxSize) {
  const poster = await awaitNative(
    createVideoPoster({ url: nativePath }),
    ErrorCode.DECODE_FAILED,
  );
  // Android prefixes the path with a scheme but does not encode it.
  const posterPath = poster.path.replace(/^file:\/\//, '');
  try {
    return await resizeImage(posterPath, maxSize);
  } finally {
    await removePath(posterPath);
  }
}

export function createThumbnailGenerator(sourceReader) {
  return {
    async createThumbnail({ uri, kind, maxSize, groupId, name, isPersistent }) {
      const resize = kind === 'video' ? resizeVideoFrame : resizeImage;
      const nativePath = await sourceReader.getReadablePath(uri);
      const { path, width, height } = await resize(nativePath, maxSize);
      const getPath = isPersistent ? getPersistentPath : getCachePath;
      const thumbnailPath = getPath(getRelativePath({ groupId, name }));
      try {
        await moveFile(path, thumbnailPath);
      } catch (error) {
        await removePath(path);
        throw error;
      }
      return { uri: getFileUri(thumbnailPath), width, height };
    },

    async findThumbnail(location) {
      for (const path of getCandidatePaths(getRelativePath(location))) {
        if (await hasPath(path)) {
          return getFileUri(path);
        }
      }
      return null;
    },

    removeThumbnail: location => removeCandidates(getRelativePath(location)),
    removeThumbnails: groupId => removeCandidates(getGroupPath(groupId)),
  };
}
