import uuid from 'react-native-uuid';
import { throwIfAborted } from '../runtime/errors';
import {
  appendBytes,
  createEmptyFile,
  getCachePath,
  removePath,
} from './appFiles';
import { getFilePath, getFileUri } from './fileUris';
import { hashPath } from './nativeFiles';

const OUTPUT_DIRECTORY = 'exports';

export function createFileSystem(sourceReader) {
  return {
    listDirectory: sourceReader.listDirectory,
    statFile: sourceReader.statFile,
    readRange: sourceReader.readRange,
    getFileIdentity: sourceReader.getFileIdentity,

    async computeHashes(uri, { algorithms, signal }) {
      throwIfAborted(signal);
      const nativePath = await sourceReader.getReadablePath(uri);
      // Run together, the algorithms share one read through the page cache.
      const hashEntries = await Promise.all(
        algorithms.map(async algorithm => [
          algorithm,
          await hashPath(nativePath, algorithm, signal),
        ]),
      );
      return Object.fromEntries(hashEntries);
    },

    async createOutputFile(fileName) {
      const path = getCachePath(`${OUTPUT_DIRECTORY}/${uuid.v4()}/${fileName}`);
      await createEmptyFile(path);
      return {
        uri: getFileUri(path),
        appendBytes: bytes => appendBytes(path, bytes),
        // Each append opens and closes the file.
        async close() {},
      };
    },

    removeFile: uri => removePath(getFilePath(uri)),
    clearOutputFiles: () => removePath(getCachePath(OUTPUT_DIRECTORY)),
  };
}
