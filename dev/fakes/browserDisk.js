import { createError, ErrorCode } from '../../src/runtime/errors';
import { redactGpsCoordinates } from './gpsRedaction';
import { createBlobNode, createVolume, getBaseName } from './volume';

// A URI is `<volume name>://<encoded path>`:
//   sample    the sample library
//   photos    the same files, behind the photo permission
//   computer  files that the user picked or dropped, until the page reloads
//   output    export files
// A thumbnail's URI is a `data:` URL.
const URI_SEPARATOR = '://';

export const createUri = (volumeName, path) =>
  volumeName + URI_SEPARATOR + encodeURIComponent(path);

export function parseUri(uri) {
  const [volumeName, encodedPath = ''] = uri.split(URI_SEPARATOR);
  return { volumeName, path: decodeURIComponent(encodedPath) };
}

const isThumbnailUri = uri => uri.startsWith('data:');

/** Resolves URIs to nodes and blobs, and fails as the conditions demand. */
export function createBrowserDisk(conditionStore, sampleLibrary) {
  const computerVolume = createVolume();
  const outputVolume = createVolume();

  function getVolume(volumeName) {
    return (
      { computer: computerVolume, output: outputVolume }[volumeName] ??
      sampleLibrary.getVolume()
    );
  }

  function hasAccess({ volumeName, path }) {
    if (volumeName === 'output') {
      return true;
    }
    if (conditionStore.getState().isSourceLost) {
      return false;
    }
    if (volumeName === 'computer') {
      const [importId] = path.split('/');
      return computerVolume.getNode(importId) !== undefined;
    }
    return volumeName !== 'photos' || sampleLibrary.isPhotoAllowed(path);
  }

  async function findNode(uri) {
    if (isThumbnailUri(uri)) {
      return createBlobNode(await (await fetch(uri)).blob(), null);
    }
    const { volumeName, path } = parseUri(uri);
    if (!hasAccess({ volumeName, path })) {
      throw createError(ErrorCode.ACCESS_DENIED, `no access to uri ${uri}`);
    }
    const node = getVolume(volumeName).getNode(path);
    if (!node) {
      throw createError(ErrorCode.NOT_FOUND, `uri ${uri} does not exist`);
    }
    return node;
  }

  async function openNode(uri, expectedType) {
    const node = await findNode(uri);
    const name = getBaseName(parseUri(uri).path);
    if (conditionStore.getState().unreadableNames.includes(name)) {
      throw createError(ErrorCode.IO_FAILED, `unreadableNames has ${name}`);
    }
    if (node.type !== expectedType) {
      throw createError(
        ErrorCode.IO_FAILED,
        `uri ${uri} is a ${node.type}, expected a ${expectedType}`,
      );
    }
    return node;
  }

  async function openBlob(uri) {
    const blob = await (await openNode(uri, 'file')).loadBlob();
    const { hasAndroidLocationRule, photoStatus } = conditionStore.getState();
    const isRedacted =
      hasAndroidLocationRule &&
      photoStatus !== 'granted' &&
      /\.jpe?g$/i.test(uri);
    return isRedacted ? redactGpsCoordinates(blob) : blob;
  }

  function addComputerFile(path, file) {
    computerVolume.setNode(path, createBlobNode(file, file.lastModified));
  }

  return {
    getVolume,
    findNode,
    openNode,
    openBlob,
    /** Returns a `directory` source for the files of a directory input. */
    importDirectory(files) {
      const importId = crypto.randomUUID();
      for (const file of files) {
        addComputerFile(`${importId}/${file.webkitRelativePath}`, file);
      }
      const [name] = files[0].webkitRelativePath.split('/');
      const uri = createUri('computer', `${importId}/${name}`);
      return { type: 'directory', uri, name, label: `Computer / ${name}` };
    },
    /** Returns a source of `type` `files` or `photos`. */
    importFiles(type, files) {
      const pickedFiles = files.map(file => {
        const path = `${crypto.randomUUID()}/${file.name}`;
        addComputerFile(path, file);
        const uri = createUri('computer', path);
        return { uri, name: file.name, isAccessTemporary: true };
      });
      return { type, files: pickedFiles, omittedCount: 0 };
    },
  };
}
