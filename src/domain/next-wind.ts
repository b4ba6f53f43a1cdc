import { commonestAgreement, type Agreement } from './agreement';
import { medianPoint, type ComparedHour } from './comparison';
import { medianDirection } from './direction';
import { knownGust, type ForecastPoint } from './forecast';
import { HOUR } from './lake-time';
import type { LakeId } from './lakes';
import { runsOf } from './lists';
import { isDaylightHour } from './sun';
import { gustLevel, isUsable } from './wind-strength';

export interface NextWind {
  /**
   * `wind` is a run of usable daylight hours. Without one, `peak` is the strongest daylight hour.
   * With storm gusts, either is a `storm`.
   */
  kind: 'wind' | 'storm' | 'peak';
  start: number;
  /** The end of the last hour. */
  end: number;
  minKn: number;
  maxKn: number;
  gustKn: number | null;
  dirDeg: number | null;
  agreement: Agreement;
  /** The models with data in these hours, and how many of them reach usable wind. */
  modelCount: number;
  usableCount: number;
}

type Hours = [ComparedHour, ...ComparedHour[]];

const SHORTEST_RUN_HOURS = 2;

function countModels(hours: Hours, counts: (point: ForecastPoint) => boolean): number {
  return hours[0].points.filter((_, model) =>
    hours.some(({ points }) => {
      const point = points[model];
      return point ? counts(point) : false;
    }),
  ).length;
}

function summarise(hours: Hours, kind: 'wind' | 'peak'): NextWind {
  const medians = hours.flatMap((hour) => medianPoint(hour) ?? []);
  const speeds = medians.map(({ windKn }) => windKn);
  const gusts = medians.flatMap((point) => knownGust(point) ?? []);
  const gustKn = gusts.length > 0 ? Math.max(...gusts) : null;
  return {
    kind: gustLevel(gustKn) === 'storm' ? 'storm' : kind,
    start: hours[0].time,
    end: hours[0].time + hours.length * HOUR,
    minKn: Math.min(...speeds),
    maxKn: Math.max(...speeds),
    gustKn,
    dirDeg: medianDirection(medians.flatMap(({ dirDeg }) => dirDeg ?? [])),
    agreement: commonestAgreement(hours.map(({ agreement }) => agreement)),
    modelCount: countModels(hours, () => true),
    usableCount: countModels(hours, ({ windKn }) => isUsable(windKn)),
  };
}

/** Null when no daylight hour has data. */
export function findNextWind(lakeId: LakeId, hours: readonly ComparedHour[]): NextWind | null {
  const daytimeKn = ({ time, medianKn }: ComparedHour): number =>
    medianKn !== null && isDaylightHour(lakeId, time) ? medianKn : -Infinity;

  const run = runsOf(hours, (hour) => isUsable(daytimeKn(hour))).find(
    ({ key: usable, items }) => usable && items.length >= SHORTEST_RUN_HOURS,
  );
  if (run) return summarise(run.items, 'wind');

  const strongestKn = Math.max(0, ...hours.map((hour) => daytimeKn(hour)));
  const peak = hours.find((hour) => daytimeKn(hour) === strongestKn);
  return peak ? summarise([peak], 'peak') : null;
}
