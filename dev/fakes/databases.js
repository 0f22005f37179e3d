import { clear, createStore, get } from 'idb-keyval';

export const valueDatabase = createStore('filetally-values', 'values');
export const thumbnailDatabase = createStore(
  'filetally-thumbnails',
  'thumbnails',
);

/** IndexedDB runs transactions in order, so a read resolves after every earlier write. */
export async function waitForStoreWrites() {
  await get('', valueDatabase);
}

export async function clearDatabases() {
  await Promise.all([clear(valueDatabase), clear(thumbnailDatabase)]);
}
