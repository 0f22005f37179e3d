import { throttleProgress } from '../runtime/throttle';

function createProgress(reportProgress) {
  const values = {
    phase: 'listing',
    foundCount: 0,
    completedCount: 0,
    totalCount: 0,
    readCount: 0,
    warningCount: 0,
    completedBytes: 0,
    totalBytes: 0,
    currentPath: '',
  };
  return {
    values,
    startPhase(phase, changes) {
      const counters = { completedCount: 0, completedBytes: 0 };
      Object.assign(values, { phase, currentPath: '' }, counters, changes);
      reportProgress(values, true);
    },
    update(changes) {
      Object.assign(values, changes);
      reportProgress(values);
    },
    startFile(entry) {
      values.currentPath = entry.relativePath;
      reportProgress(values);
    },
    completeFile(entry) {
      values.completedCount += 1;
      values.completedBytes += entry.sizeBytes ?? 0;
      reportProgress(values);
    },
  };
}

/**
 * Resolves to the result of `operation(progress)`. `onProgress` is optional, and
 * is not called once the operation has settled, although an abort leaves file
 * system calls pending.
 */
export async function runWithProgress(onProgress, operation) {
  let listener = onProgress;
  try {
    return await operation(
      createProgress(throttleProgress(values => listener?.(values))),
    );
  } finally {
    listener = undefined;
  }
}
