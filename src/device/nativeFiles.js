// Every function takes a `nativePath`: a file system path, or a content URI on Android.
import BlobUtil from 'react-native-blob-util';
import { FileSystem } from 'react-native-file-access';
import uuid from 'react-native-uuid';
import { throwIfAborted } from '../runtime/errors';
import { awaitNative } from './nativeErrors';

/** Hermes has no Uint8Array.fromBase64. Its native atob leaves half the work of a JavaScript decoder. */
function decodeBase64(base64) {
  const binaryString = global.atob(base64);
  const bytes = new Uint8Array(binaryString.length);
  for (let index = 0; index < bytes.length; index++) {
    bytes[index] = binaryString.charCodeAt(index);
  }
  return bytes;
}

/** Providers and file systems report an unknown time as zero or omit it. */
export const convertTime = milliseconds =>
  milliseconds ? Math.floor(milliseconds) : null;

function convertStat(nativeStat) {
  const isFile = nativeStat.type === 'file';
  return {
    name: nativeStat.filename,
    type: nativeStat.type,
    mimeType: isFile ? (nativeStat.mimeType ?? null) : null,
    sizeBytes: isFile && nativeStat.size >= 0 ? nativeStat.size : null,
    modifiedAt: convertTime(nativeStat.lastModified),
    createdAt: convertTime(nativeStat.created),
  };
}

/** Returns a stat without its `uri`. */
export async function statPath(nativePath) {
  return convertStat(await awaitNative(FileSystem.stat(nativePath)));
}

/** Returns the children's stats, each with its native path as `uri`. */
export async function listPath(nativePath) {
  const nativeStats = await awaitNative(FileSystem.statDir(nativePath));
  return nativeStats.map(nativeStat => ({
    uri: nativeStat.path,
    ...convertStat(nativeStat),
  }));
}

export async function readPath(nativePath, offset, length) {
  return decodeBase64(
    await awaitNative(
      FileSystem.readFileChunk(nativePath, offset, length, 'base64'),
    ),
  );
}

export async function hashPath(nativePath, algorithm, signal) {
  throwIfAborted(signal);
  const taskId = uuid.v4();
  const cancelHash = () => BlobUtil.fs.cancelHash(taskId);
  signal?.addEventListener('abort', cancelHash);
  try {
    return await awaitNative(BlobUtil.fs.hash(nativePath, algorithm, taskId));
  } finally {
    signal?.removeEventListener('abort', cancelHash);
  }
}
