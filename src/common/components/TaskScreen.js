import { useEffect, useEffectEvent, useState } from 'react';
import { isCancellation } from '../../runtime/errors';
import { useApp } from '../AppContext';
import { useIsLandscapePhone } from '../hooks/useIsLandscapePhone';
import { useStopConfirmation } from '../hooks/useStopConfirmation';
import { useTask } from '../hooks/useTask';
import { layoutStyles } from '../theme';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { ProgressPanel } from './ProgressPanel';
import { Screen } from './Screen';
import { StatisticsCard } from './StatisticsCard';
import { Caption } from './Text';

/**
 * Runs `performTask({ signal, onProgress })` on mount, with progress, Cancel and
 * retry. `onFinish` receives the result, or null if the task rejects as cancelled.
 * `text` holds `title`, `cancelNote`, `failedTitle` and `stopPrompt`.
 */
export function TaskScreen({
  text,
  getPhaseTitle,
  getStatistics,
  canRetry = true,
  performTask,
  onFinish,
}) {
  const { strings } = useApp();
  const task = useTask();
  const isLandscapePhone = useIsLandscapePhone();
  const [result, setResult] = useState(undefined);
  const [error, setError] = useState(null);
  useStopConfirmation(task, text.stopPrompt);

  function startTask() {
    setError(null);
    task
      .runTask(performTask)
      .then(setResult, taskError =>
        isCancellation(taskError) ? setResult(null) : setError(taskError),
      );
  }

  const handleMount = useEffectEvent(startTask);
  useEffect(() => handleMount(), []);

  // `onFinish` may navigate, so it waits for the render in which the task no longer blocks navigation.
  const handleResult = useEffectEvent(onFinish);
  useEffect(() => {
    if (result !== undefined) {
      handleResult(result);
    }
  }, [result]);

  if (error !== null) {
    return (
      <Screen title={text.title}>
        <EmptyState
          badgeIcon="exclamation-thick"
          tone="error"
          title={text.failedTitle}
          message={strings.getErrorMessage(error.code)}
        >
          {canRetry && (
            <Button
              icon="refresh"
              label={strings.common.retry}
              onPress={startTask}
            />
          )}
        </EmptyState>
      </Screen>
    );
  }

  return (
    <Screen
      title={text.title}
      leading={null}
      footer={
        <>
          <Button
            variant="secondary"
            label={strings.common.cancel}
            disabled={task.isCancelling}
            onPress={task.cancelTask}
          />
          {!isLandscapePhone && (
            <Caption style={layoutStyles.centeredText}>
              {text.cancelNote}
            </Caption>
          )}
        </>
      }
    >
      <ProgressPanel
        title={
          task.isCancelling
            ? strings.common.stopping
            : getPhaseTitle(task.progress.phase ?? 'listing')
        }
        progress={task.progress}
      >
        {getStatistics && (
          <StatisticsCard statistics={getStatistics(task.progress)} />
        )}
      </ProgressPanel>
    </Screen>
  );
}
