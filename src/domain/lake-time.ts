export const MINUTE = 60_000;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

export const LAKE_TIME_ZONE = 'Europe/Zurich';

/** An hour as the clocks at the lakes show it. */
export interface LakeHour {
  /** Calendar days since 1970, to compare and count days. */
  day: number;
  dayOfMonth: number;
  /** 1 for Monday to 7 for Sunday. */
  weekday: number;
  hour: number;
}

// Only the hour is asked of Intl: Hermes formats slowly, and mislabels parts on iOS.
const hourFormat = new Intl.DateTimeFormat('en-GB', {
  timeZone: LAKE_TIME_ZONE,
  hour: '2-digit',
  hour12: false,
});

const knownHours = new Map<number, LakeHour>();

export function hourStart(instant: number): number {
  return Math.floor(instant / HOUR) * HOUR;
}

function readLakeHour(start: number): LakeHour {
  const hour = Number.parseInt(hourFormat.format(start), 10) % 24;
  const offsetHours = (hour - new Date(start).getUTCHours() + 24) % 24;
  const wallClock = new Date(start + offsetHours * HOUR);
  return {
    day: Math.floor(wallClock.getTime() / DAY),
    dayOfMonth: wallClock.getUTCDate(),
    weekday: wallClock.getUTCDay() || 7,
    hour,
  };
}

export function lakeHour(instant: number): LakeHour {
  const start = hourStart(instant);
  const known = knownHours.get(start) ?? readLakeHour(start);
  knownHours.set(start, known);
  return known;
}

/** 0 for today, 1 for tomorrow, −1 for yesterday. */
export function daysFromToday(instant: number, now: number): number {
  return lakeHour(instant).day - lakeHour(now).day;
}
