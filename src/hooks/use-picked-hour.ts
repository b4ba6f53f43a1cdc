import { useStore } from 'zustand';

import { HOUR } from '@/domain/lake-time';
import type { LakeId } from '@/domain/lakes';
import { clamp } from '@/domain/numbers';
import { hapticTick } from '@/services/haptics';
import { pickedHourStore, pickHour } from '@/stores/picked-hour';

import { useCurrentHour } from './use-clock';

/** The picked hour's place on a timeline that starts with the current hour. */
export function usePickedIndex(lakeId: LakeId, hourCount: number): number {
  const currentHour = useCurrentHour();
  return useStore(pickedHourStore, (picked) =>
    clamp(((picked[lakeId] ?? currentHour) - currentHour) / HOUR, 0, Math.max(hourCount - 1, 0)),
  );
}

export function usePickIndex(lakeId: LakeId, hourCount: number): (index: number) => void {
  const currentHour = useCurrentHour();
  return (index) => {
    const time = currentHour + clamp(index, 0, hourCount - 1) * HOUR;
    if (time === pickedHourStore.getState()[lakeId]) return;
    hapticTick();
    pickHour(lakeId, time);
  };
}
