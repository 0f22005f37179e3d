import { useApp } from '../../common/AppContext';
import { useRunAction, useShowToast } from '../../common/components/Toast';

/** Returns a function that restores every removed row. */
export function useRestoreRemoved(catalogue, content) {
  const { actions, strings } = useApp();
  const runAction = useRunAction();
  const showToast = useShowToast();
  return async () => {
    if (
      await runAction(() =>
        actions.restoreEntries(catalogue.id, [...content.removedKeys]),
      )
    ) {
      showToast({
        message: strings.deleteMode.formatRestored(catalogue.removedCount),
      });
    }
  };
}
