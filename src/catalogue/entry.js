import { forEachInSteps } from '../runtime/steps';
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
    conflictingHashes: null,
    isHashCheckPending: false,
    isLocationRedacted: false,
  };
}

/** Returns `entry` reduced to its name and path. */
export function createUnreadableEntry(entry, errorCode) {
  return {
    ...entry,
    sizeBytes: null,
    modifiedAt: null,
    createdAt: null,
    metadata: {},
    readStatus: 'unreadable',
    errorCode,
  };
}

/** Returns a Map from key to entry. */
export function* indexByKey(entries) {
  const entriesByKey = new Map();
  yield* forEachInSteps(entries, entry => entriesByKey.set(entry.key, entry));
  return entriesByKey;
}

/** Hermes hashes the whole key even for an empty Set. */
export function isRemoved({ removedKeys }, entry) {
  return removedKeys.size > 0 && removedKeys.has(entry.key);
}

export function isRegularFile(entry) {
  return !entry.isDirectory && !entry.isSymbolicLink;
}

export function isImageOrVideo(entry) {
  return entry.kind === 'image' || entry.kind === 'video';
}
