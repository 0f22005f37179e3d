import { describeServiceContracts } from '../../test/contracts/serviceContracts';
import {
  createDirectorySource,
  createFakeServices,
  createFilesSource,
} from '../../test/fakes/fakeServices';

const DIRECTORY_PATH = 'Documents';
const getFullPath = path => `${DIRECTORY_PATH}/${path}`;

function createSubject(bytesByPath = {}) {
  const { services, disk, device } = createFakeServices();
  const directorySource = createDirectorySource(DIRECTORY_PATH);
  device.photoStatus = 'undetermined';
  for (const [path, bytes] of Object.entries(bytesByPath)) {
    disk.writeFile(getFullPath(path), bytes);
  }
  return {
    ...services,
    directoryUri: directorySource.uri,
    removePath: path => disk.removePath(getFullPath(path)),
    revokeAccess: () => disk.failPath(DIRECTORY_PATH),
    getSavedBytes: () => device.savedFiles[0].bytes,
    selectDirectory() {
      device.pickedSource = directorySource;
    },
    selectFiles(paths) {
      device.pickedSource = createFilesSource(paths.map(getFullPath));
    },
    dismissPicker() {
      device.pickedSource = null;
      device.isSaveDismissed = true;
    },
    setUserResponse(status) {
      device.photoRequestResult = status;
    },
    dropFiles(paths) {
      const source = createFilesSource(paths.map(getFullPath), {
        isAccessTemporary: true,
      });
      device.dropListeners.forEach(listener => listener(source));
    },
  };
}

describeServiceContracts(createSubject);
