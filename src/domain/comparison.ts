import { agreementOf, spreadOf, type Agreement } from './agreement';
import { medianDirection } from './direction';
import { knownGust, timeline, type ForecastPoint } from './forecast';
import { HOUR, hourStart } from './lake-time';
import { median, range } from './numbers';

export interface ComparedHour {
  time: number;
  /** One entry for each compared model, in their order. */
  points: (ForecastPoint | null)[];
  /** How many of them have data. */
  modelCount: number;
  medianKn: number | null;
  range: { minKn: number; maxKn: number } | null;
  spreadKn: number | null;
  agreement: Agreement;
}

/** Separate medians of speed, gust and direction, each over the models that know it. */
export function medianPoint({ time, points, medianKn }: ComparedHour): ForecastPoint | null {
  if (medianKn === null) return null;
  return {
    time,
    windKn: medianKn,
    gustKn: median(points.flatMap((point) => (point && knownGust(point)) ?? [])),
    dirDeg: medianDirection(points.flatMap((point) => point?.dirDeg ?? [])),
  };
}

function compareHour(time: number, points: (ForecastPoint | null)[]): ComparedHour {
  const present = points.filter((point) => point !== null);
  const speeds = present.map(({ windKn }) => windKn);
  const spreadKn = spreadOf(speeds);
  return {
    time,
    points,
    modelCount: present.length,
    medianKn: median(speeds),
    range: speeds.length > 0 ? { minKn: Math.min(...speeds), maxKn: Math.max(...speeds) } : null,
    spreadKn,
    agreement: agreementOf(spreadKn),
  };
}

/** Joins the models' forecasts by instant, from the current hour on. */
export function compareForecasts(
  forecasts: readonly (readonly ForecastPoint[])[],
  now: number,
): ComparedHour[] {
  const timelines = forecasts.map((points) => timeline(points, now));
  return range(0, Math.max(0, ...timelines.map(({ length }) => length))).map((index) =>
    compareHour(
      hourStart(now) + index * HOUR,
      timelines.map((hours) => hours[index]?.point ?? null),
    ),
  );
}
