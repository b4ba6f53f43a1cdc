import { area, curveMonotoneX, line } from 'd3-shape';

import { clamp, range } from '@/domain/numbers';
import { beaufort, toKnots, type Unit } from '@/domain/units';

/** The rows of a chart, from the top: day names, the plot, hour labels, and a strip of its own. */
export const CHART = { left: 30, right: 8, top: 18, bottom: 168, strip: 196, height: 210 };

/** Light wind must look light, so the axis never ends below this. */
const LOWEST_TOP_KN = 16;
const HEADROOM = 1.08;
const MAX_STEPS = 4;

export interface ChartScale {
  width: number;
  hourCount: number;
  hourWidth: number;
  /** The left edge of an hour's column, and its middle. */
  edge(index: number): number;
  x(index: number): number;
  y(kn: number): number;
  indexAt(x: number): number;
  /** Round numbers in the user's unit. */
  ticks: { value: number; kn: number }[];
  /** The fewest hours, dividing a day, that lie at least this far apart. */
  hoursPer(spacing: number): number;
}

function tickValues(topKn: number, unit: Unit): number[] {
  if (unit === 'bft') {
    const top = beaufort(topKn);
    // The lowest forces lie too close together to be labelled.
    const lowest = top > 9 ? 4 : 2;
    return [0, ...range(lowest, top + 1).filter((force) => top <= 6 || force % 2 === 0)];
  }
  const top = topKn / toKnots(1, unit);
  const step = [5, 10, 20, 40].find((each) => top / each < MAX_STEPS + 1) ?? 100;
  return range(0, Math.floor(top / step) + 1).map((index) => index * step);
}

export function chartScale(
  width: number,
  hourCount: number,
  peakKn: number,
  unit: Unit,
): ChartScale {
  const topKn = Math.max(peakKn * HEADROOM, LOWEST_TOP_KN);
  const hourWidth = (width - CHART.left - CHART.right) / hourCount;
  const edge = (index: number): number => CHART.left + clamp(index, 0, hourCount) * hourWidth;
  return {
    width,
    hourCount,
    hourWidth,
    edge,
    x: (index) => edge(index + 0.5),
    y: (kn) => CHART.bottom - (kn / topKn) * (CHART.bottom - CHART.top),
    indexAt: (x) => clamp(Math.floor((x - CHART.left) / hourWidth), 0, hourCount - 1),
    ticks: tickValues(topKn, unit).map((value) => ({ value, kn: toKnots(value, unit) })),
    hoursPer: (spacing) => [1, 2, 3, 6, 12].find((hours) => hours * hourWidth >= spacing) ?? 24,
  };
}

/** One speed for each hour. Null is a gap, which breaks the line. */
export type Speeds = readonly (number | null)[];

// A monotone curve never overshoots, so it shows no wind that no model forecast.
export function linePath(scale: ChartScale, speeds: Speeds): string {
  const draw = line<number | null>(
    (_, index) => scale.x(index),
    (kn) => scale.y(kn ?? 0),
  );
  return (
    draw
      .defined((kn) => kn !== null)
      .curve(curveMonotoneX)
      .digits(1)(speeds) ?? ''
  );
}

export function areaPath(scale: ChartScale, upper: Speeds, lower: Speeds = []): string {
  const draw = area<number | null>(
    (_, index) => scale.x(index),
    (_, index) => scale.y(lower[index] ?? 0),
    (kn) => scale.y(kn ?? 0),
  );
  return (
    draw
      .defined((kn) => kn !== null)
      .curve(curveMonotoneX)
      .digits(1)(upper) ?? ''
  );
}

/** A rectangle over the hours from `start` up to `end`. */
export function spanPath(
  scale: ChartScale,
  start: number,
  end: number,
  top: number,
  bottom: number,
): string {
  return `M${scale.edge(start)} ${top}H${scale.edge(end)}V${bottom}H${scale.edge(start)}z`;
}
