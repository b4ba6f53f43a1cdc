import type { AlarmRule } from './alarm';
import { firstMatch, watchedPoints } from './alarm-trigger';
import { earlyEnd, type ForecastPoint } from './forecast';

export interface AlarmOutlook {
  match: ForecastPoint | null;
  /** Set when "no match" speaks for less than three days. */
  endsEarlyAt: number | null;
}

/** The trigger rule, looking over all three days. Null without a forecast to look at. */
export function alarmOutlook(
  rule: AlarmRule,
  forecasts: readonly (readonly ForecastPoint[])[],
  now: number,
): AlarmOutlook | null {
  const points = watchedPoints(rule.modelId, forecasts, now);
  if (points.length === 0) return null;
  return { match: firstMatch(rule, points), endsEarlyAt: earlyEnd(points, now) };
}
