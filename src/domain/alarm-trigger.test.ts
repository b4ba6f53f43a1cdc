import { expect, it } from 'vitest';

import { alarmState } from './alarm';
import { alarmOutlook } from './alarm-outlook';
import { evaluateAlarm } from './alarm-trigger';
import { DAY, HOUR, hourStart } from './lake-time';
import { alarm, NOW, repeat, series } from '../../test/replies';

const outcome = (changes, models, now = NOW) =>
  evaluateAlarm(
    alarm(1, changes),
    models.map((hours) => series(hours, now)),
    now,
  ).outcome;

it.each([
  ['the minimum itself', {}, 12, 'ring'],
  ['just under it', {}, 11.9, 'noMatchToday'],
  ['the start hour', { startHour: 10 }, 15, 'ring'],
  ['the end hour', { endHour: 10 }, 15, 'noMatchToday'],
  ['another weekday', { weekdays: [3, 5] }, 15, 'noMatchToday'],
  ['a gust at the limit', { maxGustKn: 20 }, 15, 'ring'],
  ['a gust over it', { maxGustKn: 19 }, 15, 'noMatchToday'],
  ['a mean over the gust limit', { maxGustKn: 19 }, { windKn: 22, gustKn: 5 }, 'noMatchToday'],
  ['no gust against a limit', { maxGustKn: 40 }, { windKn: 15, gustKn: null }, 'noMatchToday'],
  [
    'no direction against a sector',
    { dirFrom: 0, dirTo: 359 },
    { windKn: 15, dirDeg: null },
    'noMatchToday',
  ],
  ['no direction against any', {}, { windKn: 15, dirDeg: null }, 'ring'],
  ['a sector from 0', { dirFrom: 0, dirTo: 90 }, 15, 'noMatchToday'],
  ['an alarm that is off', { enabled: false }, 15, 'disabled'],
])('%s', (_, changes, hour, expected) => {
  expect(outcome(changes, [[hour]])).toBe(expected);
});

it('previews Saturday’s wind on Thursday, and rings on Saturday', () => {
  const weekend = alarm(1, { weekdays: [6] });
  const forecasts = [series(repeat(72, 15))];
  expect(alarmOutlook(weekend, forecasts, NOW).match.time).toBe(hourStart(NOW) + 46 * HOUR);
  expect(
    [0, 1, 2].map((days) => evaluateAlarm(weekend, forecasts, NOW + days * DAY).outcome),
  ).toEqual(['noMatchToday', 'noMatchToday', 'ring']);
});

it('ignores hours that have passed', () => {
  expect(evaluateAlarm(alarm(), [series([20, 2], NOW - HOUR)], NOW).outcome).toBe('noMatchToday');
});

it('waits for 06:00, or for an earlier window', () => {
  const windy = [repeat(9, 15)];
  expect(outcome({}, windy, NOW - 5 * HOUR)).toBe('tooEarly');
  expect(outcome({}, windy, NOW - 4 * HOUR)).toBe('ring');
  expect(outcome({ startHour: 5 }, windy, NOW - 5 * HOUR)).toBe('ring');
});

it('rings again from midnight at the lakes, on the lakes’ weekday', () => {
  const midnight = Date.parse('2025-06-01T22:00Z');
  const fired = { startHour: 0, endHour: 24, weekdays: [1], lastFiredAt: midnight - 9 * HOUR };
  expect(outcome(fired, [[15]], midnight - 1)).toBe('firedToday');
  expect(outcome(fired, [[15]], midnight)).toBe('ring');
});

it('holds consensus against the median of at least two models', () => {
  const consensus = { modelId: 'consensus' };
  expect(outcome(consensus, [[2], [12], [13]])).toBe('ring');
  expect(outcome(consensus, [[2], [11], [40]])).toBe('noMatchToday');
  expect(outcome(consensus, [[20], []])).toBe('noMatchToday');
});

it('derives the state in its order', () => {
  const fired = alarm(1, { needsPro: true, lastFiredAt: NOW });
  const conditions = [
    { mayNotify: false, isPro: false, now: NOW },
    { mayNotify: true, isPro: false, now: NOW },
    { mayNotify: true, isPro: true, now: NOW },
    { mayNotify: true, isPro: true, now: NOW + DAY },
  ];
  expect(conditions.map((each) => alarmState(fired, each))).toEqual([
    'paused_permission',
    'paused_pro',
    'triggered_today',
    'active',
  ]);
});
