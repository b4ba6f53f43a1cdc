import { MINUTE } from './lake-time';

export interface Webcam {
  id: string;
  title: string;
  imageUrl: string;
  capturedAt: number | null;
}

export type Capture =
  { freshness: 'fresh' | 'stale'; time: number; ageMs: number } | { freshness: 'unknown' };

export const STALE_AFTER_MINUTES = 60;

/** How far a camera's clock may run ahead of ours before its time is not believed. */
const CLOCK_TOLERANCE = 5 * MINUTE;

/** The last instant at which a picture is still fresh. */
export function freshUntil(capturedAt: number): number {
  return capturedAt + STALE_AFTER_MINUTES * MINUTE;
}

export function judgeCapture(capturedAt: number | null, now: number): Capture {
  if (capturedAt === null || capturedAt - now > CLOCK_TOLERANCE) return { freshness: 'unknown' };
  return {
    freshness: now > freshUntil(capturedAt) ? 'stale' : 'fresh',
    time: capturedAt,
    ageMs: Math.max(now - capturedAt, 0),
  };
}

/** Any other scheme could reach into the device's own files. */
export function isWebAddress(imageUrl: string): boolean {
  return /^https?:\/\//i.test(imageUrl);
}
