import { getTimes } from 'suncalc';

import { DAY, HOUR, lakeHour } from './lake-time';
import { LAKE_POSITIONS, type LakeId } from './lakes';

interface SunTimes {
  sunrise: number;
  sunset: number;
}

export type Light = 'beforeSunrise' | 'day' | 'afterSunset';

const knownDays = new Map<string, SunTimes>();

function calculateSunTimes(lakeId: LakeId, day: number): SunTimes {
  const { lat, lon } = LAKE_POSITIONS[lakeId];
  const { sunrise, sunset } = getTimes(new Date(day * DAY + DAY / 2), lat, lon);
  return { sunrise: Number(sunrise), sunset: Number(sunset) };
}

/** Sunrise and sunset on the lake's day that holds the instant. */
export function sunTimes(lakeId: LakeId, instant: number): SunTimes {
  const { day } = lakeHour(instant);
  const key = `${lakeId}/${day}`;
  const known = knownDays.get(key) ?? calculateSunTimes(lakeId, day);
  knownDays.set(key, known);
  return known;
}

export function lightAt(lakeId: LakeId, instant: number): Light {
  const { sunrise, sunset } = sunTimes(lakeId, instant);
  if (instant < sunrise) return 'beforeSunrise';
  return instant < sunset ? 'day' : 'afterSunset';
}

/** An hour is daylight when the sun is up at its middle. */
export function isDaylightHour(lakeId: LakeId, start: number): boolean {
  return lightAt(lakeId, start + HOUR / 2) === 'day';
}
