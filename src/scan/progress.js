const REPORT_INTERVAL_MS = 100;

/**
 * Holds the progress of one scan in `values`. `update` reports it at most once
 * per interval, and `startPhase` reports at once. Nothing is reported after `stop`.
 */
export function createProgress(onProgress) {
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
  let reportedAt = 0;
  let isStopped = false;

  function report() {
    reportedAt = Date.now();
    if (!isStopped) {
      onProgress({ ...values });
    }
  }

  return {
    values,
    startPhase(phase, changes) {
      const counters = { completedCount: 0, completedBytes: 0 };
      Object.assign(values, { phase, currentPath: '' }, counters, changes);
      report();
    },
    update(changes) {
      Object.assign(values, changes);
      if (Date.now() - reportedAt >= REPORT_INTERVAL_MS) {
        report();
      }
    },
    stop() {
      isStopped = true;
    },
  };
}
