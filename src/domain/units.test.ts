import fc from 'fast-check';
import { expect, it } from 'vitest';

import { beaufort, shownSpeed, UNITS } from './units';
import { bandOf, BANDS, bandStart, gustLevel } from './wind-strength';

it('reads Beaufort from the standard table', () => {
  expect([0, 10, 10.6, 10.7, 15.5, 15.6, 21, 63.5, 63.6].map((kn) => beaufort(kn))).toEqual([
    0, 3, 3, 4, 4, 5, 6, 11, 12,
  ]);
});

it('converts the stored value, then rounds', () => {
  expect(UNITS.map((unit) => shownSpeed(10.6, unit))).toEqual([11, 19.6, 3]);
});

it('colours every number as the legend says, so that one number never has two colours', () => {
  fc.assert(
    fc.property(fc.nat(7000), fc.constantFrom(...UNITS), (hundredths, unit) => {
      const shown = shownSpeed(hundredths / 100, unit);
      expect(bandOf(hundredths / 100, unit)).toBe(
        BANDS.findLast((band) => bandStart(band, unit) <= shown),
      );
    }),
    { numRuns: 5000 },
  );
  expect(BANDS.map((band) => bandStart(band, 'kn'))).toEqual([0, 4, 7, 11, 16, 21, 28, 34]);
});

it('marks gusts from 25 kn and above 33 kn', () => {
  expect([null, 24.4, 25, 33, 33.6].map((kn) => gustLevel(kn))).toEqual([
    null,
    null,
    'strong',
    'strong',
    'storm',
  ]);
});
