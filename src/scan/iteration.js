import { createTimeSlicer } from '../runtime/timeSlicer';

const ITEMS_PER_CLOCK_CHECK = 256;

/** Calls the synchronous `visitItem(item, index)` for each item, and yields between time slices. */
export async function forEachInTimeSlices(items, visitItem) {
  const timeSlicer = createTimeSlicer();
  for (let start = 0; start < items.length; start += ITEMS_PER_CLOCK_CHECK) {
    const end = Math.min(start + ITEMS_PER_CLOCK_CHECK, items.length);
    for (let index = start; index < end; index++) {
      visitItem(items[index], index);
    }
    if (timeSlicer.isExpired()) {
      await timeSlicer.yieldControl();
    }
  }
}

export async function indexByKey(entries) {
  const entriesByKey = new Map();
  await forEachInTimeSlices(entries, entry =>
    entriesByKey.set(entry.key, entry),
  );
  return entriesByKey;
}
