const MIN_SAMPLE_MS = 1500;

function getFraction({
  phase,
  completedCount,
  totalCount,
  completedBytes,
  totalBytes,
}) {
  if (phase === 'listing') {
    return null;
  }
  if (phase === 'saving') {
    return 1;
  }
  if (phase === 'hashing' && totalBytes > 0) {
    return Math.min(completedBytes / totalBytes, 1);
  }
  return totalCount > 0 ? completedCount / totalCount : 0;
}

/** Returns a function that adds `fraction` and `remainingSeconds`, each null while unknown, to a progress update. */
export function createProgressEstimator() {
  let phaseStart = null;
  return (update, now) => {
    const fraction = getFraction(update);
    if (phaseStart?.phase !== update.phase) {
      phaseStart = { phase: update.phase, time: now, fraction };
    }
    const elapsedMs = now - phaseStart.time;
    const isMeasurable =
      elapsedMs >= MIN_SAMPLE_MS && fraction > phaseStart.fraction;
    const remainingSeconds = isMeasurable
      ? ((1 - fraction) / (fraction - phaseStart.fraction)) * (elapsedMs / 1000)
      : null;
    return { ...update, fraction, remainingSeconds };
  };
}
