import { daysFromToday, HOUR, hourStart } from './lake-time';

/** One model's wind for one hour. Instants are milliseconds since 1970 throughout the app. */
export interface ForecastPoint {
  /** The start of the hour. */
  time: number;
  windKn: number;
  /** As the model gave it. Show it through `knownGust`. */
  gustKn: number | null;
  /** Where the wind comes from. */
  dirDeg: number | null;
}

/** An hour on a timeline. Without a point it is a gap. */
export interface ForecastHour {
  time: number;
  point: ForecastPoint | null;
}

/** Three days, one of which may have 25 hours. */
const HORIZON_HOURS = 73;

/** Forecasts whose ends lie closer together than this count as equally long. */
const FEW_HOURS = 3;

/** Some models report gusts below the mean, which cannot be. */
export function knownGust({ windKn, gustKn }: ForecastPoint): number | null {
  return gustKn !== null && gustKn >= windKn ? gustKn : null;
}

export function pointAt(points: readonly ForecastPoint[], instant: number): ForecastPoint | null {
  const start = hourStart(instant);
  return points.find(({ time }) => time === start) ?? null;
}

/** Every hour from the current one to the last of these ordered points within three days. */
export function timeline(points: readonly ForecastPoint[], now: number): ForecastHour[] {
  const start = hourStart(now);
  const hours: ForecastHour[] = [];
  for (const point of points) {
    if (point.time >= start + HORIZON_HOURS * HOUR) break;
    for (let time = start + hours.length * HOUR; time <= point.time; time += HOUR) {
      hours.push({ time, point: time === point.time ? point : null });
    }
  }
  return hours;
}

/** The last hour of a forecast that stops before the evening of the third day, else null. */
export function earlyEnd(points: readonly ForecastPoint[], now: number): number | null {
  const last = points.at(-1)?.time;
  return last !== undefined && daysFromToday(last + FEW_HOURS * HOUR, now) < 3 ? last : null;
}

/** The place of the longest other forecast, or −1 when none goes on for long enough to matter. */
export function furtherForecast(
  points: readonly ForecastPoint[],
  others: readonly (readonly ForecastPoint[])[],
  now: number,
): number {
  const lengths = others.map((other) => timeline(other, now).length);
  return lengths.indexOf(Math.max(timeline(points, now).length + FEW_HOURS, ...lengths));
}
