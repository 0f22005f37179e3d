// A picked item's path can change, so the app sees `bookmark://<id>`, followed
// by the relative path for a directory's descendants. The store holds
// `bookmark:<id>` → { bookmark, path } and the reverse index `path:<path>` → id.
import {
  releaseSecureAccess,
  resolveBookmark,
} from '@react-native-documents/picker';
import uuid from 'react-native-uuid';
import { createError, ErrorCode } from '../../runtime/errors';
import { getFilePath } from '../fileUris';
import { awaitNative } from '../nativeErrors';

const BOOKMARK_SCHEME = 'bookmark://';
const TRASH_PATTERN = /\/\.Trash(es)?\//;

/** The kernel limits how many security-scoped URLs a process has open. */
const MAX_OPEN_SCOPE_COUNT = 256;

export const isBookmarkUri = uri => uri.startsWith(BOOKMARK_SCHEME);

function parseUri(uri) {
  const [id] = uri.slice(BOOKMARK_SCHEME.length).split('/', 1);
  const encodedSuffix = uri.slice(BOOKMARK_SCHEME.length + id.length);
  return { id, pathSuffix: decodeURIComponent(encodedSuffix) };
}

export function createBookmarks(deviceStore) {
  /** Promises of the open scopes' file URIs, least recently used first. */
  const scopesById = new Map();

  function loadRecord(id) {
    return JSON.parse(deviceStore.getString(`bookmark:${id}`) ?? 'null');
  }

  function removePathIndex(id) {
    const record = loadRecord(id);
    if (record && deviceStore.getString(`path:${record.path}`) === id) {
      deviceStore.removeKey(`path:${record.path}`);
    }
  }

  function saveRecord(id, record) {
    removePathIndex(id);
    deviceStore.setString(`bookmark:${id}`, JSON.stringify(record));
    deviceStore.setString(`path:${record.path}`, id);
  }

  async function openScope(id) {
    const record = loadRecord(id);
    if (record === null) {
      throw createError(ErrorCode.ACCESS_DENIED, `id ${id} has no bookmark`);
    }
    const { uri, bookmark } = await awaitNative(
      resolveBookmark(record.bookmark),
    );
    const path = getFilePath(uri);
    if (path !== record.path || bookmark !== record.bookmark) {
      saveRecord(id, { bookmark, path });
    }
    return uri;
  }

  async function closeScope(id) {
    const scope = scopesById.get(id);
    scopesById.delete(id);
    const fileUri = await scope?.catch(() => null);
    // A scope reopened during the wait has replaced this one natively, and must stay open.
    if (fileUri && !scopesById.has(id)) {
      await releaseSecureAccess([fileUri]);
    }
  }

  async function getRootPath(id) {
    const scope = scopesById.get(id) ?? openScope(id);
    scopesById.delete(id);
    scopesById.set(id, scope);
    if (scopesById.size > MAX_OPEN_SCOPE_COUNT) {
      await closeScope(scopesById.keys().next().value);
    }
    try {
      return getFilePath(await scope);
    } catch (error) {
      scopesById.delete(id);
      throw error;
    }
  }

  /** Returns the id last seen at `path`, unless its item has moved elsewhere since. */
  async function findId(path) {
    const id = deviceStore.getString(`path:${path}`);
    if (id === undefined) {
      return null;
    }
    scopesById.delete(id);
    const currentPath = await getRootPath(id).catch(() => path);
    return currentPath === path ? id : null;
  }

  return {
    /** Stores a picked item's bookmark and returns its stable URI. */
    async addBookmark({ uri, bookmark }) {
      const path = getFilePath(uri);
      const id = (await findId(path)) ?? uuid.v4();
      saveRecord(id, { bookmark, path });
      return BOOKMARK_SCHEME + id;
    },

    async resolvePath(uri) {
      const { id, pathSuffix } = parseUri(uri);
      const rootPath = await getRootPath(id);
      // A bookmark follows its item into Recently Deleted.
      if (TRASH_PATTERN.test(rootPath)) {
        throw createError(ErrorCode.NOT_FOUND, `uri ${uri} is in the trash`);
      }
      return rootPath + pathSuffix;
    },

    /** Makes the next `resolvePath` resolve the bookmark again. Reads in progress keep their access. */
    invalidatePath(uri) {
      scopesById.delete(parseUri(uri).id);
    },

    async removeBookmark(uri) {
      const { id } = parseUri(uri);
      await closeScope(id);
      removePathIndex(id);
      deviceStore.removeKey(`bookmark:${id}`);
    },
  };
}
