// Long work is written as a generator that yields between short steps, so that
// the same code runs at once or in time slices.
import { throwIfAborted } from './errors';
import { createTimeSlicer } from './timeSlicer';

const ITEMS_PER_STEP = 250;

/** Shared by all runs, so that consecutive runs add up to one slice. */
const timeSlicer = createTimeSlicer();

function visitRange(items, start, end, visitItem) {
  for (let index = start; index < end; index++) {
    visitItem(items[index], index);
  }
}

/** Calls `visitItem(item, index)` for each item. A short array takes one step and does not yield. */
export function* forEachInSteps(items, visitItem) {
  for (let start = 0; start < items.length; start += ITEMS_PER_STEP) {
    if (start > 0) {
      yield;
    }
    const end = Math.min(start + ITEMS_PER_STEP, items.length);
    visitRange(items, start, end, visitItem);
  }
}

export function* mapInSteps(items, mapItem) {
  const results = [];
  yield* forEachInSteps(items, (item, index) => {
    results[index] = mapItem(item, index);
  });
  return results;
}

export function* filterInSteps(items, predicate) {
  const matchingItems = [];
  yield* forEachInSteps(items, item => {
    if (predicate(item)) {
      matchingItems.push(item);
    }
  });
  return matchingItems;
}

export function* countInSteps(items, predicate) {
  let count = 0;
  yield* forEachInSteps(items, item => {
    count += predicate(item) ? 1 : 0;
  });
  return count;
}

/** Returns a Map from each non-null `getKey(item)` to its items, in order. */
export function* groupInSteps(items, getKey) {
  const groups = new Map();
  yield* forEachInSteps(items, item => {
    const key = getKey(item);
    if (key !== null) {
      const group = groups.get(key);
      if (group === undefined) {
        groups.set(key, [item]);
      } else {
        group.push(item);
      }
    }
  });
  return groups;
}

/** Runs the generator `steps` to its end and returns its result. */
export function runSteps(steps) {
  let step = steps.next();
  while (!step.done) {
    step = steps.next();
  }
  return step.value;
}

/** Like runSteps, but in time slices. Rejects with CANCELLED on abort. */
export async function runStepsInTimeSlices(steps, signal) {
  let step = steps.next();
  while (!step.done) {
    if (timeSlicer.isExpired()) {
      await timeSlicer.yieldControl();
    }
    throwIfAborted(signal);
    step = steps.next();
  }
  return step.value;
}
