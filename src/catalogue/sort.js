import { filterInSteps } from '../runtime/steps';
import { getCellValue } from './cellValues';
import { sortIndexes } from './mergeSort';
import { sortByPath } from './pathOrder';
import { getCachedValue } from './queryCache';
import { createSortKeyReader, getSortKeys } from './sortKeys';

const PATH_KEY = 'relativePath';

export const DEFAULT_SORT = Object.freeze({
  columnKey: PATH_KEY,
  isDescending: false,
});

function compareKeys(first, second) {
  if (first === second) {
    return 0;
  }
  return second === null || (first !== null && first < second) ? -1 : 1;
}

/** Defines the ascending order of one column: by cell, then by path, then by index. */
function createComparator({ entries, edits }, columnKey) {
  const readCellKey = createSortKeyReader(columnKey);
  const readPathKey = createSortKeyReader(PATH_KEY);
  function compareCells(firstIndex, secondIndex, readKey) {
    const [first, second] = [entries[firstIndex], entries[secondIndex]].map(
      entry => readKey(entry, edits.get(entry.key)),
    );
    return compareKeys(first, second);
  }
  return (firstIndex, secondIndex) =>
    compareCells(firstIndex, secondIndex, readCellKey) ||
    compareCells(firstIndex, secondIndex, readPathKey) ||
    firstIndex - secondIndex;
}

/** Binary search for the first index in `order` that passes `predicate`. All later ones must pass too. */
function findFirstPosition(order, predicate) {
  let low = 0;
  let high = order.length;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (predicate(order[middle])) {
      high = middle;
    } else {
      low = middle + 1;
    }
  }
  return low;
}

/** Returns `order` with each of `changedIndexes` moved to its position under `compareIndexes`. */
function repositionIndexes(order, changedIndexes, compareIndexes) {
  const newOrder = order.slice();
  for (const index of changedIndexes) {
    newOrder.splice(newOrder.indexOf(index), 1);
  }
  for (const index of changedIndexes) {
    const newPosition = findFirstPosition(
      newOrder,
      otherIndex => compareIndexes(otherIndex, index) > 0,
    );
    newOrder.splice(newPosition, 0, index);
  }
  return newOrder;
}

function* sortByColumn(content, columnKey) {
  const keys = yield* getSortKeys(content, columnKey);
  const pathOrder = yield* getAscendingIndexes(content, PATH_KEY);
  const nonBlankIndexes = yield* filterInSteps(
    pathOrder,
    index => keys[index] !== null,
  );
  const sortedIndexes = yield* sortIndexes(nonBlankIndexes, keys);
  return nonBlankIndexes.length === pathOrder.length
    ? sortedIndexes
    : sortedIndexes.concat(
        yield* filterInSteps(pathOrder, index => keys[index] === null),
      );
}

function getAscendingIndexes(content, columnKey) {
  return getCachedValue(content, `ascending:${columnKey}`, {
    build: () =>
      columnKey === PATH_KEY
        ? sortByPath(content)
        : sortByColumn(content, columnKey),
    update: (order, changedIndexes) =>
      repositionIndexes(
        order,
        changedIndexes,
        createComparator(content, columnKey),
      ),
  });
}

/** Reverses the entries that have a value and leaves the blanks last. */
function reverseNonBlankIndexes(
  { entries, edits },
  ascendingIndexes,
  columnKey,
) {
  const nonBlankCount = findFirstPosition(ascendingIndexes, index => {
    const entry = entries[index];
    return getCellValue(entry, edits.get(entry.key), columnKey) === null;
  });
  return ascendingIndexes
    .slice(0, nonBlankCount)
    .reverse()
    .concat(ascendingIndexes.slice(nonBlankCount));
}

/** Returns the indexes of `content.entries` in sorted order. Descending is the reverse, except that blanks stay last. */
export function* getSortedIndexes(content, { columnKey, isDescending }) {
  const indexes = yield* getAscendingIndexes(content, columnKey);
  return isDescending
    ? reverseNonBlankIndexes(content, indexes, columnKey)
    : indexes;
}
