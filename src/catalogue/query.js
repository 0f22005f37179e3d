import { filterIndexes } from './filter';
import { getIndexesByKey } from './queryCache';
import { getSearchIndex } from './search';
import { getSortedIndexes } from './sort';
import { runSteps, runStepsInTimeSlices } from '../runtime/steps';

export { EMPTY_FILTER } from './filter';
export { DEFAULT_SORT } from './sort';

/**
 * Returns the entries that pass `filter`, without removed entries, ordered by
 * `sort` (`{ columnKey, isDescending }`). Edited values decide both.
 */
export function queryEntries(content, filter, sort) {
  const { entries } = content;
  const sortedIndexes = runSteps(getSortedIndexes(content, sort));
  return filterIndexes(content, sortedIndexes, filter).map(
    index => entries[index],
  );
}

function* buildCaches(content, sort) {
  yield* getSortedIndexes(content, sort);
  yield* getSearchIndex(content);
  yield* getIndexesByKey(content.entries);
}

/** Does the slow part of queryEntries ahead of it, in time slices. Rejects with CANCELLED on abort. */
export async function prepareQuery(content, sort, signal) {
  await runStepsInTimeSlices(buildCaches(content, sort), signal);
}
