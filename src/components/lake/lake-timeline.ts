import { timeline, type ForecastHour, type ForecastPoint } from '@/domain/forecast';
import type { LakeId } from '@/domain/lakes';

/** One model's hours on a lake, from the current one on. */
export interface LakeTimeline {
  lakeId: LakeId;
  hours: ForecastHour[];
  /** The length of the axis, which may go on after this model ends. */
  hourCount: number;
}

/** The axis is the same for every model, so it shows where a short one ends. */
export function lakeTimeline(
  lakeId: LakeId,
  points: readonly ForecastPoint[],
  comparedHours: number,
  now: number,
): LakeTimeline {
  const hours = timeline(points, now);
  return { lakeId, hours, hourCount: Math.max(hours.length, comparedHours) };
}
