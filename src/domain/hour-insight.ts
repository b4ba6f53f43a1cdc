import { AGREE_SPREAD_KN, agreementOf, spreadOf, type Agreement } from './agreement';
import type { ComparedHour } from './comparison';
import { angleBetween } from './direction';
import { exact } from './numbers';
import { isUsable } from './wind-strength';

interface Outlier {
  /** The model's place among the compared ones. */
  index: number;
  windKn: number;
  /** The verdict of the other models. */
  others: Agreement;
}

const SPLIT_ABOVE_DEG = 90;

export function countUsable({ points }: ComparedHour): number {
  return points.filter((point) => point && isUsable(point.windKn)).length;
}

/** The one model that stands apart, and without which the verdict would be better. */
export function findOutlier({ points, modelCount, spreadKn }: ComparedHour): Outlier | null {
  if (modelCount < 3 || spreadKn === null) return null;
  const speeds = points.flatMap((point) => point?.windKn ?? []).sort((a, b) => a - b);
  const withoutLowest = spreadOf(speeds.slice(1)) ?? 0;
  const withoutHighest = spreadOf(speeds.slice(0, -1)) ?? 0;
  const othersSpreadKn = Math.min(withoutLowest, withoutHighest);
  const others = agreementOf(othersSpreadKn);

  // If dropping either end helps as much, no single model is to blame.
  if (agreementOf(withoutLowest) === agreementOf(withoutHighest)) return null;
  const gapKn = exact(spreadKn - othersSpreadKn);
  if (gapKn <= AGREE_SPREAD_KN && gapKn < othersSpreadKn) return null;

  const windKn = withoutLowest < withoutHighest ? Math.min(...speeds) : Math.max(...speeds);
  return { index: points.findIndex((point) => point?.windKn === windKn), windKn, others };
}

/** Light wind wanders all round the compass, so only models with usable wind count. */
export function directionsSplit({ points }: ComparedHour): boolean {
  const directions = points.flatMap((point) =>
    point && isUsable(point.windKn) ? (point.dirDeg ?? []) : [],
  );
  return directions.some((a) => directions.some((b) => angleBetween(a, b) > SPLIT_ABOVE_DEG));
}
