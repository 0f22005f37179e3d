import { useApp } from '../AppContext';
import { useAnnouncement } from './useAnnouncement';

const STEP_COUNT = 4;

/** Announces `label` when it changes and at every quarter of `fraction`. */
export function useProgressAnnouncement(label, fraction) {
  const { strings } = useApp();
  const step = Math.floor((fraction ?? 0) * STEP_COUNT);
  useAnnouncement(
    step === 0
      ? label
      : `${label}, ${strings.progress.formatPercent(step / STEP_COUNT)}`,
  );
}
