import { createMMKV } from 'react-native-mmkv';
import { createError, ErrorCode } from '../runtime/errors';

function createStore(storeId) {
  // By default MMKV discards the whole file after a failed integrity check.
  const mmkv = createMMKV({
    id: storeId,
    recoveryStrategy: 'recover-on-error',
  });
  return {
    getString: key => mmkv.getString(key),
    setString(key, value) {
      try {
        mmkv.set(key, value);
      } catch (error) {
        // MMKV reports no cause. A valid write fails when its file cannot grow.
        throw createError(
          ErrorCode.DISK_FULL,
          `writing key ${key} to storeId ${storeId} failed`,
          error,
        );
      }
    },
    removeKey(key) {
      mmkv.remove(key);
    },
    trimStore: () => mmkv.trim(),
    // clearAll shrinks the file to one page. deleteMMKV would free the native
    // instance, which the library's AppState listeners go on calling.
    deleteStore: () => mmkv.clearAll(),
  };
}

/** Returns `openStore`, which keeps one MMKV instance per `storeId`. */
export function createStoreFactory() {
  const storesById = new Map();
  return storeId => {
    if (!storesById.has(storeId)) {
      storesById.set(storeId, createStore(storeId));
    }
    return storesById.get(storeId);
  };
}
