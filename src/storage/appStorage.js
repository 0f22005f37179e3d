import { COLUMN_KEYS } from '../catalogue/columns';
import { readDocument, requireArray, writeDocument } from './storedDocument';

/** Appends, as hidden, the columns that were added after `catalogue` was stored. */
function addNewColumns(catalogue) {
  const storedKeys = new Set(
    requireArray(catalogue.columnOrder, 'columnOrder'),
  );
  const newKeys = COLUMN_KEYS.filter(key => !storedKeys.has(key));
  return {
    ...catalogue,
    columnOrder: [...catalogue.columnOrder, ...newKeys],
    hiddenColumns: [...catalogue.hiddenColumns, ...newKeys],
  };
}

/** Opens the store that start-up reads. Reads throw DATA_CORRUPT or UNSUPPORTED_VERSION. */
export function openAppStorage(openStore) {
  const store = openStore('app');
  return {
    readSettings: () =>
      readDocument(store, 'settings', fields => fields.settings) ?? {},
    writeSettings: settings => writeDocument(store, 'settings', { settings }),
    readIndex: () =>
      readDocument(store, 'index', ({ catalogues, pendingDeletions }) => ({
        catalogues: requireArray(catalogues, 'catalogues').map(addNewColumns),
        pendingDeletions: requireArray(pendingDeletions, 'pendingDeletions'),
      })) ?? { catalogues: [], pendingDeletions: [] },
    writeIndex: ({ catalogues, pendingDeletions }) =>
      writeDocument(store, 'index', { catalogues, pendingDeletions }),
    trimStorage: () => store.trimStore(),
  };
}
