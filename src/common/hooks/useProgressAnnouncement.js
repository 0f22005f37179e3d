import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useApp } from '../AppContext';

const STEP_COUNT = 4;

/** Announces `label` to screen readers when it changes and at every quarter of `fraction`. */
export function useProgressAnnouncement(label, fraction) {
  const { strings } = useApp();
  const step = Math.floor((fraction ?? 0) * STEP_COUNT);
  const message =
    step === 0
      ? label
      : `${label}, ${strings.progress.formatPercent(step / STEP_COUNT)}`;
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}
