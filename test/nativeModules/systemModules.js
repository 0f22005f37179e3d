// The native sides of MMKV, permissions, the save dialog and the viewer.
import fs from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { createNativeError, device, getSelectedPaths } from './device';
import { isAndroid } from './platform';

function createMmkvInstance({ id }) {
  const values = device.valuesByStoreId.get(id) ?? new Map();
  device.valuesByStoreId.set(id, values);
  return {
    getString: key => values.get(key),
    set(key, value) {
      if (device.isDiskFull) {
        throw new Error(`Failed to set value for key "${key}"!`);
      }
      values.set(key, value);
    },
    remove: key => values.delete(key),
    clearAll: () => values.clear(),
    trim() {},
  };
}

export const hybridObjectsByName = {
  MMKVFactory: { initializeMMKV() {}, createMMKV: createMmkvInstance },
  MMKVPlatformContext: {
    getBaseDirectory: () => 'mmkv',
    getAppGroupDirectory: () => undefined,
  },
};

export const permissionsModule = {
  async check() {
    const isBlocked = device.permissionResult === 'blocked';
    return isAndroid && isBlocked ? 'denied' : device.permissionResult;
  },
  async request() {
    if (device.permissionResult === 'denied') {
      device.permissionResult = device.permissionResponse;
    }
    return device.permissionResult;
  },
  openSettings: jest.fn(async () => {}),
  openPhotoPicker: jest.fn(async () => true),
};

let androidSaveOptions;

/** Android shows the dialog in `saveDocument`, and iOS in `writeDocuments`. */
export const documentSaver = {
  async saveDocument(options) {
    getSelectedPaths();
    androidSaveOptions = options;
    return { uri: 'content://saved' };
  },
  async writeDocuments(options) {
    getSelectedPaths();
    const { sourceUris, copy } = isAndroid ? androidSaveOptions : options;
    const sourcePath = fileURLToPath(sourceUris[0]);
    if (device.isDiskFull) {
      throw createNativeError('EUNSPECIFIED', 'No space left on device');
    }
    device.savedBytes = fs.readFileSync(sourcePath);
    if (!isAndroid && !copy) {
      fs.rmSync(sourcePath);
    }
    const name = device.saveError ? null : path.basename(sourcePath);
    return [{ uri: 'content://saved', name, error: device.saveError }];
  },
};

export const documentViewerModule = {
  viewDocument: jest.fn(async () => {
    if (!device.hasViewer) {
      throw createNativeError('UNABLE_TO_OPEN_FILE_TYPE');
    }
    return null;
  }),
};
