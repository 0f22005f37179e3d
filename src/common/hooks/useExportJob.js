import { useState } from 'react';
import { useApp } from '../AppContext';
import { useRunAction, useShowToast } from '../components/Toast';
import { useStopConfirmation } from './useStopConfirmation';
import { useTask } from './useTask';

/** Runs an export as a task. A saved file gives a toast with Open and Share; a failure sets `errorCode`. */
export function useExportJob() {
  const { services, strings } = useApp();
  const task = useTask();
  const showToast = useShowToast();
  const runAction = useRunAction();
  const [errorCode, setErrorCode] = useState(null);
  useStopConfirmation(task, strings.export.stopPrompt);

  function showSavedToast(job) {
    const { exportDestination } = services;
    const shareAction = {
      label: strings.export.share,
      onPress: () =>
        runAction(() => exportDestination.shareFile(job.outputFile)),
    };
    const openFile = () =>
      exportDestination.openFile(job.outputFile).catch(error =>
        showToast({
          tone: 'error',
          message: strings.getErrorMessage(error.code),
          actions: [shareAction],
        }),
      );
    showToast({
      message: strings.export.formatSaved(job),
      actions: [{ label: strings.common.open, onPress: openFile }, shareAction],
    });
  }

  /** `performExport({ signal, onProgress })` resolves to the export job. */
  async function startExport(performExport) {
    setErrorCode(null);
    showToast(null);
    const job = await task.runTask(performExport);
    if (job?.state === 'done') {
      showSavedToast(job);
    } else if (job?.state === 'failed') {
      setErrorCode(job.errorCode);
    } else if (job?.state === 'cancelled') {
      showToast({ tone: 'info', message: strings.export.cancelled });
    }
  }

  return { task, errorCode, startExport };
}
