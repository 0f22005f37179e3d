const REPORT_INTERVAL_MS = 100;

/**
 * Returns `reportProgress(values, isForced)`, which passes a copy of `values` to
 * `onProgress` if `isForced` or if the last report is an interval old.
 */
export function throttleProgress(onProgress) {
  let reportedAt = -Infinity;
  return (values, isForced = false) => {
    if (isForced || Date.now() - reportedAt >= REPORT_INTERVAL_MS) {
      reportedAt = Date.now();
      onProgress({ ...values });
    }
  };
}
