// The observable state and the stores behind it. Actions change either only
// through these functions.
import { createStore } from 'zustand/vanilla';
import { createError, ErrorCode } from '../runtime/errors';
import { openAppStorage } from '../storage/appStorage';
import { openCatalogueStorage } from '../storage/catalogueStorage';
import { createDefaultSettings, mergeSettings } from './settings';

function markInterrupted(catalogue) {
  return catalogue.status === 'scanning'
    ? { ...catalogue, status: 'partial', partialReason: 'interrupted' }
    : catalogue;
}

/** Damaged settings fall back to the defaults, since they hold none of the user's work. */
function readStoredSettings(appStorage) {
  try {
    return appStorage.readSettings();
  } catch (error) {
    if (error.code === ErrorCode.DATA_CORRUPT) {
      return {};
    }
    throw error;
  }
}

function loadStoredState(openStore) {
  try {
    const appStorage = openAppStorage(openStore);
    return {
      appStorage,
      ...appStorage.readIndex(),
      storedSettings: readStoredSettings(appStorage),
      loadError: null,
    };
  } catch (error) {
    return {
      catalogues: [],
      pendingDeletions: [],
      storedSettings: {},
      loadError: error.code ?? ErrorCode.IO_FAILED,
    };
  }
}

export function createRepository({ openStore, region }) {
  const loaded = loadStoredState(openStore);
  const { appStorage, loadError } = loaded;
  const storagesById = new Map();
  let { pendingDeletions } = loaded;

  const store = createStore(() => ({
    settings: mergeSettings(
      createDefaultSettings(region),
      loaded.storedSettings,
    ),
    catalogues: loaded.catalogues.map(markInterrupted),
    contentById: {},
    loadError,
  }));

  function assertWritable() {
    if (loadError !== null) {
      throw createError(loadError, `store is read-only after ${loadError}`);
    }
  }

  function findCatalogue(id) {
    return store.getState().catalogues.find(catalogue => catalogue.id === id);
  }

  function getCatalogue(id) {
    const catalogue = findCatalogue(id);
    if (catalogue === undefined) {
      throw createError(ErrorCode.NOT_FOUND, `catalogue ${id} does not exist`);
    }
    return catalogue;
  }

  function getStorage(id) {
    if (!storagesById.has(id)) {
      storagesById.set(id, openCatalogueStorage(openStore, id));
    }
    return storagesById.get(id);
  }

  /** Returns the catalogues with `patch` applied to one. A new `updatedAt` moves it to the front. */
  function patchCatalogues(id, patch) {
    const patched = { ...getCatalogue(id), ...patch };
    const { catalogues } = store.getState();
    return patch.updatedAt === undefined
      ? catalogues.map(catalogue => (catalogue.id === id ? patched : catalogue))
      : [patched, ...catalogues.filter(catalogue => catalogue.id !== id)];
  }

  function writeIndex(catalogues, deletions = pendingDeletions) {
    assertWritable();
    appStorage.writeIndex({ catalogues, pendingDeletions: deletions });
    pendingDeletions = deletions;
  }

  function tryWriteIndex(catalogues) {
    try {
      writeIndex(catalogues);
    } catch {
      // The next successful write stores the whole index.
    }
  }

  function publish(catalogues, id, content) {
    const { contentById } = store.getState();
    store.setState({
      catalogues,
      contentById: content ? { ...contentById, [id]: content } : contentById,
    });
  }

  return {
    store,
    assertWritable,
    findCatalogue,
    getCatalogue,
    getStorage,
    writeIndex,
    findContent: id => store.getState().contentById[id],
    getPendingDeletions: () => pendingDeletions,

    /** Returns the source in the shape of a `sourcePicker` result. */
    getSource(id) {
      const { sourceType: type, sourceUri: uri } = getCatalogue(id);
      return type === 'directory'
        ? { type, uri }
        : { type, files: getStorage(id).readPickedFiles() };
    },

    commitSettings(settings) {
      assertWritable();
      appStorage.writeSettings(settings);
      store.setState({ settings });
    },

    /**
     * Writes the record, then calls `writeContent()`, then publishes both.
     * If a write throws, the state is unchanged.
     */
    commitCatalogue(id, patch, content, writeContent = () => {}) {
      const catalogues = patchCatalogues(id, patch);
      writeIndex(catalogues);
      try {
        writeContent();
      } catch (error) {
        tryWriteIndex(store.getState().catalogues);
        throw error;
      }
      publish(catalogues, id, content);
    },

    /** Publishes a change that holds whether or not it can be written, because start-up or opening derives it again. */
    publishCatalogue(id, patch, content) {
      const catalogues = patchCatalogues(id, patch);
      tryWriteIndex(catalogues);
      publish(catalogues, id, content);
    },

    publishContent(id, content) {
      publish(store.getState().catalogues, id, content);
    },

    unloadContent(id) {
      const contentById = { ...store.getState().contentById };
      delete contentById[id];
      store.setState({ contentById });
    },

    deleteStorage(id) {
      getStorage(id).deleteStorage();
      storagesById.delete(id);
    },

    trimIndex: () => appStorage.trimStorage(),
  };
}
