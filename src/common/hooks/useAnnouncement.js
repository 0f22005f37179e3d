import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Reads `message` out to screen reader users whenever it changes. An alert role alone is silent on iOS and Android. */
export function useAnnouncement(message) {
  useEffect(() => {
    if (message) {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message]);
}
