import { clamp, exact } from './numbers';
import { beaufort, forceStartKn, shownSpeed, toKnots, UNIT_DECIMALS, type Unit } from './units';

/** Colour bands, named by Beaufort force: 1 also holds calm, and 8 everything above it. */
export const BANDS = [1, 2, 3, 4, 5, 6, 7, 8] as const;

export type Band = (typeof BANDS)[number];

export const USABLE_WIND_KN = 11;

/** The levels of the lakes' warning lights. */
export const STRONG_GUST_KN = 25;
export const STORM_GUST_KN = 33;

type GustLevel = 'strong' | 'storm';

/** The force of the number as shown, so that one number never has two colours or names. */
export function shownForce(kn: number, unit: Unit): number {
  return beaufort(toKnots(shownSpeed(kn, unit), unit));
}

export function bandOf(kn: number, unit: Unit): Band {
  return clamp(shownForce(kn, unit), 1, 8) as Band;
}

/** The lowest number that shows in a band's colour. */
export function bandStart(band: Band, unit: Unit): number {
  if (band === 1) return 0;
  if (unit === 'bft') return band;
  const scale = 10 ** UNIT_DECIMALS[unit];
  return Math.ceil(exact((forceStartKn(band) / toKnots(1, unit)) * scale)) / scale;
}

export function isUsable(windKn: number): boolean {
  return shownSpeed(windKn, 'kn') >= USABLE_WIND_KN;
}

/** Judged in whole knots, so that a gust shown as 25 always carries its symbol. */
export function gustLevel(gustKn: number | null): GustLevel | null {
  const shown = shownSpeed(gustKn ?? 0, 'kn');
  if (shown > STORM_GUST_KN) return 'storm';
  return shown >= STRONG_GUST_KN ? 'strong' : null;
}
