import fc from 'fast-check';
import { expect, it } from 'vitest';

import { angleBetween, bearing, isInSector, medianDirection, namedWind } from './direction';
import { range } from './numbers';

it.each([
  [[340, 350, 10, 20], 0],
  [[100, 110, 210, 215, 220], 210],
  [[0], 0],
  [[30, 30], 30],
  [[350, 30], 10],
  [[90, 270], null],
  [[0, 120, 240], null],
  [[], null],
])('the median of %j is %s', (directions, median) => {
  expect(medianDirection(directions)).toBe(median);
});

it('finds the bearing with the least total distance, wherever north lies', () => {
  fc.assert(
    fc.property(
      fc.array(fc.nat(359), { minLength: 1, maxLength: 15 }),
      fc.nat(359),
      (directions, turn) => {
        const median = medianDirection(directions);
        fc.pre(median !== null);
        const total = (from) => directions.reduce((sum, to) => sum + angleBetween(from, to), 0);
        expect(total(median)).toBe(Math.min(...range(0, 360).map((each) => total(each))));
        expect(medianDirection(directions.map((each) => bearing(each + turn)))).toBe(
          bearing(median + turn),
        );
      },
    ),
    { numRuns: 500 },
  );
});

it('wraps a sector past north, with both ends included', () => {
  expect(
    [299, 300, 359, 0, 60, 61].filter((each) => isInSector(each, { from: 300, to: 60 })),
  ).toEqual([300, 359, 0, 60]);
});

it('names the Bise and the westerly from force 3, and never the Joran', () => {
  expect([
    namedWind(20, 3),
    namedWind(280, 5),
    namedWind(50, 2),
    namedWind(320, 6),
    namedWind(null, 6),
  ]).toEqual(['bise', 'westerly', null, null, null]);
});
