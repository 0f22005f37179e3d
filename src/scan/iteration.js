import { createTimeSlicer } from '../runtime/timeSlicer';

const ITEMS_PER_CLOCK_CHECK = 256;

/** Shared, so that consecutive short loops add up to one slice. */
const timeSlicer = createTimeSlicer();

/** Calls the synchronous `visitItem(item, index)` for each item, and yields between time slices. */
export async function forEachInTimeSlices(items, visitItem) {
  for (let start = 0; start < items.length; start += ITEMS_PER_CLOCK_CHECK) {
    if (start > 0 && timeSlicer.isExpired()) {
      await timeSlicer.yieldControl();
    }
    const end = Math.min(start + ITEMS_PER_CLOCK_CHECK, items.length);
    for (let index = start; index < end; index++) {
      visitItem(items[index], index);
    }
  }
}

export async function filterInTimeSlices(items, predicate) {
  const matches = [];
  await forEachInTimeSlices(items, item => {
    if (predicate(item)) {
      matches.push(item);
    }
  });
  return matches;
}

export async function indexByKey(entries) {
  const entriesByKey = new Map();
  await forEachInTimeSlices(entries, entry =>
    entriesByKey.set(entry.key, entry),
  );
  return entriesByKey;
}
