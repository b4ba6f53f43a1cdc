import { useStore } from 'zustand';

import { hourStart } from '@/domain/lake-time';
import { deviceStore } from '@/stores/device';

/** Moves on each minute, and on return to the foreground. */
export function useNow(): number {
  return useStore(deviceStore, ({ now }) => now);
}

export function useCurrentHour(): number {
  return useStore(deviceStore, ({ now }) => hourStart(now));
}
