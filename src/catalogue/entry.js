import { getFileKind } from './kinds';

/** Creates the entry for a `fileSystem` stat result. docs/architecture.md describes the fields. */
export function createEntry(stat, relativePath, key = relativePath) {
  const isDirectory = stat.type === 'directory';
  return {
    key,
    uri: stat.uri,
    name: stat.name,
    relativePath,
    isDirectory,
    isSymbolicLink: stat.type === 'symlink',
    kind: isDirectory ? 'directory' : getFileKind(stat.name, stat.mimeType),
    sizeBytes: isDirectory ? null : stat.sizeBytes,
    modifiedAt: stat.modifiedAt,
    createdAt: stat.createdAt,
    metadata: {},
    md5: null,
    sha256: null,
    readStatus: stat.type === 'file' ? 'pending' : 'read',
    errorCode: null,
  };
}
