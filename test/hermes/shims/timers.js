/* global HermesInternal */
// The VM's own setTimeout queues a task and ignores the delay.
const queueTask = setTimeout;
const activeTimerIds = new Set();
let lastTimerId = 0;

function startTimer(callback, delayMs = 0, isRepeating) {
  const timerId = ++lastTimerId;
  let dueTime = Date.now() + delayMs;
  function pollTimer() {
    if (activeTimerIds.has(timerId) && Date.now() >= dueTime) {
      dueTime = Date.now() + delayMs;
      if (!isRepeating) {
        activeTimerIds.delete(timerId);
      }
      callback();
    }
    if (activeTimerIds.has(timerId)) {
      queueTask(pollTimer, 0);
    }
  }
  activeTimerIds.add(timerId);
  queueTask(pollTimer, 0);
  return timerId;
}

const stopTimer = timerId => activeTimerIds.delete(timerId);
const queueMicrotask = callback => HermesInternal.enqueueJob(callback);

Object.assign(globalThis, {
  setTimeout: (callback, delayMs, ...args) =>
    startTimer(() => callback(...args), delayMs, false),
  setInterval: (callback, delayMs, ...args) =>
    startTimer(() => callback(...args), delayMs, true),
  clearTimeout: stopTimer,
  clearInterval: stopTimer,
  queueMicrotask,
  // A microtask, as in React Native.
  setImmediate: (callback, ...args) => queueMicrotask(() => callback(...args)),
});
