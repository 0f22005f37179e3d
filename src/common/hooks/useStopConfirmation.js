import { usePreventRemove } from '@react-navigation/native';
import { useEffect } from 'react';
import { useConfirm } from '../components/Sheet';
import { useDismissSheet } from '../components/SheetProvider';

/** While `task` runs, turns every way of going back into the question `prompt`, and cancels the task on yes. */
export function useStopConfirmation(task, prompt) {
  const confirm = useConfirm();
  const dismissSheet = useDismissSheet();
  usePreventRemove(task.isRunning, async () => {
    if (await confirm(prompt)) {
      task.cancelTask();
    }
  });
  // The question has no meaning once the task has ended.
  useEffect(
    () => (task.isRunning ? dismissSheet : undefined),
    [task.isRunning, dismissSheet],
  );
}
