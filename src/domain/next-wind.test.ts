import { expect, it } from 'vitest';

import { compareForecasts } from './comparison';
import { lakeHour } from './lake-time';
import { findNextWind } from './next-wind';
import { NOW, repeat, series } from '../../test/replies';

// The hours start at 10:00. The sun sets at 21:21 and rises at 05:37.
function nextWind(...models) {
  const found = findNextWind(
    'biel',
    compareForecasts(
      models.map((hours) => series(hours)),
      NOW,
    ),
  );
  return found && { ...found, hours: [lakeHour(found.start).hour, lakeHour(found.end).hour] };
}

it('finds the first two daylight hours at 11 kn as shown', () => {
  expect(nextWind([15, 10.4, 10.5, 17, 12, 3, 20, 20])).toMatchObject({
    kind: 'wind',
    hours: [12, 15],
    minKn: 10.5,
    maxKn: 17,
    gustKn: 22,
    dirDeg: 225,
    agreement: 'unknown',
  });
});

it('takes the median of the models that have data, and the worse agreement on a tie', () => {
  expect(nextWind([12, 12], [13, 14], [null, 8], [])).toMatchObject({
    minKn: 12,
    maxKn: 12.5,
    agreement: 'mixed',
    modelCount: 3,
    usableCount: 2,
  });
});

it('counts an hour as daylight when the sun is up at its middle', () => {
  expect(nextWind(repeat(30, 15)).hours).toEqual([10, 21]);
  expect(nextWind([...repeat(10, 2), ...repeat(13, 15)]).hours).toEqual([6, 9]);
});

it('gives the strongest daylight hour when only the night is windy', () => {
  expect(nextWind([3, 8, ...repeat(9, 2), ...repeat(6, 20)])).toMatchObject({
    kind: 'peak',
    hours: [11, 12],
    maxKn: 8,
  });
  expect(nextWind([0])).toMatchObject({ kind: 'peak', maxKn: 0 });
  expect(nextWind([...repeat(12, null), 20, 20])).toBeNull();
});

it('calls gusts above 33 kn a storm, even for one hour', () => {
  expect(nextWind([20, { windKn: 20, gustKn: 33 }]).kind).toBe('wind');
  expect(nextWind([20, { windKn: 20, gustKn: 34 }]).kind).toBe('storm');
  expect(nextWind([2, { windKn: 20, gustKn: 45 }]).kind).toBe('storm');
});
