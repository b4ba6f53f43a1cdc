import fc from 'fast-check';
import { expect, it } from 'vitest';

import { lakeHour } from './lake-time';

it('is Monday at the lakes while a device in New York still has Sunday', () => {
  const instant = Date.parse('2025-06-01T22:00Z');
  expect(new Date(instant).getDay()).toBe(0);
  expect(lakeHour(instant)).toMatchObject({ weekday: 1, hour: 0, dayOfMonth: 2 });
});

it('agrees with the time zone database at any instant', () => {
  const format = new Intl.DateTimeFormat('sv', {
    timeZone: 'Europe/Zurich',
    dateStyle: 'short',
    timeStyle: 'short',
  });
  fc.assert(
    fc.property(fc.integer({ min: Date.UTC(2020, 0), max: Date.UTC(2040, 0) }), (instant) => {
      const { day, hour } = lakeHour(instant);
      expect(new Date(Date.UTC(1970, 0, day + 1, hour)).toISOString().slice(0, 13)).toBe(
        format.format(instant).slice(0, 13).replace(' ', 'T'),
      );
    }),
    { numRuns: 2000 },
  );
});
