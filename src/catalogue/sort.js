import { getColumn } from './columns';
import { getCachedValue, getRowValues } from './queryCache';
import { createSortKeyReader } from './sortKeys';

export const DEFAULT_SORT = Object.freeze({
  columnKey: 'relativePath',
  isDescending: false,
});

const INDEXES_PER_STEP = 8192;

function getSortKeys(content, columnKey) {
  const readKey = createSortKeyReader(getColumn(columnKey));
  return getRowValues(content, `sortKeys:${columnKey}`, readKey);
}

/** Merges the two sorted runs of `width` indexes at `start` from `source` into `target`. */
function mergeRuns(source, target, start, width, keys, isDescending) {
  const middle = Math.min(start + width, source.length);
  const end = Math.min(middle + width, source.length);
  let left = start;
  let right = middle;
  let position = start;
  while (left < middle && right < end) {
    const leftKey = keys[source[left]];
    const rightKey = keys[source[right]];
    const isRightFirst = isDescending ? rightKey > leftKey : rightKey < leftKey;
    target[position++] = isRightFirst ? source[right++] : source[left++];
  }
  while (left < middle) {
    target[position++] = source[left++];
  }
  while (right < end) {
    target[position++] = source[right++];
  }
}

/** A stable merge sort with blanks last. Unlike Array.prototype.sort, it can pause. */
function* sortIndexes(indexes, keys, isDescending) {
  const blankIndexes = indexes.filter(index => keys[index] === null);
  let source = indexes.filter(index => keys[index] !== null);
  let target = source.slice();
  for (let width = 1; width < source.length; width *= 2) {
    for (let start = 0; start < source.length; start += 2 * width) {
      if (start % INDEXES_PER_STEP === 0) {
        yield;
      }
      mergeRuns(source, target, start, width, keys, isDescending);
    }
    [source, target] = [target, source];
  }
  return source.concat(blankIndexes);
}

function compareKeys(first, second, isDescending) {
  if (first === second) {
    return 0;
  }
  if (first === null || second === null) {
    return first === null ? 1 : -1;
  }
  return first < second === isDescending ? 1 : -1;
}

/** Returns `order` with each of `changedIndexes` moved to its position under `compareIndexes`. */
function repositionIndexes(order, changedIndexes, compareIndexes) {
  const newOrder = order.slice();
  for (const index of changedIndexes) {
    newOrder.splice(newOrder.indexOf(index), 1);
  }
  for (const index of changedIndexes) {
    let low = 0;
    let high = newOrder.length;
    while (low < high) {
      const middle = (low + high) >>> 1;
      if (compareIndexes(newOrder[middle], index) < 0) {
        low = middle + 1;
      } else {
        high = middle;
      }
    }
    newOrder.splice(low, 0, index);
  }
  return newOrder;
}

/** Returns the indexes of `content.entries` in sorted order. Equal cells stay in path order. */
export function* getSortedIndexes(content, { columnKey, isDescending }) {
  const keys = yield* getSortKeys(content, columnKey);
  const pathKeys = yield* getSortKeys(content, DEFAULT_SORT.columnKey);
  const compareIndexes = (first, second) =>
    compareKeys(keys[first], keys[second], isDescending) ||
    compareKeys(pathKeys[first], pathKeys[second], false) ||
    first - second;

  return yield* getCachedValue(content, `order:${columnKey}:${isDescending}`, {
    *build() {
      const indexes =
        columnKey === DEFAULT_SORT.columnKey
          ? content.entries.map((_, index) => index)
          : yield* getSortedIndexes(content, DEFAULT_SORT);
      return yield* sortIndexes(indexes, keys, isDescending);
    },
    update: (order, changedIndexes) =>
      repositionIndexes(order, changedIndexes, compareIndexes),
  });
}
