// Android's storage provider and access grants, as the patched picker and
// file-access modules present them.
import fs from 'node:fs';
import path from 'node:path';
import { Platform } from 'react-native';
import {
  createNativeError,
  device,
  getSelectedPaths,
  getStoragePath,
  paths,
} from './device';

const PROVIDER_URI = 'content://com.android.externalstorage.documents';

const getDocumentId = filePath =>
  encodeURIComponent(`primary:${path.relative(paths.storage, filePath)}`);
const getDocumentUri = filePath =>
  `${PROVIDER_URI}/document/${getDocumentId(filePath)}`;
const getGrantUri = uri => uri.replace(/(\/tree\/[^/]+)\/.*/, '$1');

function persistGrant(uri) {
  device.persistedUris.add(uri);
  if (device.persistedUris.size > (Platform.Version >= 30 ? 512 : 128)) {
    device.persistedUris.delete(device.persistedUris.values().next().value);
  }
}

function resolvePath(nativePath) {
  if (!nativePath.startsWith('content://')) {
    return nativePath;
  }
  const grantUri = getGrantUri(nativePath);
  if (
    !device.persistedUris.has(grantUri) &&
    !device.temporaryUris.has(grantUri)
  ) {
    throw createNativeError('EACCES', 'Permission Denial');
  }
  if (!device.isStorageMounted) {
    throw createNativeError('EACCES', 'No root for primary');
  }
  const documentId = decodeURIComponent(nativePath.split('/').pop());
  return getStoragePath(documentId.slice('primary:'.length));
}

function createStat(filePath, nativePath) {
  const stats = fs.statSync(filePath);
  const fileMimeType = filePath.endsWith('.txt')
    ? 'text/plain'
    : 'application/octet-stream';
  return {
    filename: path.basename(filePath),
    path: nativePath,
    type: stats.isDirectory() ? 'directory' : 'file',
    mimeType: stats.isDirectory()
      ? 'vnd.android.document/directory'
      : fileMimeType,
    size: stats.size,
    lastModified: Math.floor(stats.mtimeMs),
  };
}

function grantTemporaryAccess(filePath) {
  const uri = getDocumentUri(filePath);
  device.temporaryUris.add(uri);
  return { uri, name: path.basename(filePath) };
}

const documentPicker = {
  async pickDirectory() {
    const uri = `${PROVIDER_URI}/tree/${getDocumentId(getSelectedPaths()[0])}`;
    persistGrant(uri);
    return { uri, bookmarkStatus: 'success' };
  },

  pick: async ({ maxPersistedGrants = Infinity }) =>
    getSelectedPaths().map(filePath => {
      const file = {
        ...grantTemporaryAccess(filePath),
        type: null,
        nativeType: null,
      };
      if (
        !device.persistedUris.has(file.uri) &&
        device.persistedUris.size >= maxPersistedGrants
      ) {
        return file;
      }
      persistGrant(file.uri);
      return { ...file, bookmarkStatus: 'success' };
    }),

  async releaseLongTermAccess(uris) {
    return uris.map(uri => ({
      uri,
      status: device.persistedUris.delete(uri) ? 'success' : 'error',
    }));
  },
};

export const androidPlatform = {
  documentPicker,
  resolvePath,
  createStat,
  grantTemporaryAccess,
  getChildNativePath: (parentUri, childPath) =>
    `${getGrantUri(parentUri)}/document/${getDocumentId(childPath)}`,
  endProcess: () => device.temporaryUris.clear(),
  revokeAccess: () => device.persistedUris.clear(),
};
