import { describeDropSourceContract } from '../../test/contracts/dropSourceContract';
import { describeExportDestinationContract } from '../../test/contracts/exportDestinationContract';
import { describeFileSystemContract } from '../../test/contracts/fileSystemContract';
import { describePhotoPermissionContract } from '../../test/contracts/photoPermissionContract';
import { describeSourcePickerContract } from '../../test/contracts/sourcePickerContract';
import { describeStoreContract } from '../../test/contracts/storeContract';
import { describeThumbnailGeneratorContract } from '../../test/contracts/thumbnailGeneratorContract';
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

describeStoreContract(createSubject);
describeFileSystemContract(createSubject);
describeSourcePickerContract(createSubject);
describePhotoPermissionContract(createSubject);
describeThumbnailGeneratorContract(createSubject);
describeExportDestinationContract(createSubject);
describeDropSourceContract(createSubject);
