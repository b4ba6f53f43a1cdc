import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { HOUR } from '@/domain/lake-time';
import type { LakeId } from '@/domain/lakes';
import { clamp } from '@/domain/numbers';
import { hapticTick } from '@/services/haptics';
import { pickedHourStore, pickHour } from '@/stores/picked-hour';

import { useCurrentHour } from './use-clock';

const REST_MS = 120;

function indexOf(time: number | null | undefined, currentHour: number, hourCount: number): number {
  return clamp(((time ?? currentHour) - currentHour) / HOUR, 0, Math.max(hourCount - 1, 0));
}

/** The picked hour's place on a timeline that starts with the current hour. */
export function usePickedIndex(lakeId: LakeId, hourCount: number): number {
  const currentHour = useCurrentHour();
  return useStore(pickedHourStore, (picked) => indexOf(picked[lakeId], currentHour, hourCount));
}

/** The picked index once it has stopped moving, for what should not flash past under a quick drag. */
export function useRestedIndex(lakeId: LakeId, hourCount: number): number {
  const [time, setTime] = useState(() => pickedHourStore.getState()[lakeId]);
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    const unsubscribe = pickedHourStore.subscribe((picked) => {
      clearTimeout(timer);
      timer = setTimeout(setTime, REST_MS, picked[lakeId]);
    });
    return () => {
      unsubscribe();
      clearTimeout(timer);
    };
  }, [lakeId]);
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
