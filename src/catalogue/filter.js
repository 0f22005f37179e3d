import moment from 'moment';
import { CELL_READERS, getEntryKind } from './cellValues';
import { getIndexesByKey, getEntryValues } from './queryCache';
import { filterBySearchText } from './search';
import { runSteps } from '../runtime/steps';

/**
 * An entry is shown when it passes every active field. `modifiedFrom` and
 * `modifiedTo` are any time in the first and last local day, and `entryKeys` is
 * a Set. A blank cell is outside every range.
 */
export const EMPTY_FILTER = Object.freeze({
  searchText: '',
  kinds: [],
  minSizeBytes: null,
  maxSizeBytes: null,
  modifiedFrom: null,
  modifiedTo: null,
  hasWarning: false,
  entryKeys: null,
});

const getStartOfDay = time =>
  time === null ? null : moment(time).startOf('day').valueOf();
const getEndOfDay = time =>
  time === null ? null : moment(time).endOf('day').valueOf();

function filterByRange(content, indexes, columnKey, min, max) {
  if (min === null && max === null) {
    return indexes;
  }
  const values = runSteps(
    getEntryValues(content, `values:${columnKey}`, CELL_READERS[columnKey]),
  );
  const lowerBound = min ?? -Infinity;
  const upperBound = max ?? Infinity;
  return indexes.filter(index => {
    const value = values[index];
    return value !== null && value >= lowerBound && value <= upperBound;
  });
}

function filterByKinds(content, indexes, kinds) {
  if (kinds.length === 0) {
    return indexes;
  }
  const entryKinds = runSteps(getEntryValues(content, 'kinds', getEntryKind));
  return indexes.filter(index => kinds.includes(entryKinds[index]));
}

/** Keeps the entries whose key is in `keys` if `isIncluded`, and the other entries if not. */
function filterByKeys({ entries }, indexes, keys, isIncluded) {
  const indexesByKey = runSteps(getIndexesByKey(entries));
  const isKept = new Array(entries.length).fill(!isIncluded);
  keys.forEach(key => {
    if (indexesByKey.has(key)) {
      isKept[indexesByKey.get(key)] = isIncluded;
    }
  });
  return indexes.filter(index => isKept[index]);
}

/** Returns those of `allIndexes`, in order, whose entries pass `filter` and are not removed. */
export function filterIndexes(content, allIndexes, filter) {
  let indexes = filterBySearchText(content, allIndexes, filter.searchText);
  indexes = filterByKinds(content, indexes, filter.kinds);
  indexes = filterByRange(
    content,
    indexes,
    'sizeBytes',
    filter.minSizeBytes,
    filter.maxSizeBytes,
  );
  indexes = filterByRange(
    content,
    indexes,
    'modifiedAt',
    getStartOfDay(filter.modifiedFrom),
    getEndOfDay(filter.modifiedTo),
  );
  if (filter.hasWarning) {
    indexes = indexes.filter(
      index => content.entries[index].errorCode !== null,
    );
  }
  if (filter.entryKeys !== null) {
    indexes = filterByKeys(content, indexes, filter.entryKeys, true);
  }
  if (content.removedKeys.size > 0) {
    indexes = filterByKeys(content, indexes, content.removedKeys, false);
  }
  return indexes;
}
