import { throwIfAborted } from './errors';
import { createTimeSlicer } from './timeSlicer';

/**
 * Calls `processItem(item, index)` for each item, with at most `concurrency`
 * calls pending. After a rejection or an abort it starts no further call, waits
 * for the pending ones and rejects with the first error.
 */
export async function forEachConcurrently(
  items,
  { concurrency, signal },
  processItem,
) {
  const timeSlicer = createTimeSlicer(signal);
  const errors = [];
  let nextIndex = 0;

  async function runWorker() {
    try {
      while (nextIndex < items.length && errors.length === 0) {
        throwIfAborted(signal);
        const index = nextIndex++;
        await processItem(items[index], index);
        if (timeSlicer.isExpired()) {
          await timeSlicer.yieldControl();
        }
      }
    } catch (error) {
      errors.push(error);
    }
  }

  await Promise.all(Array.from({ length: concurrency }, runWorker));
  if (errors.length > 0) {
    throw errors[0];
  }
}
