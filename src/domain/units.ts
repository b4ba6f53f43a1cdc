import { exact, roundTo } from './numbers';

export const UNITS = ['kn', 'kmh', 'bft'] as const;

export type Unit = (typeof UNITS)[number];

export const KMH_PER_KN = 1.852;
const METRES_PER_SECOND_PER_KN = 0.5144;

export const UNIT_DECIMALS: Record<Unit, number> = { kn: 0, kmh: 1, bft: 0 };

/** The speed in m/s at which each force from 0 to 12 starts. */
const FORCE_STARTS = [0, 0.3, 1.6, 3.4, 5.5, 8, 10.8, 13.9, 17.2, 20.8, 24.5, 28.5, 32.7];

export function beaufort(kn: number): number {
  const speed = exact(kn * METRES_PER_SECOND_PER_KN);
  const next = FORCE_STARTS.findIndex((start) => speed < start);
  return (next === -1 ? FORCE_STARTS.length : next) - 1;
}

export function forceStartKn(force: number): number {
  return (FORCE_STARTS[force] ?? Infinity) / METRES_PER_SECOND_PER_KN;
}

/** The number that the user reads: converted first, then rounded. */
export function shownSpeed(kn: number, unit: Unit): number {
  if (unit === 'bft') return beaufort(kn);
  return roundTo(unit === 'kmh' ? kn * KMH_PER_KN : kn, UNIT_DECIMALS[unit]);
}

/** A number in the user's unit as knots; a force gives the speed at which it starts. */
export function toKnots(value: number, unit: Unit): number {
  if (unit === 'bft') return forceStartKn(value);
  return unit === 'kmh' ? value / KMH_PER_KN : value;
}
