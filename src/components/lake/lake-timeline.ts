import type { ForecastHour } from '@/domain/forecast';
import type { LakeId } from '@/domain/lakes';

/** One model's hours on a lake, from the current one on. */
export interface LakeTimeline {
  lakeId: LakeId;
  hours: ForecastHour[];
  /** The length of the axis, which may go on after this model ends. */
  hourCount: number;
}
