import { DAY, daysFromToday, HOUR, LAKE_TIME_ZONE, lakeHour, MINUTE } from '@/domain/lake-time';
import type { Language } from '@/domain/language';

import { LOCALE_TAGS, type Translate } from './translator';

/** All in lake time. Days come as they stand inside a sentence. */
export interface TimeFormat {
  /** "08" */
  hour(instant: number): string;
  /** "08:10" */
  clock(instant: number): string;
  /** "24:00", from an hour of the day. */
  fullHour(hour: number): string;
  /** "08–15", from two hours of the day. */
  hourSpan(start: number, end: number): string;
  weekday(weekday: number): string;
  shortWeekday(weekday: number): string;
  /** "today", "tomorrow", "Monday"; in the past "yesterday" or the date. */
  day(instant: number, now: number): string;
  /** "today", "on Monday" */
  onDay(instant: number, now: number): string;
  dayAndClock(instant: number, now: number): string;
  /** The time, with its day when that is not today. */
  stamp(instant: number, now: number): string;
  age(ms: number): string;
}

const twoDigits = (value: number): string => String(value).padStart(2, '0');

export function createTimeFormat(t: Translate, language: Language): TimeFormat {
  const weekdays = t('time.weekdays', { returnObjects: true });
  const shortWeekdays = t('time.shortWeekdays', { returnObjects: true });
  const nearDays = [t('time.yesterday'), t('time.today'), t('time.tomorrow')];
  // French writes "8–15 h", never "08".
  const spanHour = language === 'fr' ? String : twoDigits;
  let dateFormat: Intl.DateTimeFormat | undefined;

  const weekday = (number: number): string => weekdays[number - 1] ?? '';
  const hour = (instant: number): string => twoDigits(lakeHour(instant).hour);
  const clock = (instant: number): string =>
    `${hour(instant)}:${twoDigits(Math.floor((instant % HOUR) / MINUTE))}`;

  function date(instant: number): string {
    dateFormat ??= new Intl.DateTimeFormat(LOCALE_TAGS[language], {
      timeZone: LAKE_TIME_ZONE,
      day: 'numeric',
      month: 'short',
      year: 'numeric',
    });
    return dateFormat.format(instant);
  }

  function day(instant: number, now: number): string {
    const offset = daysFromToday(instant, now);
    return (
      nearDays[offset + 1] ??
      (offset > 0 && offset < 7 ? weekday(lakeHour(instant).weekday) : date(instant))
    );
  }

  const dayAndClock = (instant: number, now: number): string =>
    `${day(instant, now)} ${clock(instant)}`;

  function age(ms: number): string {
    if (ms < MINUTE) return t('time.justNow');
    if (ms < 2 * HOUR) return t('time.minutesAgo', { count: Math.floor(ms / MINUTE) });
    if (ms < DAY) return t('time.hoursAgo', { count: Math.floor(ms / HOUR) });
    return t('time.daysAgo', { count: Math.floor(ms / DAY) });
  }

  return {
    hour,
    clock,
    weekday,
    day,
    dayAndClock,
    age,
    fullHour: (ofDay) => `${twoDigits(ofDay)}:00`,
    hourSpan: (start, end) => t('time.hourSpan', { start: spanHour(start), end: spanHour(end) }),
    shortWeekday: (number) => shortWeekdays[number - 1] ?? '',
    onDay: (instant, now) =>
      daysFromToday(instant, now) > 1
        ? t('time.onWeekday', { weekday: day(instant, now) })
        : day(instant, now),
    stamp: (instant, now) =>
      daysFromToday(instant, now) === 0 ? clock(instant) : dayAndClock(instant, now),
  };
}
