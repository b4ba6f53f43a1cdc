import { useEffect } from 'react';

import { DAY } from '@/domain/lake-time';
import { clamp } from '@/domain/numbers';
import { freshUntil, judgeCapture, type Capture } from '@/domain/webcam';
import { readClock } from '@/stores/device';

import { useNow } from '../use-clock';

/** How old a picture is. It turns stale at the very moment, without waiting for the next minute. */
export function useCapture(capturedAt: number | null): Capture {
  const now = useNow();
  useEffect(() => {
    if (capturedAt === null) return;
    readClock();
    const timer = setTimeout(readClock, clamp(freshUntil(capturedAt) + 1 - Date.now(), 0, DAY));
    return () => clearTimeout(timer);
  }, [capturedAt]);
  return judgeCapture(capturedAt, now);
}
