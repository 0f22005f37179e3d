/** Returns `openStore`, whose stores keep their values in `valuesByStoreId`. */
export function createMemoryStoreFactory(valuesByStoreId = new Map()) {
  function getValues(storeId) {
    if (!valuesByStoreId.has(storeId)) {
      valuesByStoreId.set(storeId, new Map());
    }
    return valuesByStoreId.get(storeId);
  }

  return storeId => ({
    getString: key => valuesByStoreId.get(storeId)?.get(key),
    setString(key, value) {
      getValues(storeId).set(key, value);
    },
    removeKey(key) {
      valuesByStoreId.get(storeId)?.delete(key);
    },
    trimStore() {},
    deleteStore() {
      valuesByStoreId.delete(storeId);
    },
  });
}
