import { CONSENSUS, firedToday, sectorOf, type AlarmRule } from './alarm';
import { compareForecasts, medianPoint } from './comparison';
import { isInSector } from './direction';
import { timeline, type ForecastPoint } from './forecast';
import { daysFromToday, lakeHour } from './lake-time';

/** Nothing rings before this hour, unless the alarm's window starts earlier. */
const WAKING_HOUR = 6;

export type Evaluation =
  | { outcome: 'ring'; match: ForecastPoint }
  | { outcome: 'disabled' | 'firedToday' | 'tooEarly' | 'noMatchToday' };

/** The forecast of the alarm's model, or of every model under consensus. */
type Forecasts = readonly (readonly ForecastPoint[])[];

export function watchesModel({ modelId }: Pick<AlarmRule, 'modelId'>, id: string): boolean {
  return modelId === CONSENSUS || modelId === id;
}

/** The hours that an alarm is held against, from the current one on. */
export function watchedPoints(modelId: string, forecasts: Forecasts, now: number): ForecastPoint[] {
  if (modelId !== CONSENSUS) {
    return timeline(forecasts[0] ?? [], now).flatMap(({ point }) => point ?? []);
  }
  return compareForecasts(forecasts, now)
    .filter(({ modelCount }) => modelCount >= 2)
    .flatMap((hour) => medianPoint(hour) ?? []);
}

function isInWindow({ weekdays, startHour, endHour }: AlarmRule, time: number): boolean {
  const { weekday, hour } = lakeHour(time);
  return weekdays.includes(weekday) && hour >= startHour && hour < endHour;
}

function isWantedWind(rule: AlarmRule, { windKn, gustKn, dirDeg }: ForecastPoint): boolean {
  const sector = sectorOf(rule);
  return (
    windKn >= rule.minWindKn &&
    (rule.maxGustKn === null || (gustKn !== null && Math.max(gustKn, windKn) <= rule.maxGustKn)) &&
    (sector === null || (dirDeg !== null && isInSector(dirDeg, sector)))
  );
}

export function firstMatch(
  rule: AlarmRule,
  points: readonly ForecastPoint[],
): ForecastPoint | null {
  return points.find((point) => isInWindow(rule, point.time) && isWantedWind(rule, point)) ?? null;
}

/** The hour of the day from which an alarm may ring. */
function earliestRingHour({ startHour }: AlarmRule): number {
  return Math.min(WAKING_HOUR, startHour);
}

/** Whether an alarm rings at this instant. Only today counts, so Saturday's wind rings on Saturday. */
export function evaluateAlarm(
  alarm: AlarmRule & { enabled: boolean; lastFiredAt: number | null },
  forecasts: Forecasts,
  now: number,
): Evaluation {
  if (!alarm.enabled) return { outcome: 'disabled' };
  if (firedToday(alarm.lastFiredAt, now)) return { outcome: 'firedToday' };
  if (lakeHour(now).hour < earliestRingHour(alarm)) return { outcome: 'tooEarly' };
  const match = firstMatch(alarm, watchedPoints(alarm.modelId, forecasts, now));
  return match && daysFromToday(match.time, now) === 0
    ? { outcome: 'ring', match }
    : { outcome: 'noMatchToday' };
}
