import { MAX_ALARM_KN, MIN_ALARM_KN } from './alarm';
import { clamp, exact, roundTo } from './numbers';
import { beaufort, forceStartKn, toKnots, type Unit } from './units';
import { STRONG_GUST_KN } from './wind-strength';

export type SpeedBound = 'minimum' | 'limit';

/** What can be entered as a minimum in each unit and still lies within 1–60 kn. */
export function speedLimits(unit: Unit): { min: number; max: number } {
  return {
    min: thresholdIn(unit, MIN_ALARM_KN) + (unit === 'bft' ? 1 : 0),
    max: thresholdIn(unit, MAX_ALARM_KN),
  };
}

/** A threshold keeps its decimal in knots too: 12.5 was typed, and 13 would be untrue. */
export function thresholdIn(unit: Unit, kn: number): number {
  return unit === 'bft' ? beaufort(kn) : roundTo(kn / toKnots(1, unit), 1);
}

/** A force spans many knots: a minimum is its start and a limit its end, rounded inward. */
export function thresholdKn(value: number, unit: Unit, bound: SpeedBound): number {
  if (unit !== 'bft') return roundTo(toKnots(value, unit), 2);
  return bound === 'minimum'
    ? Math.ceil(forceStartKn(value) * 100) / 100
    : Math.floor(forceStartKn(value + 1) * 100) / 100;
}

const TYPED_UNITS = { kn: /kn|kts?/i, kmh: /km\/?h/i, bft: /bft/i, degrees: /°/ };

/** Reads a number as people type it: "12,5", " 12.5 kn", "200°". Null when it is not one. */
export function parseTypedNumber(text: string, unit: keyof typeof TYPED_UNITS): number | null {
  const [number = '', ...afterUnit] = text.trim().split(TYPED_UNITS[unit]);
  const cleaned = number
    .split(/[.,]/)
    .map((part) => part.trim())
    .join('.');
  return /^-?(?:\d+(?:\.\d*)?|\.\d+)$/.test(cleaned) && afterUnit.join('') === ''
    ? Number(cleaned)
    : null;
}

/** The next whole number up or down that can be entered. */
export function stepSpeed(value: number, step: 1 | -1, unit: Unit): number {
  const { min, max } = speedLimits(unit);
  const next = step > 0 ? Math.floor(exact(value)) + 1 : Math.ceil(exact(value)) - 1;
  return clamp(next, Math.ceil(min), Math.floor(max));
}

/** Gusts on these lakes run to nearly twice the mean, so a lower limit would seldom be met. */
export function suggestedGustLimit(minimum: number, unit: Unit): number {
  const limitKn = clamp(2 * toKnots(minimum, unit), STRONG_GUST_KN, MAX_ALARM_KN);
  return Math.round(thresholdIn(unit, limitKn));
}
