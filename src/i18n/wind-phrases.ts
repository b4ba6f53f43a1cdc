import { knownGust, type ForecastPoint } from '@/domain/forecast';
import { lakeHour } from '@/domain/lake-time';
import type { ForecastModel } from '@/domain/models';
import { roundTo } from '@/domain/numbers';
import { gustLevel, USABLE_WIND_KN } from '@/domain/wind-strength';

import type { Locale } from './locale';
import { listed } from './text';

/** "14 kn, gusts 22 kn, from 225°" */
export function spokenWind(
  { t, format }: Locale,
  point: ForecastPoint | null,
  direction: 'degrees' | 'words' = 'degrees',
): string {
  if (!point) return t('wind.noData');
  const { windKn, dirDeg } = point;
  const gustKn = knownGust(point);
  const level = gustLevel(gustKn);
  return listed(
    format.speed(windKn),
    gustKn !== null && t('wind.gustsOf', { speed: format.speed(gustKn) }),
    dirDeg !== null &&
      (direction === 'words'
        ? format.compassWords(dirDeg)
        : t('compass.fromDegrees', { degrees: format.degrees(dirDeg) })),
    level && t(`wind.gustWarning.${level}`),
  );
}

/** "Monday 09:00" */
export function spokenHour({ format }: Locale, time: number): string {
  return `${format.weekday(lakeHour(time).weekday)} ${format.clock(time)}`;
}

/** "3 of 4 models reach 11 kn." */
export function reachSentence({ t, format }: Locale, count: number, total: number): string {
  const speed = format.speed(USABLE_WIND_KN);
  if (total === 1) return t(count === 1 ? 'reach.only' : 'reach.onlyNot', { speed });
  if (count === 0) return t('reach.none', { total, speed });
  if (count < total) return t('reach.some', { count, total, speed });
  return total === 2 ? t('reach.both', { speed }) : t('reach.all', { total, speed });
}

export function resolutionOf({ format }: Locale, { resolutionKm }: ForecastModel): string | null {
  return resolutionKm === null ? null : `${format.number(roundTo(resolutionKm, 1))} km`;
}
