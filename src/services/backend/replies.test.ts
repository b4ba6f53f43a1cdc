import fc from 'fast-check';
import { expect, it } from 'vitest';

import { HOUR } from '@/domain/lake-time';

import { BackendError } from './backend-error';
import { readForecast, readModels, readWaterTemp, readWebcams } from './replies';
import { damaged } from '../../../test/damage';
import { model, repeat } from '../../../test/replies';
import { readSavedReply } from '../cache/saved-reply';

const NOON = Date.parse('2025-06-01T12:00:00Z');
const point = {
  lakeId: 'biel',
  modelId: 'a',
  time: '2025-06-01T12:00:00Z',
  windKn: 10,
  gustKn: 15,
  dirDeg: 240,
};
const water = { valueC: 0, measuredAt: point.time, source: 'Buoy' };
const webcam = {
  id: 'a',
  title: 'Ipsach',
  imageUrl: 'https://cams.example.org/a.jpg',
  capturedAt: point.time,
};
const read = (reply) => readForecast(reply, 'biel', 'a');

it('takes unknown fields, unsorted and repeated hours, and any offset', () => {
  const reply = [
    { ...point, time: '2025-06-01T15:00:00+02:00', windKn: 0, modelId: ' A', extra: 1 },
    point,
    { ...point, time: '2025-06-01T17:30+0530' },
  ];
  expect(read(reply).map(({ time, windKn }) => [time, windKn])).toEqual([
    [NOON, 10],
    [NOON + HOUR, 0],
  ]);
});

it.each([
  { windKn: '9' },
  { windKn: -999 },
  { windKn: null },
  { time: '2025-06-01T14:00' },
  { time: '2025-13-01T14:00Z' },
  { modelId: 'b' },
])('drops a record with %j, and not its list', (fault) => {
  expect(read([point, null, { ...point, time: '2025-06-01T14:00Z', ...fault }])).toHaveLength(1);
});

it('keeps a point whose gust or direction is unusable', () => {
  expect(read([{ ...point, gustKn: 'x', dirDeg: 999 }])).toEqual([
    { time: NOON, windKn: 10, gustKn: null, dirDeg: null },
  ]);
});

it('refuses lists that are too long, and empty ones that must not be', () => {
  expect(() => read(repeat(2001, point))).toThrow('badReply');
  expect(() => readModels(repeat(51, model('a')))).toThrow('badReply');
  expect(() => readWebcams(repeat(51, webcam))).toThrow('badReply');
  expect(() => read([])).toThrow('empty');
  expect(() => readModels([])).toThrow('empty');
  expect([read(repeat(2000, point)).length, readWebcams([]), readWaterTemp([])]).toEqual([
    1,
    [],
    null,
  ]);
});

it.each([
  ['forecast', read, [point, point]],
  ['models', readModels, [model('a'), model('b')]],
  ['water', readWaterTemp, water],
  ['webcams', readWebcams, [webcam]],
])(
  'a damaged %s reply is refused, or read into data that the cache takes back',
  (topic, reader, sample) => {
    fc.assert(
      fc.property(damaged(sample), (reply) => {
        let data;
        try {
          data = reader(reply);
        } catch (error) {
          expect(error).toBeInstanceOf(BackendError);
          return;
        }
        const saved = JSON.stringify({
          queryKey: [{ topic, lakeId: 'biel' }],
          state: { data, dataUpdatedAt: NOON },
        });
        expect(JSON.stringify(readSavedReply(saved))).toBe(saved);
      }),
      { numRuns: 1000 },
    );
  },
);
