import { createError, ErrorCode } from '../../src/runtime/errors';
import { createMemoryFileSystem, getMemoryUri } from './memoryFileSystem';
import { createMemoryStoreFactory } from './memoryStore';

export const FAKE_REGION = {
  decimalSeparator: '.',
  groupingSeparator: ',',
  timeZone: 'UTC',
  uses24HourClock: true,
};

const getBaseName = path => path.split('/').pop();

export function createDirectorySource(path) {
  return {
    type: 'directory',
    uri: getMemoryUri(path),
    name: getBaseName(path),
    label: path.split('/').join(' / '),
  };
}

export function createFilesSource(
  paths,
  { type = 'files', isAccessTemporary = false } = {},
) {
  return {
    type,
    files: paths.map(path => ({
      uri: getMemoryUri(path),
      name: getBaseName(path),
      isAccessTemporary,
    })),
    omittedCount: 0,
  };
}

/** Copies the source bytes instead of resizing them, so tests use small JPEG files. */
function createFakeThumbnailGenerator(disk) {
  const getGroupPath = groupId => `.thumbnails/${groupId}`;
  const getPath = ({ groupId, name }) => `${getGroupPath(groupId)}/${name}`;
  return {
    async createThumbnail(request) {
      const bytes = disk.readFile(request.uri);
      if (bytes[0] !== 0xff || bytes[1] !== 0xd8) {
        throw createError(
          ErrorCode.DECODE_FAILED,
          `uri ${request.uri} is not a JPEG file`,
        );
      }
      disk.writeFile(getPath(request), bytes);
      return {
        uri: getMemoryUri(getPath(request)),
        width: request.maxSize,
        height: request.maxSize * 0.75,
      };
    },
    findThumbnail: async request =>
      disk.hasPath(getPath(request)) ? getMemoryUri(getPath(request)) : null,
    removeThumbnail: async request => disk.removePath(getPath(request)),
    removeThumbnails: async groupId => disk.removePath(getGroupPath(groupId)),
  };
}

/**
 * Returns in-memory `services`, their `disk`, and `device`: mutable state that
 * sets what the system dialogs answer and records what the app asked for.
 */
export function createFakeServices() {
  const { fileSystem, disk } = createMemoryFileSystem();
  const device = {
    valuesByStoreId: new Map(),
    pickedSource: null,
    releasedUris: [],
    photoStatus: 'granted',
    photoRequestResult: 'granted',
    openSettingsCount: 0,
    isSaveDismissed: false,
    savedFiles: [],
    openedFiles: [],
    sharedFiles: [],
    dropListeners: new Set(),
    isKeptAwake: false,
  };
  const pickSource = async () => device.pickedSource;

  const services = {
    openStore: createMemoryStoreFactory(device.valuesByStoreId),
    fileSystem,
    sourcePicker: {
      pickDirectory: pickSource,
      pickFiles: pickSource,
      pickPhotos: pickSource,
      async restoreAccess(uri) {
        await fileSystem.statFile(uri);
      },
      async releaseAccess(uris) {
        device.releasedUris.push(...uris);
      },
    },
    photoPermission: {
      isRequiredForMediaFiles: false,
      getStatus: async () => device.photoStatus,
      async requestAccess() {
        device.photoStatus = device.photoRequestResult;
        return device.photoStatus;
      },
      async openSettings() {
        device.openSettingsCount += 1;
      },
      async editLimitedSelection() {},
    },
    thumbnailGenerator: createFakeThumbnailGenerator(disk),
    exportDestination: {
      async saveFile({ uri, fileName, mimeType }) {
        if (device.isSaveDismissed) {
          return null;
        }
        device.savedFiles.push({
          fileName,
          mimeType,
          bytes: disk.readFile(uri),
        });
        return { uri: getMemoryUri(`Saved/${fileName}`), fileName };
      },
      async openFile(outputFile) {
        device.openedFiles.push(outputFile);
      },
      async shareFile(outputFile) {
        device.sharedFiles.push(outputFile);
      },
    },
    dropSource: {
      addDropListener(listener) {
        device.dropListeners.add(listener);
        return () => device.dropListeners.delete(listener);
      },
    },
    systemUi: {
      DatePicker: 'FakeDatePicker',
      setNavigationBarColor() {},
      setKeepAwake(isEnabled) {
        device.isKeptAwake = isEnabled;
      },
    },
    region: FAKE_REGION,
    appVersion: '1.2.3',
  };

  return { services, disk, device };
}
