import { HOUR, hourStart } from '../src/domain/lake-time';
import { LAKE_IDS } from '../src/domain/lakes';

/** A Thursday, 10:20 at the lakes. */
export const NOW = Date.parse('2026-06-04T08:20:00Z');

export const iso = (instant) => new Date(instant).toISOString();

export const repeat = (count, value) => Array.from({ length: count }, () => value);

/** Hourly points from the hour of `from` on. Each is a speed, a partial point, or null for a gap. */
export function series(hours, from = NOW) {
  return hours.flatMap((hour, index) => {
    if (hour === null) return [];
    const given = typeof hour === 'number' ? { windKn: hour } : hour;
    return {
      time: hourStart(from) + index * HOUR,
      gustKn: given.windKn + 5,
      dirDeg: 225,
      ...given,
    };
  });
}

export function model(id, changes = {}) {
  const facts = {
    provider: 'MeteoSwiss',
    resolutionKm: 2,
    runTime: iso(hourStart(NOW) - 5 * HOUR),
  };
  return { id, name: id.toUpperCase(), isFree: true, ...facts, ...changes };
}

/** The backend's replies for `{ modelId: hours }`, the same on every lake. */
export function repliesFor(forecasts, { from = NOW, locked = [] } = {}) {
  return Object.fromEntries(
    LAKE_IDS.flatMap((lakeId) => [
      [
        `/models?lakeId=${lakeId}`,
        Object.keys(forecasts).map((id) => model(id, { isFree: !locked.includes(id) })),
      ],
      ...Object.entries(forecasts).map(([modelId, hours]) => [
        `/forecast?lakeId=${lakeId}&modelId=${modelId}`,
        series(hours, from).map((point) => ({ ...point, lakeId, modelId, time: iso(point.time) })),
      ]),
    ]),
  );
}

export function alarm(number = 1, changes = {}) {
  return {
    id: `00000000-0000-4000-8000-${String(number).padStart(12, '0')}`,
    lakeId: 'biel',
    minWindKn: 12,
    maxGustKn: null,
    dirFrom: null,
    dirTo: null,
    startHour: 8,
    endHour: 20,
    weekdays: [1, 2, 3, 4, 5, 6, 7],
    modelId: 'icon-ch2',
    enabled: true,
    lastFiredAt: null,
    needsPro: false,
    ...changes,
  };
}

/** The device's storage, as an earlier launch would have left it. */
export function storageFor({ settings, alarms, pro } = {}) {
  const saved = (data) => JSON.stringify({ version: 1, data });
  return {
    ...((settings || pro) && { 'tribise.settings': saved({ isPro: Boolean(pro), ...settings }) }),
    ...(alarms && { 'tribise.alarms': saved({ alarms }) }),
    ...(pro && { 'dev.receipt': '0' }),
  };
}
