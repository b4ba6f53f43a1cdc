import { expect, it, vi } from 'vitest';

import { deviceLanguage } from '@/domain/language';

import { de } from './de';
import { en } from './en';
import { fr } from './fr';

const placeholders = (words) =>
  typeof words === 'string'
    ? new Set(words.match(/{{\w+}}/g))
    : Object.fromEntries(Object.entries(words).map(([key, value]) => [key, placeholders(value)]));

it.each(Object.entries({ de, fr }))('%s has every key and placeholder of English', (_, words) => {
  expect(placeholders(words)).toEqual(placeholders(en));
});

it('writes German as in Switzerland', () => {
  expect(JSON.stringify(de)).not.toContain('ß');
});

it.each([
  [['it', 'fr', 'de'], 'fr'],
  [['gsw', 'en'], 'de'],
  [['it', null], 'en'],
])('a device set to %j gets %s', (codes, language) => {
  expect(deviceLanguage(codes)).toBe(language);
});

it('falls back to English for a missing string', async () => {
  vi.doMock('./fr', () => ({ fr: { tabs: { lakes: 'Lacs' } } }));
  const { translatorFor } = await import('./translator');
  expect(['tabs.lakes', 'tabs.alarms'].map((key) => translatorFor('fr')(key))).toEqual([
    'Lacs',
    'Alarms',
  ]);
});
