import { expect, it } from 'vitest';

import { comparedModels, resolveModel, switchedOffAfterTap } from './models';
import { model } from '../../test/replies';

const MODELS = [model('pro', { isFree: false }), model('a'), model('b')];
const compared = (off, isPro, models = MODELS) =>
  comparedModels(models, off, isPro).map(({ id }) => id);

it.each([
  [null, true, 'a'],
  ['b', false, 'b'],
  ['pro', false, 'a'],
  ['pro', true, 'pro'],
  ['gone', true, 'a'],
])('the choice %s with Pro %s gives %s', (chosenId, isPro, id) => {
  expect(resolveModel(MODELS, chosenId, isPro).id).toBe(id);
});

it('compares what was not switched off, or everything when nothing is left', () => {
  expect(compared(['a'], false)).toEqual(['b']);
  expect(compared(['a'], true)).toEqual(['pro', 'b']);
  expect(compared(['a', 'b'], false)).toEqual(['a', 'b']);
  expect(
    compared(
      [],
      true,
      Array.from({ length: 20 }, (_, index) => model(`m${index}`)),
    ),
  ).toHaveLength(15);
});

it('keeps the last model on, and remembers those of other lakes', () => {
  expect(switchedOffAfterTap('b', MODELS, ['a'], false)).toEqual(['a']);
  expect(switchedOffAfterTap('b', MODELS, ['elsewhere'], false)).toEqual(['elsewhere', 'b']);
  expect(switchedOffAfterTap('b', MODELS, ['a', 'b'], false)).toEqual(['b']);
});
