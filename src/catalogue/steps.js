// Long work is written as a generator that yields between short steps, so that
// the same code runs at once or in time slices.
import { createTimeSlicer } from '../runtime/timeSlicer';

const ITEMS_PER_STEP = 500;

export function* forEachInSteps(items, visitItem) {
  for (let start = 0; start < items.length; start += ITEMS_PER_STEP) {
    const end = Math.min(start + ITEMS_PER_STEP, items.length);
    for (let index = start; index < end; index++) {
      visitItem(items[index], index);
    }
    yield;
  }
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

/** Runs the generator `steps` to its end and returns its result. */
export function runSteps(steps) {
  let step = steps.next();
  while (!step.done) {
    step = steps.next();
  }
  return step.value;
}

/**
 * Like runSteps, but in time slices. It also yields first and last, so that no
 * slice runs on from the caller's own work. Rejects with CANCELLED on abort.
 */
export async function runStepsInTimeSlices(steps, signal) {
  const timeSlicer = createTimeSlicer(signal);
  await timeSlicer.yieldControl();
  let step = steps.next();
  while (!step.done) {
    if (timeSlicer.isExpired()) {
      await timeSlicer.yieldControl();
    }
    step = steps.next();
  }
  await timeSlicer.yieldControl();
  return step.value;
}
