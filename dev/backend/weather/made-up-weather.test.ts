import fc from 'fast-check';
import { expect, it } from 'vitest';

import { compareForecasts } from '@/domain/comparison';
import { HOUR, hourStart } from '@/domain/lake-time';
import { findNextWind } from '@/domain/next-wind';
import { range } from '@/domain/numbers';

import { forecastPoint } from './made-up-weather';
import { modelsOf, scheduledRun } from './models';

it('has wind, calm and models that differ, whenever the app is opened', () => {
  fc.assert(
    fc.property(fc.integer({ min: Date.UTC(2026, 0), max: Date.UTC(2030, 0) }), (now) => {
      const forecasts = modelsOf('biel')
        .filter(({ isFree }) => isFree)
        .map((model) =>
          range(0, 72).map((hour) =>
            forecastPoint(
              'changing',
              'biel',
              model,
              scheduledRun(model, now),
              hourStart(now) + hour * HOUR,
            ),
          ),
        );
      const hours = compareForecasts(forecasts, now);
      expect(findNextWind('biel', hours).kind).not.toBe('peak');
      expect(Math.min(...hours.map(({ medianKn }) => medianKn))).toBeLessThan(5);
      expect(hours.map(({ agreement }) => agreement)).toEqual(
        expect.arrayContaining(['agree', 'mixed']),
      );
    }),
  );
});
