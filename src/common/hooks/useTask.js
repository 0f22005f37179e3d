import { useCallback, useEffect, useRef, useState } from 'react';
import { useApp } from '../AppContext';
import { createProgressEstimator } from '../progressEstimator';

const INITIAL_PROGRESS = {
  phase: null,
  fraction: null,
  remainingSeconds: null,
};

/**
 * Runs one cancellable task at a time and keeps the screen awake meanwhile.
 * `runTask(({ signal, onProgress }) => promise)` resolves to the task's result,
 * or to undefined if a task is already running. Unmounting aborts the task.
 */
export function useTask() {
  const { services } = useApp();
  const [progress, setProgress] = useState(INITIAL_PROGRESS);
  const [isRunning, setIsRunning] = useState(false);
  const [isCancelling, setIsCancelling] = useState(false);
  const abortControllerRef = useRef(null);

  useEffect(() => () => abortControllerRef.current?.abort(), []);

  const runTask = useCallback(
    async task => {
      if (abortControllerRef.current !== null) {
        return undefined;
      }
      abortControllerRef.current = new AbortController();
      const { signal } = abortControllerRef.current;
      const estimateProgress = createProgressEstimator();
      setProgress(INITIAL_PROGRESS);
      setIsRunning(true);
      setIsCancelling(false);
      services.systemUi.setKeepAwake(true);
      try {
        return await task({
          signal,
          onProgress(update) {
            // A cancelled task still reports its final save, which would read as 100%.
            if (!signal.aborted) {
              setProgress(estimateProgress(update, Date.now()));
            }
          },
        });
      } finally {
        services.systemUi.setKeepAwake(false);
        abortControllerRef.current = null;
        setIsRunning(false);
      }
    },
    [services],
  );

  const cancelTask = useCallback(() => {
    abortControllerRef.current?.abort();
    setIsCancelling(true);
  }, []);

  return { isRunning, progress, isCancelling, runTask, cancelTask };
}
