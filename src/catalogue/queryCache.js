// Values that a query derives from every entry are cached for as long as
// `content.entries` lives. The generators are steps (see runtime/steps.js).
import { forEachInSteps, mapInSteps } from '../runtime/steps';
import { getEntryEdits } from './cellValues';

/** Past this many changed entries, building again is cheaper than updating. */
const MAX_UPDATED_ENTRY_COUNT = 20;

const cachesByEntries = new WeakMap();

function getCache(entries) {
  if (!cachesByEntries.has(entries)) {
    cachesByEntries.set(entries, { indexesByKey: null, records: new Map() });
  }
  return cachesByEntries.get(entries);
}

/** Returns a Map from each entry key to its index in `entries`. */
export function* getIndexesByKey(entries) {
  const cache = getCache(entries);
  if (cache.indexesByKey === null) {
    const indexesByKey = new Map();
    yield* forEachInSteps(entries, (entry, index) =>
      indexesByKey.set(entry.key, index),
    );
    cache.indexesByKey = indexesByKey;
  }
  return cache.indexesByKey;
}

function* findChangedIndexes({ entries, edits }, previousEdits) {
  const indexesByKey = yield* getIndexesByKey(entries);
  return [...new Set([...previousEdits.keys(), ...edits.keys()])]
    .filter(key => edits.get(key) !== previousEdits.get(key))
    .map(key => indexesByKey.get(key))
    .filter(index => index !== undefined);
}

/**
 * Returns the value cached as `name`, brought up to date with `content.edits`.
 * `build()` is a generator. `update(value, changedIndexes)` returns a new value
 * and leaves `value` intact, because a suspended build may be reading it.
 */
export function* getCachedValue(content, name, { build, update }) {
  const { records } = getCache(content.entries);
  const record = records.get(name);
  if (record?.edits === content.edits) {
    return record.value;
  }
  const changedIndexes =
    record && (yield* findChangedIndexes(content, record.edits));
  const value =
    changedIndexes && changedIndexes.length <= MAX_UPDATED_ENTRY_COUNT
      ? update(record.value, changedIndexes)
      : yield* build();
  records.set(name, { edits: content.edits, value });
  return value;
}

/** Returns the cached array of `computeValue(entry, entryEdits)` for each entry. */
export function getEntryValues(content, name, computeValue) {
  const { entries, edits } = content;
  const computeEntryValue = entry =>
    computeValue(entry, getEntryEdits(edits, entry));

  return getCachedValue(content, name, {
    build: () => mapInSteps(entries, computeEntryValue),
    update(previousValues, changedIndexes) {
      const values = previousValues.slice();
      for (const index of changedIndexes) {
        values[index] = computeEntryValue(entries[index]);
      }
      return values;
    },
  });
}
