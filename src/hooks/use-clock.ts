import { useStore } from 'zustand';

import { hourStart, MINUTE } from '@/domain/lake-time';
import { deviceStore } from '@/stores/device';

/** Moves on each minute, and on return to the foreground. */
export function useNow(): number {
  return useStore(deviceStore, ({ now }) => now - (now % MINUTE));
}

export function useCurrentHour(): number {
  return useStore(deviceStore, ({ now }) => hourStart(now));
}
