import { usePreventRemove } from '@react-navigation/native';
import { useConfirm } from '../components/Sheet';

/** While `task` runs, turns every way of going back into the question `prompt`, and cancels the task on yes. */
export function useStopConfirmation(task, prompt) {
  const confirm = useConfirm();
  usePreventRemove(task.isRunning, async () => {
    if (await confirm(prompt)) {
      task.cancelTask();
    }
  });
}
