import { expect, it } from 'vitest';

import { compareForecasts } from '@/domain/comparison';
import { DAY } from '@/domain/lake-time';
import { LANGUAGES } from '@/domain/language';
import { findNextWind } from '@/domain/next-wind';
import { UNITS } from '@/domain/units';

import { weekdaysPhrase } from './alarm-phrases';
import { createLocale } from './locale';
import { nextWindPhrases } from './next-wind-phrases';
import { NOW, repeat, series } from '../../test/replies';

const inEachLanguage = (say, unit = 'kn') =>
  LANGUAGES.map((language) => say(createLocale(language, unit)));

function told(hours, part) {
  const nextWind = findNextWind(
    'biel',
    compareForecasts([series(hours), series(hours), series(repeat(60, 1))], NOW),
  );
  return inEachLanguage((locale) => nextWindPhrases(locale, nextWind, NOW)[part]);
}

it('formats numbers and compass points for each language', () => {
  expect(inEachLanguage(({ format }) => format.speed(10), 'kmh')).toEqual([
    '18.5 km/h',
    '18,5 km/h',
    '18.5 km/h',
  ]);
  expect(
    inEachLanguage(({ format }) => format.compassLetters(90) + format.compassLetters(270)),
  ).toEqual(['OW', 'EO', 'EW']);
});

it('shows the spread with one decimal, and in knots for Beaufort', () => {
  expect(UNITS.map((unit) => createLocale('en', unit).format.spread(5))).toEqual([
    '5.0 kn',
    '9.3 km/h',
    '5.0 kn',
  ]);
});

it('gives a stamp its day unless it is from today', () => {
  const { format } = createLocale('en', 'kn');
  expect([0, 1, 7].map((days) => format.stamp(NOW - days * DAY, NOW))).toEqual([
    '10:20',
    'yesterday 10:20',
    '28 May 2026 10:20',
  ]);
});

it('tells of wind now, wind later and no wind', () => {
  const later = [...repeat(22, 2), 14, 17];
  expect(told([14, 15], 'summary')).toEqual([
    'Jetzt bis 12:00',
    'En cours, jusqu’à 12:00',
    'Now until 12:00',
  ]);
  expect(told(later, 'summary')).toEqual(['Morgen 08–10 Uhr', 'Demain 8–10 h', 'Tomorrow 08–10']);
  expect(told(later, 'story')).toEqual([
    'Westwind mit 14–17 kn, Böen bis 22 kn. 2 von 3 Modellen erreichen 11 kn.',
    'Vent d’ouest, 14–17 kn avec des rafales à 22 kn. 2 modèles sur 3 atteignent 11 kn.',
    'Westerly, 14–17 kn with gusts to 22 kn. 2 of 3 models reach 11 kn.',
  ]);
  expect(told([...repeat(48, 2), 8], 'summary')).toEqual([
    'Tagsüber höchstens 8 kn (am Samstag)',
    'Faible en journée, au plus 8 kn samedi',
    'Light by day, at most 8 kn on Saturday',
  ]);
});

it('shortens runs of weekdays', () => {
  expect(weekdaysPhrase(createLocale('en', 'kn'), [1, 2, 3, 6, 7])).toBe('Mon–Wed, Sat, Sun');
});
