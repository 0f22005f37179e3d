import { del, delMany, entries, set } from 'idb-keyval';
import { createError, ErrorCode } from '../../src/runtime/errors';
import { createMemoryStoreFactory } from '../../test/fakes/memoryStore';
import { valueDatabase } from './databases';

/**
 * Returns `openStore`. The Store is synchronous and outgrows localStorage, so
 * it is loaded into memory once and every write is mirrored to IndexedDB.
 */
export async function loadStoreFactory(conditionStore) {
  const valuesByStoreId = new Map();
  const openMemoryStore = createMemoryStoreFactory(valuesByStoreId);
  for (const [[storeId, key], value] of await entries(valueDatabase)) {
    openMemoryStore(storeId).setString(key, value);
  }

  return storeId => {
    const memoryStore = openMemoryStore(storeId);
    return {
      ...memoryStore,
      setString(key, value) {
        if (conditionStore.getState().isStoreFull) {
          throw createError(
            ErrorCode.DISK_FULL,
            `setString: isStoreFull rejects key ${key}`,
          );
        }
        memoryStore.setString(key, value);
        set([storeId, key], value, valueDatabase);
      },
      removeKey(key) {
        memoryStore.removeKey(key);
        del([storeId, key], valueDatabase);
      },
      deleteStore() {
        const keys = [...(valuesByStoreId.get(storeId)?.keys() ?? [])];
        memoryStore.deleteStore();
        delMany(
          keys.map(key => [storeId, key]),
          valueDatabase,
        );
      },
    };
  };
}
