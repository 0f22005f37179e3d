import { createUri } from './browserDisk';
import { FileBrowserSheet, ROOT_NAME } from './sheets/FileBrowserSheet';
import { PhotoSheet } from './sheets/PhotoSheet';
import { showSheet } from './sheets/Sheet';
import { getBaseName } from './volume';

// Each sheet answers with `{ paths }` from the sample library, with
// `{ computerFiles }` from a file input, or with null.

function createPickedFiles(volumeName, paths) {
  return paths.map(path => ({
    uri: createUri(volumeName, path),
    name: getBaseName(path),
    isAccessTemporary: false,
  }));
}

function createSampleDirectorySource(path) {
  return {
    type: 'directory',
    uri: createUri('sample', path),
    name: getBaseName(path) || ROOT_NAME,
    label: path.replaceAll('/', ' / ') || ROOT_NAME,
  };
}

export function createBrowserSourcePicker(disk, sampleLibrary) {
  const showFileBrowser = selectionType =>
    showSheet(FileBrowserSheet, {
      volume: sampleLibrary.getVolume(),
      selectionType,
    });

  return {
    async pickDirectory() {
      const answer = await showFileBrowser('directory');
      if (answer?.computerFiles) {
        return disk.importDirectory(answer.computerFiles);
      }
      return answer && createSampleDirectorySource(answer.paths[0]);
    },
    async pickFiles() {
      const answer = await showFileBrowser('file');
      if (answer?.computerFiles) {
        return disk.importFiles('files', answer.computerFiles);
      }
      return (
        answer && {
          type: 'files',
          files: createPickedFiles('sample', answer.paths),
          omittedCount: 0,
        }
      );
    },
    async pickPhotos() {
      const answer = await showSheet(PhotoSheet, {
        title: 'Photos',
        photoPaths: sampleLibrary.getPhotoPaths(),
        hasComputerInput: true,
      });
      if (answer === null) {
        return null;
      }
      if (answer.computerFiles) {
        return disk.importFiles('photos', answer.computerFiles);
      }
      const allowedPaths = answer.paths.filter(sampleLibrary.isPhotoAllowed);
      return {
        type: 'photos',
        files: createPickedFiles('photos', allowedPaths),
        omittedCount: answer.paths.length - allowedPaths.length,
      };
    },
    async restoreAccess(uri) {
      await disk.findNode(uri);
    },
    // A browser holds no grants.
    async releaseAccess() {},
  };
}
