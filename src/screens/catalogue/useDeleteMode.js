import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useCallback, useMemo, useState } from 'react';
import { useApp } from '../../common/AppContext';
import { useRunAction, useShowToast } from '../../common/components/Toast';

/** Row selection and removal. Only shown rows count as selected, so a filter never hides what will be removed. */
export function useDeleteMode(catalogueId, shownEntries) {
  const { actions, strings } = useApp();
  const navigation = useNavigation();
  const runAction = useRunAction();
  const showToast = useShowToast();
  const [markedKeys, setMarkedKeys] = useState(null);
  const isActive = markedKeys !== null;
  const selectedKeys = useMemo(
    () =>
      markedKeys &&
      new Set(
        shownEntries.map(entry => entry.key).filter(key => markedKeys.has(key)),
      ),
    [markedKeys, shownEntries],
  );
  const isAllSelected =
    isActive &&
    selectedKeys.size > 0 &&
    selectedKeys.size === shownEntries.length;
  const exit = () => setMarkedKeys(null);
  // Back only leaves the mode. A reset, which dropped files cause, goes through.
  usePreventRemove(isActive, ({ data }) =>
    data.action.type === 'RESET' ? navigation.dispatch(data.action) : exit(),
  );

  const toggleEntry = useCallback(entryKey => {
    setMarkedKeys(previousKeys => {
      const keys = new Set(previousKeys);
      if (!keys.delete(entryKey)) {
        keys.add(entryKey);
      }
      return keys;
    });
  }, []);

  function toggleAll() {
    const keys = new Set(markedKeys);
    shownEntries.forEach(({ key }) =>
      isAllSelected ? keys.delete(key) : keys.add(key),
    );
    setMarkedKeys(keys);
  }

  function undoRemoval(entryKeys) {
    showToast(null);
    runAction(async () => {
      // The toast outlives the screen, so the catalogue may have been closed.
      await actions.openCatalogue(catalogueId);
      actions.restoreEntries(catalogueId, entryKeys);
    });
  }

  async function removeSelected() {
    const entryKeys = [...selectedKeys];
    if (await runAction(() => actions.removeEntries(catalogueId, entryKeys))) {
      exit();
      showToast({
        message: strings.deleteMode.formatRemoved(entryKeys.length),
        actions: [
          {
            label: strings.deleteMode.undo,
            onPress: () => undoRemoval(entryKeys),
          },
        ],
      });
    }
  }

  return {
    isActive,
    selectedKeys,
    isAllSelected,
    enter: () => setMarkedKeys(new Set()),
    exit,
    toggleEntry,
    toggleAll,
    removeSelected,
  };
}
