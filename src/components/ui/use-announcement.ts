import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** A message that is gone sooner than this was not worth interrupting for. */
const SETTLE_MS = 700;

/** Speaks a message as it appears. On phones the alert role alone does not. */
export function useAnnouncement(message: string | null | undefined): void {
  const isFocused = useIsFocused();
  useEffect(() => {
    if (!message || !isFocused) return;
    const timer = setTimeout(() => AccessibilityInfo.announceForAccessibility(message), SETTLE_MS);
    return () => clearTimeout(timer);
  }, [isFocused, message]);
}
