import { createStore } from 'zustand/vanilla';

const STORAGE_KEY = 'previewConditions';

/** The simulated state of the device. docs/development.md describes each field. */
export const DEFAULT_CONDITIONS = Object.freeze({
  device: null,
  colorScheme: null,
  fontScale: 1,
  photoStatus: 'granted',
  allowedPhotoPaths: null,
  hasAndroidLocationRule: false,
  isSourceLost: false,
  unreadableNames: [],
  latencyMs: 0,
  pausedOperations: [],
  isDiskFull: false,
  isStoreFull: false,
  isViewerMissing: false,
  hasManyFiles: false,
  hasManyImages: false,
  hasAddedFiles: false,
  hasModifiedFiles: false,
  hasDeletedFiles: false,
  hasCorruptFile: false,
});

/**
 * Returns a zustand store that outlives a reload of the tab. A new tab starts
 * from the JSON object in the URL's `conditions` parameter.
 */
export function createConditionStore() {
  const initialJson =
    sessionStorage.getItem(STORAGE_KEY) ??
    new URLSearchParams(location.search).get('conditions');
  const conditionStore = createStore(() => DEFAULT_CONDITIONS);
  conditionStore.subscribe(conditions =>
    sessionStorage.setItem(STORAGE_KEY, JSON.stringify(conditions)),
  );
  setConditions(conditionStore, JSON.parse(initialJson) ?? {});
  return conditionStore;
}

export function setConditions(conditionStore, changes) {
  for (const name of Object.keys(changes)) {
    if (!(name in DEFAULT_CONDITIONS)) {
      throw new Error(`condition "${name}" is not in DEFAULT_CONDITIONS`);
    }
  }
  conditionStore.setState(changes);
}
