import { expect, it } from 'vitest';

import { dragIntent, framingOf, panned, UNZOOMED, zoomed } from './zoom';

const STAGE = { width: 400, height: 600 };
const plain = framingOf(STAGE, 4 / 3);
const panorama = framingOf(STAGE, 10);

it('shows an ordinary picture whole, and a panorama at full height', () => {
  expect([plain.picture, panorama.picture]).toEqual([
    { width: 400, height: 300 },
    { width: 6000, height: 600 },
  ]);
});

it('keeps the point under the fingers in place, and never pans past an edge', () => {
  const zoom = zoomed(UNZOOMED, plain, 2, { x: 300, y: 300 });
  expect(zoom).toEqual({ scale: 2, x: -100, y: 0 });
  expect(panned(zoom, plain, 9000, 9000)).toEqual({ scale: 2, x: 200, y: 0 });
});

it('pans while there is more to see, and only otherwise swipes or pulls', () => {
  const atLeftEnd = panned(UNZOOMED, panorama, 9000, 0);
  expect(dragIntent(UNZOOMED, plain, -12, 3)).toBe('swipe');
  expect(dragIntent(UNZOOMED, panorama, 3, 12)).toBe('pull');
  expect(dragIntent(atLeftEnd, panorama, -12, 0)).toBe('pan');
  expect(dragIntent(atLeftEnd, panorama, 12, 0)).toBe('swipe');
  expect(dragIntent({ ...UNZOOMED, scale: 2 }, plain, 0, 12)).toBe('pan');
});
