import { thresholdIn } from '@/domain/alarm-speed';
import { compassPoint, shownBearing } from '@/domain/direction';
import type { Language } from '@/domain/language';
import { roundTo } from '@/domain/numbers';
import { KMH_PER_KN, shownSpeed, UNIT_DECIMALS, type Unit } from '@/domain/units';

import { DASH } from './text';
import { LOCALE_TAGS, type Translate } from './translator';

/** Every speed that a user sees or hears goes through here. Speeds come in as knots. */
export interface NumberFormat {
  unitName: string;
  /** With a fixed count of decimals, or with those that the value has. */
  number(value: number, decimals?: number): string;
  bareSpeed(kn: number | null): string;
  speed(kn: number | null): string;
  bareRange(minKn: number, maxKn: number): string;
  range(minKn: number, maxKn: number): string;
  spread(kn: number): string;
  /** One of the app's fixed levels. They lie inside a force, so Beaufort also names the knots. */
  level(kn: number): string;
  bareThreshold(kn: number): string;
  threshold(kn: number): string;
  forceName(force: number): string;
  temperature(celsius: number): string;
  degrees(dirDeg: number): string;
  compassLetters(dirDeg: number): string;
  /** "from south-west" */
  compassWords(dirDeg: number): string;
}

export function createNumberFormat(t: Translate, language: Language, unit: Unit): NumberFormat {
  // Asked once: Intl is slow in Hermes, and no number here is long enough to be grouped.
  const decimalMark = new Intl.NumberFormat(LOCALE_TAGS[language]).format(1.5).charAt(1);
  const forceNames = t('wind.forces', { returnObjects: true });
  const unitName = t(`units.${unit}`);

  const number = (value: number, decimals?: number): string =>
    (decimals === undefined ? String(value) : roundTo(value, decimals).toFixed(decimals)).replace(
      '.',
      decimalMark,
    );
  const bareSpeed = (kn: number | null): string =>
    kn === null ? DASH : number(shownSpeed(kn, unit), UNIT_DECIMALS[unit]);
  const speed = (kn: number | null): string =>
    kn === null ? DASH : `${bareSpeed(kn)} ${unitName}`;
  const bareRange = (minKn: number, maxKn: number): string =>
    [...new Set([bareSpeed(minKn), bareSpeed(maxKn)])].join('–');
  const bareThreshold = (kn: number): string =>
    unit === 'kn' ? number(thresholdIn(unit, kn)) : bareSpeed(kn);

  return {
    unitName,
    number,
    bareSpeed,
    bareRange,
    bareThreshold,
    speed,
    level: (kn) => (unit === 'bft' ? `${speed(kn)} (${kn} ${t('units.kn')})` : speed(kn)),
    range: (minKn, maxKn) => `${bareRange(minKn, maxKn)} ${unitName}`,
    threshold: (kn) => `${bareThreshold(kn)} ${unitName}`,
    // A difference of speeds has no Beaufort force.
    spread: (kn) =>
      unit === 'kmh'
        ? `${number(kn * KMH_PER_KN, 1)} ${unitName}`
        : `${number(kn, 1)} ${t('units.kn')}`,
    forceName: (force) => forceNames[force] ?? '',
    temperature: (celsius) => `${number(celsius, 1)} °C`,
    degrees: (dirDeg) => `${shownBearing(dirDeg)}°`,
    compassLetters: (dirDeg) => t(`compass.letters.${compassPoint(dirDeg)}`),
    compassWords: (dirDeg) => t(`compass.from.${compassPoint(dirDeg)}`),
  };
}
