// iOS's security scopes, bookmarks and photo library, as the patched picker,
// file-access, image-picker and camera-roll modules present them.
import { randomUUID } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';
import { createNativeError, device, getSelectedPaths, paths } from './device';

function getFileUrl(filePath) {
  const suffix = fs.statSync(filePath).isDirectory() ? '/' : '';
  return pathToFileURL(filePath).href + suffix;
}

function isInOpenScope(filePath) {
  return (
    filePath !== paths.storage &&
    (device.openScopePaths.has(filePath) ||
      isInOpenScope(path.dirname(filePath)))
  );
}

function resolvePath(nativePath) {
  if (nativePath.startsWith(paths.storage) && !isInOpenScope(nativePath)) {
    throw createNativeError('EACCES');
  }
  return nativePath;
}

function getFileType(stats) {
  if (stats.isSymbolicLink()) {
    return 'symlink';
  }
  return stats.isDirectory() ? 'directory' : 'file';
}

function createStat(filePath) {
  const stats = fs.lstatSync(filePath);
  return {
    filename: path.basename(filePath),
    path: filePath,
    type: getFileType(stats),
    size: stats.size,
    lastModified: stats.mtimeMs,
    created: stats.ctimeMs,
  };
}

function createPickedItem(filePath) {
  const bookmark = randomUUID();
  device.pathsByBookmark.set(bookmark, filePath);
  return {
    uri: getFileUrl(filePath),
    name: path.basename(filePath),
    bookmarkStatus: 'success',
    bookmark,
  };
}

const documentPicker = {
  pickDirectory: async () => createPickedItem(getSelectedPaths()[0]),

  pick: async () => getSelectedPaths().map(createPickedItem),

  async resolveBookmark(bookmark) {
    const filePath = device.pathsByBookmark.get(bookmark);
    if (!filePath || !fs.existsSync(filePath) || !device.isStorageMounted) {
      throw createNativeError('EACCES');
    }
    device.openScopePaths.add(filePath);
    return { uri: getFileUrl(filePath), bookmark };
  },

  async releaseSecureAccess(uris) {
    for (const uri of uris) {
      device.openScopePaths.delete(path.resolve(fileURLToPath(uri)));
    }
    return null;
  },
};

/** `device.assetsById` holds the allowed assets: `{ path, fileName, createdAt, modifiedAt, isInCloud }`. */
export const imagePickerModule = {
  launchImageLibrary(options, callback) {
    if (device.selectedPaths === null) {
      callback({ didCancel: true });
    } else if (device.permissionResult === 'blocked') {
      callback({ errorCode: 'permission' });
    } else {
      const assets = device.selectedAssetIds.map(id =>
        device.assetsById.has(id)
          ? { id, fileName: device.assetsById.get(id).fileName }
          : {},
      );
      callback({ assets });
    }
  },
};

export const cameraRollModule = {
  addListener() {},
  removeListeners() {},
  async getPhotoByInternalID(internalId) {
    const asset = device.assetsById.get(internalId.replace('ph://', ''));
    if (!asset) {
      throw createNativeError('No asset found');
    }
    if (asset.isInCloud) {
      throw createNativeError('Error while getting file path');
    }
    return {
      node: {
        image: { filepath: getFileUrl(asset.path), filename: asset.fileName },
        timestamp: asset.createdAt / 1000,
        modificationTimestamp: asset.modifiedAt / 1000,
      },
    };
  },
};

/** Renames a file or directory. Its bookmarks follow it. */
export function moveItem(sourcePath, targetPath) {
  fs.mkdirSync(path.dirname(targetPath), { recursive: true });
  fs.renameSync(sourcePath, targetPath);
  for (const [bookmark, filePath] of device.pathsByBookmark) {
    if (filePath === sourcePath) {
      device.pathsByBookmark.set(bookmark, targetPath);
    }
  }
}

export const iosPlatform = {
  documentPicker,
  resolvePath,
  createStat,
  grantTemporaryAccess(filePath) {
    device.openScopePaths.add(filePath);
    return { uri: getFileUrl(filePath), name: path.basename(filePath) };
  },
  getChildNativePath: (parentPath, childPath) => childPath,
  endProcess: () => device.openScopePaths.clear(),
  revokeAccess() {
    device.pathsByBookmark.clear();
    device.openScopePaths.clear();
  },
};
