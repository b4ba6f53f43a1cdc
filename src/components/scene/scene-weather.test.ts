import { expect, it } from 'vitest';

import { range } from '@/domain/numbers';

import { sceneWeather } from './scene-weather';
import { stripeDroop } from './windsock-shape';

it('lifts a stripe of the sock for every 3 kn', () => {
  const lifted = (kn) => range(0, 5).filter((stripe) => stripeDroop(stripe, kn) < 5).length;
  expect([0, 3, 8, 9, 15, 40].map((kn) => lifted(kn))).toEqual([0, 1, 2, 3, 5, 5]);
});

it('turns the sky red from 25 kn, by night too', () => {
  const moods = (isDaylight) => [2, 24, 25].map((kn) => sceneWeather(kn, isDaylight).mood);
  expect([moods(true), moods(false)]).toEqual([
    ['calm', 'day', 'storm'],
    ['night', 'night', 'nightStorm'],
  ]);
});
