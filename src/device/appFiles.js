// Writes to the app's own directories. Source files are only ever read.
import { fromByteArray } from 'base64-js';
import BlobUtil from 'react-native-blob-util';
import { getParentPath } from './fileUris';
import { awaitNative, translateError } from './nativeErrors';

const { fs } = BlobUtil;

// The app's container can move between launches, so its paths are never stored.
export const getCachePath = relativePath =>
  `${fs.dirs.CacheDir}/${relativePath}`;
export const getPersistentPath = relativePath =>
  `${fs.dirs.DocumentDir}/${relativePath}`;

export const hasPath = path => awaitNative(fs.exists(path));

/** Also creates the parent directories. */
export async function createEmptyFile(path) {
  await awaitNative(fs.writeFile(path, ''));
}

export async function appendBytes(path, bytes) {
  if (bytes.length > 0) {
    await awaitNative(fs.appendFile(path, fromByteArray(bytes), 'base64'));
  }
}

/** Removes a file or a directory tree. A missing path is not an error. */
export async function removePath(path) {
  try {
    await fs.unlink(path);
  } catch (error) {
    if (await hasPath(path)) {
      throw translateError(error);
    }
  }
}

async function createDirectory(path) {
  try {
    await fs.mkdir(path);
  } catch (error) {
    if (error.code !== 'EEXIST') {
      throw translateError(error);
    }
  }
}

/** Creates the parent directories of `targetPath` and replaces a file there. */
export async function moveFile(sourcePath, targetPath) {
  await createDirectory(getParentPath(targetPath));
  await removePath(targetPath);
  await awaitNative(fs.mv(sourcePath, targetPath));
}
