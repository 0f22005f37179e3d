// A content URI is stable as it is, and the system keeps the access grants.
import { releaseLongTermAccess, types } from '@react-native-documents/picker';
import { Platform } from 'react-native';
import {
  formatLabel,
  hasLastingAccess,
  showDirectoryPicker,
  showFilePicker,
} from './documentPicker';
import { getBaseName, getFilePath, isFileUri } from './fileUris';
import { listPath, statPath } from './nativeFiles';
import { createSourceReader } from './sourceReader';

const ANDROID_11_API_LEVEL = 30;
const STORAGE_TREE_PREFIX =
  'content://com.android.externalstorage.documents/tree/';

/** The system evicts the oldest grant past its limit. A quarter of it is kept for directories. */
function getMaxFileGrantCount() {
  const systemLimit = Platform.Version >= ANDROID_11_API_LEVEL ? 512 : 128;
  return systemLimit * 0.75;
}

/** Only the storage provider's document ids, `<volume>:<path>`, hold a readable path. */
function getDirectoryLabel(uri, name) {
  if (!uri.startsWith(STORAGE_TREE_PREFIX)) {
    return name;
  }
  const documentId = decodeURIComponent(uri.slice(STORAGE_TREE_PREFIX.length));
  return formatLabel(documentId.slice(documentId.indexOf(':') + 1)) || name;
}

const getNativePath = uri => (isFileUri(uri) ? getFilePath(uri) : uri);

async function statFile(uri) {
  return { uri, ...(await statPath(getNativePath(uri))) };
}

/** A file has one URI per directory grant that covers it, all with one document id. */
async function getFileIdentity(uri) {
  return uri.replace(/\/tree\/[^/]+(?=\/document\/)/, '');
}

async function pickDirectory() {
  const directory = await showDirectoryPicker();
  if (directory === null) {
    return null;
  }
  const { uri, name } = await statFile(directory.uri);
  return { type: 'directory', uri, name, label: getDirectoryLabel(uri, name) };
}

async function pickDocuments(sourceType, mimeType) {
  const documents = await showFilePicker({
    type: mimeType,
    maxPersistedGrants: getMaxFileGrantCount(),
  });
  if (documents === null) {
    return null;
  }
  const files = documents.map(pickedItem => ({
    uri: pickedItem.uri,
    name: pickedItem.name ?? getBaseName(decodeURIComponent(pickedItem.uri)),
    isAccessTemporary: !hasLastingAccess(pickedItem),
  }));
  return { type: sourceType, files, omittedCount: 0 };
}

export function createSourceAccess() {
  return {
    sourceReader: createSourceReader({
      accessPath: (uri, operation) => operation(getNativePath(uri)),
      listDirectory: listPath,
      statFile,
      getFileIdentity,
    }),
    sourcePicker: {
      pickDirectory,
      pickFiles: () => pickDocuments('files', types.allFiles),
      // The system photo picker removes GPS data, renames files and gives no lasting access.
      pickPhotos: () => pickDocuments('photos', types.images),
      async restoreAccess(uri) {
        await statFile(uri);
      },
      async releaseAccess(uris) {
        await releaseLongTermAccess(uris);
      },
    },
  };
}
