import { useCallback } from 'react';
import { useApp } from '../AppContext';
import { useConfirm } from '../components/Sheet';

/** Returns the callback that explains Android's media location permission before the system asks for it. */
export function useConfirmMediaAccess() {
  const { strings } = useApp();
  const confirm = useConfirm();
  return useCallback(
    () => confirm(strings.photoAccess.rationalePrompt),
    [confirm, strings],
  );
}
