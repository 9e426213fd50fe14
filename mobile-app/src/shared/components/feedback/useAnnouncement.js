import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Has the screen reader speak `message`, which `role="alert"` alone does only in a browser. */
export function useAnnouncement(message) {
  useEffect(() => {
    if (typeof message === 'string') AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}
