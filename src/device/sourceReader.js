import { readPath } from './nativeFiles';

/**
 * Completes a platform's `listDirectory`, `statFile` and `getFileIdentity`.
 * `accessPath(uri, operation)` calls
 * `operation(nativePath)` with the current location of `uri`.
 */
export function createSourceReader({ accessPath, ...operations }) {
  return {
    ...operations,
    readRange: (uri, offset, length) =>
      accessPath(uri, nativePath => readPath(nativePath, offset, length)),

    /**
     * Returns the native path after reading one byte. The hashing and thumbnail
     * libraries do not tell why a file failed, and would download a cloud file.
     */
    getReadablePath: uri =>
      accessPath(uri, async nativePath => {
        await readPath(nativePath, 0, 1);
        return nativePath;
      }),
  };
}
