import { useEffect } from 'react';
import { useStore } from 'zustand';

import { DAY } from '@/domain/lake-time';
import { clamp } from '@/domain/numbers';
import { freshUntil, judgeCapture, type Capture } from '@/domain/webcam';
import { deviceStore, readClock } from '@/stores/device';

/** How old a picture is. It turns stale at the very moment, without waiting for the next minute. */
export function useCapture(capturedAt: number | null): Capture {
  const { now } = useStore(deviceStore);
  useEffect(() => {
    if (capturedAt === null) return;
    readClock();
    const timer = setTimeout(readClock, clamp(freshUntil(capturedAt) + 1 - Date.now(), 0, DAY));
    return () => clearTimeout(timer);
  }, [capturedAt]);
  return judgeCapture(capturedAt, now);
}
