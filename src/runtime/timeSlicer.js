import { throwIfAborted } from './errors';

const TIME_SLICE_MS = 20;

/** React Native runs `setImmediate` as a microtask, so only a timer lets input and rendering through. */
export function yieldToEventLoop() {
  return new Promise(resolve => setTimeout(resolve, 0));
}

/**
 * Splits a long loop into time slices. `isExpired` is synchronous, so a loop
 * pays for a promise only when it yields:
 *
 *     if (timeSlicer.isExpired()) await timeSlicer.yieldControl();
 *
 * `yieldControl` rejects with CANCELLED once `signal` is aborted. Concurrent
 * callers share one yield, or each would start a slice of its own back to back.
 */
export function createTimeSlicer(signal) {
  let startedAt = Date.now();
  let pendingYield = null;

  async function startNextSlice() {
    await yieldToEventLoop();
    pendingYield = null;
    startedAt = Date.now();
  }

  return {
    // The difference is negative after the system clock is set back.
    isExpired: () => Math.abs(Date.now() - startedAt) >= TIME_SLICE_MS,
    async yieldControl() {
      pendingYield ??= startNextSlice();
      await pendingYield;
      throwIfAborted(signal);
    },
  };
}
