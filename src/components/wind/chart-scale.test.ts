import { expect, it } from 'vitest';

import { range } from '@/domain/numbers';

import { arrowPath } from './arrow-shape';
import { chartScale, linePath } from './chart-scale';

it.each([
  [3, 'kn', [0, 5, 10, 15]],
  [30, 'kmh', [0, 20, 40, 60]],
  [20, 'bft', [0, 2, 3, 4, 5, 6]],
  [80, 'bft', [0, 4, 6, 8, 10, 12]],
])('an axis up to %d kn in %s has the ticks %j', (peakKn, unit, ticks) => {
  expect(chartScale(356, 72, peakKn, unit).ticks.map(({ value }) => value)).toEqual(ticks);
});

it('picks the hour under the finger, and the nearest one beyond the ends', () => {
  const scale = chartScale(356, 72, 20, 'kn');
  expect(range(0, 72).map((index) => scale.indexAt(scale.x(index)))).toEqual(range(0, 72));
  expect([scale.indexAt(-50), scale.indexAt(900)]).toEqual([0, 71]);
});

it('breaks a line at a gap, but not at zero', () => {
  const strokes = (speeds) => linePath(chartScale(356, 5, 20, 'kn'), speeds).match(/M/g).length;
  expect([strokes([4, 5, null, 6, 7]), strokes([4, 5, 0, 6, 7])]).toEqual([2, 1]);
});

it.each([
  [0, 'down', 'M100.0 146.0'],
  [270, 'right', 'M146.0 100.0'],
  [360, 'down', 'M100.0 146.0'],
])('an arrow for wind from %d° points %s', (fromDeg, _, tip) => {
  expect(arrowPath(100, 100, 100, fromDeg)).toContain(tip);
});
