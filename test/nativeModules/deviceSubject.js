import './installNativeModules';
import fs from 'node:fs';
import { DeviceEventEmitter } from 'react-native';
import { createDeviceServices } from '../../src/device/deviceServices';
import {
  device,
  getStoragePath,
  removeDeviceFiles,
  resetDevice,
  writeFile,
} from './device';
import { platform } from './platform';

afterAll(removeDeviceFiles);

/** Returns the absolute path of a file in the subject's directory. */
export const getSourcePath = (relativePath = '') =>
  getStoragePath(`Work/Documents/${relativePath}`).replace(/\/$/, '');

/** Returns the services of a new launch. Stores and files are kept. */
export function restartApp() {
  platform.endProcess();
  return createDeviceServices();
}

/** Resets the fake phone, picks a directory with these files, and returns the real adapters with the contract suites' controls. */
export async function createDeviceSubject(contentByPath = {}) {
  resetDevice();
  jest.clearAllMocks();
  fs.mkdirSync(getSourcePath(), { recursive: true });
  for (const [relativePath, content] of Object.entries(contentByPath)) {
    writeFile(getSourcePath(relativePath), content);
  }
  const services = createDeviceServices();
  const selectFiles = relativePaths => {
    device.selectedPaths = relativePaths.map(name => getSourcePath(name));
  };
  selectFiles(['']);
  const { uri: directoryUri } = await services.sourcePicker.pickDirectory();

  return {
    ...services,
    directoryUri,
    selectFiles,
    selectDirectory: (relativePath = '') => selectFiles([relativePath]),
    dismissPicker() {
      device.selectedPaths = null;
    },
    async pickFiles(relativePaths) {
      selectFiles(relativePaths);
      return (await services.sourcePicker.pickFiles()).files;
    },
    removePath: relativePath =>
      fs.rmSync(getSourcePath(relativePath), { recursive: true }),
    revokeAccess: platform.revokeAccess,
    getSavedBytes: () => device.savedBytes,
    setUserResponse(status) {
      device.permissionResponse = status === 'refused' ? 'blocked' : status;
    },
    dropFiles(relativePaths) {
      DeviceEventEmitter.emit(
        'filesDropped',
        relativePaths.map(name =>
          platform.grantTemporaryAccess(getSourcePath(name)),
        ),
      );
    },
  };
}
