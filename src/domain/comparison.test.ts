import fc from 'fast-check';
import { expect, it } from 'vitest';

import { compareForecasts, medianPoint } from './comparison';
import { pointAt } from './forecast';
import { countUsable, directionsSplit, findOutlier } from './hour-insight';
import { HOUR } from './lake-time';
import { NOW, repeat, series } from '../../test/replies';

const hourOf = (models) =>
  compareForecasts(
    models.map((hour) => series([hour])),
    NOW,
  )[0];

it.each([
  [[1.4, 4.4], 'agree'],
  [[1.3, 8.3], 'mixed'],
  [[0, 3.1], 'mixed'],
  [[0, 7.1], 'disagree'],
  [[null, 14, 16], 'agree'],
  [[null, 14], 'unknown'],
])('models at %j: %s', (speeds, agreement) => {
  expect(hourOf(speeds).agreement).toBe(agreement);
});

it('keeps a spread of exactly 3 or 7 kn inside its band, at any speed', () => {
  fc.assert(
    fc.property(fc.nat(600), (tenths) => {
      const verdicts = [30, 31, 70, 71].map(
        (gap) => hourOf([tenths / 10, (tenths + gap) / 10]).agreement,
      );
      expect(verdicts).toEqual(['agree', 'mixed', 'mixed', 'disagree']);
    }),
  );
});

it('joins models by instant, from the current hour, and for three days at most', () => {
  const hours = compareForecasts(
    [series([1, 2, 3], NOW - HOUR), series(repeat(700, 9), NOW + HOUR)],
    NOW,
  );
  expect(hours.slice(0, 3).map(({ points }) => points.map((point) => point?.windKn))).toEqual([
    [2, undefined],
    [3, 9],
    [undefined, 9],
  ]);
  expect(hours).toHaveLength(73);
});

it('never takes another hour for now', () => {
  expect(pointAt(series([5, null, 7], NOW - HOUR), NOW)).toBeNull();
});

it('keeps unknown gusts and directions out of the medians', () => {
  const hour = hourOf([
    { windKn: 14, gustKn: 9, dirDeg: null },
    { windKn: 10, gustKn: null, dirDeg: 350 },
    { windKn: 12, gustKn: 20, dirDeg: 10 },
  ]);
  expect(medianPoint(hour)).toMatchObject({ windKn: 12, gustKn: 20, dirDeg: 0 });
});

it.each([
  [[12, null, 13, 22, 14], 3],
  [[2, 12, 15, 17], 0],
  [[10, 14, 18], undefined],
  [[10, 10, 13, 17, 17.2], undefined],
  [[5, 20], undefined],
  [[10, 10, 12], undefined],
])('the outlier of %j is number %s', (speeds, index) => {
  expect(findOutlier(hourOf(speeds))?.index).toBe(index);
});

it('counts usable wind as shown in knots, and minds directions only there', () => {
  expect(countUsable(hourOf([10.4, 10.5, null, 20]))).toBe(2);
  expect(directionsSplit(hourOf([{ windKn: 14, dirDeg: 50 }, 14]))).toBe(true);
  expect(directionsSplit(hourOf([{ windKn: 4, dirDeg: 50 }, 14]))).toBe(false);
});
