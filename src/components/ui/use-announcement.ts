import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Speaks a message as it appears. On phones the alert role alone does not. */
export function useAnnouncement(message: string | null | undefined): void {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}
