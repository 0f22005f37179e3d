import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

const rootPath = fs.mkdtempSync(path.join(os.tmpdir(), 'filetally-device-'));

/** Real directories that stand for the phone's storage and the app's container. */
export const paths = {
  storage: path.join(rootPath, 'File Provider Storage'),
  cache: path.join(rootPath, 'Container', 'Caches'),
  documents: path.join(rootPath, 'Container', 'Documents'),
};

export const getStoragePath = relativePath =>
  path.join(paths.storage, relativePath);

/** The state of the fake phone. Tests set what the system answers and read what the app did. */
export const device = {};

export function resetDevice() {
  removeDeviceFiles();
  Object.values(paths).forEach(directoryPath =>
    fs.mkdirSync(directoryPath, { recursive: true }),
  );
  Object.assign(device, {
    valuesByStoreId: new Map(),
    isDiskFull: false,
    isStorageMounted: true,
    // Absolute paths for the next dialog, or null to dismiss it.
    selectedPaths: [],
    savedBytes: null,
    saveError: null,
    hasViewer: true,
    permissionResult: 'denied',
    permissionResponse: 'granted',
    // Replaced to delay the native hash.
    onHashStart: async () => {},
    // Android
    persistedUris: new Set(),
    temporaryUris: new Set(),
    // iOS
    pathsByBookmark: new Map(),
    openScopePaths: new Set(),
    datalessPaths: new Set(),
    assetsById: new Map(),
    selectedAssetIds: [],
  });
}

export function removeDeviceFiles() {
  fs.rmSync(rootPath, { recursive: true, force: true });
}

export function writeFile(filePath, content) {
  fs.mkdirSync(path.dirname(filePath), { recursive: true });
  fs.writeFileSync(filePath, content);
}

export function createNativeError(code, message = code) {
  return Object.assign(new Error(message), { code });
}

/** Returns the paths that the user selects, or rejects like a dismissed picker. */
export function getSelectedPaths() {
  if (device.selectedPaths === null) {
    throw createNativeError('OPERATION_CANCELED');
  }
  return device.selectedPaths;
}
