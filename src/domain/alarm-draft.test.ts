import fc from 'fast-check';
import { expect, it } from 'vitest';

import { checkDraft } from './alarm-draft';
import { stepSpeed, thresholdIn } from './alarm-speed';
import { alarm } from '../../test/replies';

const check = (changes, context?) =>
  checkDraft(
    { ...alarm(), minWind: '12', maxGust: null, dirFrom: '', dirTo: '', ...changes },
    { unit: 'kn', saved: null, modelFault: null, ...context },
  );

it.each(['12,5', '12.5', ' 12.5 ', '12, 5', '12.5 kn', '12,5KN'])('reads %j as 12.5', (minWind) => {
  expect(check({ minWind }).rule.minWindKn).toBe(12.5);
});

it.each([
  [{ minWind: '12,5,1' }, { minWind: 'minWindNotNumber' }],
  [{ minWind: '' }, { minWind: 'minWindNotNumber' }],
  [{ minWind: '20 km/h' }, { minWind: 'minWindNotNumber' }],
  [{ minWind: '0.9' }, { minWind: 'minWindRange' }],
  [{ minWind: '-5' }, { minWind: 'minWindRange' }],
  [{ minWind: '60.1' }, { minWind: 'minWindRange' }],
  [{ maxGust: '8' }, { maxGust: 'maxGustBelowWind' }],
  [{ dirFrom: '20' }, { sector: 'sectorNotDegrees' }],
  [{ dirFrom: '-20', dirTo: '20' }, { sector: 'sectorNotDegrees' }],
  [{ dirFrom: '20', dirTo: '361' }, { sector: 'sectorNotDegrees' }],
  [{ dirFrom: '90', dirTo: '90' }, { sector: 'sectorEqualEnds' }],
  [{ weekdays: [] }, { weekdays: 'noWeekday' }],
  [{ startHour: 20 }, { hours: 'emptyWindow' }],
])('refuses %j', (changes, problems) => {
  expect(check(changes)).toEqual({ rule: null, problems });
});

it('stores 0–360 as any, and takes 0 as a value', () => {
  expect(check({ dirFrom: '0', dirTo: '360°' }).rule).toMatchObject({ dirFrom: null, dirTo: null });
  expect(check({ dirFrom: '300', dirTo: '360' }).rule).toMatchObject({ dirFrom: 300, dirTo: 0 });
});

it('rounds a Beaufort range inward, and offers forces 2 to 11', () => {
  const { rule } = check({ minWind: '4', maxGust: '6' }, { unit: 'bft' });
  expect(rule).toMatchObject({ minWindKn: 10.7, maxGustKn: 27.02 });
  expect([stepSpeed(2, -1, 'bft'), stepSpeed(11, 1, 'bft')]).toEqual([2, 11]);
  expect(
    ['1', '12', '4.5'].map((minWind) => check({ minWind }, { unit: 'bft' }).problems.minWind),
  ).toEqual(['minWindRange', 'minWindRange', 'notAForce']);
});

it('reopens every speed that it accepts as it was typed, within 1–60 kn', () => {
  const tenths = (min, max) => fc.integer({ min, max }).map((value) => value / 10);
  const typed = fc.oneof(
    fc.tuple(fc.constant('kn'), tenths(10, 600)),
    fc.tuple(fc.constant('kmh'), tenths(19, 1111)),
    fc.tuple(fc.constant('bft'), fc.integer({ min: 2, max: 11 })),
  );
  fc.assert(
    fc.property(typed, ([unit, value]) => {
      const { minWindKn, maxGustKn } = check(
        { minWind: `${value}`, maxGust: `${value}` },
        { unit },
      ).rule;
      expect([thresholdIn(unit, minWindKn), thresholdIn(unit, maxGustKn)]).toEqual([value, value]);
      expect(minWindKn >= 1 && minWindKn <= 60).toBe(true);
    }),
    { numRuns: 2000 },
  );
});

it('keeps an untouched speed exact in another unit', () => {
  expect(check({ minWind: '22.2' }, { unit: 'kmh', saved: alarm() }).rule.minWindKn).toBe(12);
  expect(check({ minWind: '4' }, { unit: 'bft', saved: alarm() }).rule.minWindKn).toBe(12);
});

it('takes a gust limit that reads the same as the minimum', () => {
  expect(
    check({ minWind: '22.2', maxGust: '22.2' }, { unit: 'kmh', saved: alarm() }).rule,
  ).toMatchObject({ minWindKn: 12, maxGustKn: 12 });
});
