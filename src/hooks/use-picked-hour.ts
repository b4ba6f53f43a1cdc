import { startTransition, useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { HOUR } from '@/domain/lake-time';
import type { LakeId } from '@/domain/lakes';
import { clamp } from '@/domain/numbers';
import { hapticTick } from '@/services/haptics';
import { pickedHourStore, pickHour } from '@/stores/picked-hour';

import { useCurrentHour } from './use-clock';

const DELAYS = {
  /** At once, but no faster than numbers can be read. */
  readable: (sinceLastMs: number): number => Math.max(100 - sinceLastMs, 0),
  /** Once the pick has stopped moving. */
  atRest: (): number => 120,
};

function indexOf(time: number | null | undefined, currentHour: number, hourCount: number): number {
  return clamp(((time ?? currentHour) - currentHour) / HOUR, 0, Math.max(hourCount - 1, 0));
}

/** The picked hour's place on a timeline that starts with the current hour. */
export function usePickedIndex(lakeId: LakeId, hourCount: number): number {
  const currentHour = useCurrentHour();
  return useStore(pickedHourStore, (picked) => indexOf(picked[lakeId], currentHour, hourCount));
}

/** The picked index at a slower pace, which leaves the frames of a quick drag to the cursor. */
export function usePacedIndex(
  lakeId: LakeId,
  hourCount: number,
  pace: keyof typeof DELAYS,
): number {
  const [time, setTime] = useState(() => pickedHourStore.getState()[lakeId]);
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    let followedAt = -Infinity;
    const unsubscribe = pickedHourStore.subscribe((picked) => {
      const follow = (): void => {
        followedAt = performance.now();
        startTransition(() => setTime(picked[lakeId]));
      };
      clearTimeout(timer);
      timer = setTimeout(follow, DELAYS[pace](performance.now() - followedAt));
    });
    return () => {
      unsubscribe();
      clearTimeout(timer);
    };
  }, [lakeId, pace]);
  return indexOf(time, useCurrentHour(), hourCount);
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
