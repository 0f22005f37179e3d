import { createEntryStorage } from './entryStorage';
import { readDocument, requireArray, writeDocument } from './storedDocument';

/** Opens the store of one catalogue. Reads throw DATA_CORRUPT or UNSUPPORTED_VERSION. */
export function openCatalogueStorage(openStore, catalogueId) {
  const store = openStore(`catalogue-${catalogueId}`);

  /** Each of these values is `{ version, items }`. Maps are stored as pairs, since any text is a valid key. */
  const readItems = (key, createCollection) =>
    readDocument(store, key, ({ items }) =>
      createCollection(requireArray(items, 'items')),
    ) ?? createCollection([]);
  const writeItems = (key, collection) =>
    writeDocument(store, key, { items: [...collection] });

  return {
    ...createEntryStorage(store, catalogueId),
    readEdits: () => readItems('edits', items => new Map(items)),
    writeEdits: edits => writeItems('edits', edits),
    readRemovedKeys: () => readItems('removedKeys', items => new Set(items)),
    writeRemovedKeys: removedKeys => writeItems('removedKeys', removedKeys),
    readPickedFiles: () => readItems('pickedFiles', items => items),
    writePickedFiles: files => writeItems('pickedFiles', files),
    deleteStorage: () => store.deleteStore(),
  };
}
