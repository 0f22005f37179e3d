// Maps the three kinds of URI to their current path: a bookmark, a photo, and
// a `file:` URI (the app's own files, and items with temporary access).
import { createError, ErrorCode } from '../runtime/errors';
import { hasPath } from './appFiles';
import {
  hasLastingAccess,
  showDirectoryPicker,
  showFilePicker,
} from './documentPicker';
import { encodePath, getBaseName, getFilePath, getFileUri } from './fileUris';
import { createBookmarks, isBookmarkUri } from './ios/bookmarks';
import { accessCloudPath, replacePlaceholder } from './ios/cloudPlaceholders';
import { getDirectoryLabel, getDirectoryName } from './ios/directoryNames';
import { createPhotoLibrary, isPhotoUri, pickPhotos } from './ios/photoLibrary';
import { listPath, statPath } from './nativeFiles';
import { createSourceReader } from './sourceReader';

export function createSourceAccess({ deviceStore, photoPermission }) {
  const bookmarks = createBookmarks(deviceStore);
  const photoLibrary = createPhotoLibrary(photoPermission);

  async function resolvePath(uri) {
    if (isPhotoUri(uri)) {
      return (await photoLibrary.getAsset(uri)).path;
    }
    return isBookmarkUri(uri) ? bookmarks.resolvePath(uri) : getFilePath(uri);
  }

  async function accessPath(uri, operation) {
    return accessCloudPath(await resolvePath(uri), operation);
  }

  async function listDirectory(uri) {
    const stats = await accessPath(uri, listPath);
    const statsByName = new Map();
    for (const stat of stats) {
      const fileStat = replacePlaceholder(stat);
      // While a download completes, a file and its stub can both be listed.
      if (fileStat === stat || !statsByName.has(fileStat.name)) {
        statsByName.set(fileStat.name, fileStat);
      }
    }
    return [...statsByName.values()].map(stat => ({
      ...stat,
      uri: `${uri}/${encodePath(stat.name)}`,
    }));
  }

  async function statFile(uri) {
    const stat = { uri, ...(await accessPath(uri, statPath)) };
    if (!isPhotoUri(uri)) {
      return stat;
    }
    const { name, createdAt, modifiedAt } = await photoLibrary.getAsset(uri);
    return { ...stat, name, createdAt, modifiedAt };
  }

  /** `/var` is a link to `/private/var`, and the system returns both forms. */
  async function getFileIdentity(uri) {
    return isPhotoUri(uri)
      ? uri
      : (await resolvePath(uri)).replace(/^\/private\//, '/');
  }

  async function registerItem(pickedItem) {
    const path = getFilePath(pickedItem.uri);
    const isAccessTemporary = !hasLastingAccess(pickedItem);
    const uri = isAccessTemporary
      ? getFileUri(path)
      : await bookmarks.addBookmark(pickedItem);
    return {
      uri,
      name: pickedItem.name ?? getBaseName(path),
      isAccessTemporary,
    };
  }

  const sourcePicker = {
    async pickDirectory() {
      const directory = await showDirectoryPicker();
      if (directory === null) {
        return null;
      }
      const { uri } = await registerItem(directory);
      const path = getFilePath(directory.uri);
      return {
        type: 'directory',
        uri,
        name: getDirectoryName(path),
        label: getDirectoryLabel(path),
      };
    },

    async pickFiles() {
      const documents = await showFilePicker();
      if (documents === null) {
        return null;
      }
      const files = [];
      for (const pickedItem of documents) {
        files.push(await registerItem(pickedItem));
      }
      return { type: 'files', files, omittedCount: 0 };
    },

    pickPhotos,

    async restoreAccess(uri) {
      if (isBookmarkUri(uri)) {
        bookmarks.invalidatePath(uri);
      } else if (isPhotoUri(uri)) {
        photoLibrary.invalidateAsset(uri);
      } else if (!(await hasPath(getFilePath(uri)))) {
        // A dropped file can be a temporary copy, so its absence proves nothing about the original.
        throw createError(
          ErrorCode.ACCESS_DENIED,
          `temporary access to uri ${uri} has ended`,
        );
      }
      await accessPath(uri, statPath);
    },

    async releaseAccess(uris) {
      for (const uri of uris.filter(isBookmarkUri)) {
        await bookmarks.removeBookmark(uri);
      }
    },
  };

  return {
    sourcePicker,
    sourceReader: createSourceReader({
      accessPath,
      listDirectory,
      statFile,
      getFileIdentity,
    }),
  };
}
