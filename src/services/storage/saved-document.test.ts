import fc from 'fast-check';
import { beforeEach, describe, expect, it } from 'vitest';

import { alarmsFormat } from './alarms-format';
import { picturesFormat } from './pictures-format';
import { savedDocument } from './saved-document';
import { settingsFormat } from './settings-format';
import { damaged } from '../../../test/damage';
import { disk } from '../../../test/memory-storage';
import FORMAT_1 from '../../../test/stored-format-1.json';

function open(format, stored) {
  disk.set(format.key, typeof stored === 'string' ? stored : JSON.stringify(stored ?? null));
  return savedDocument(format).load();
}

beforeEach(() => disk.clear());

describe.each([settingsFormat, alarmsFormat, picturesFormat])('$key', (format) => {
  it('opens format 1 whole', async () => {
    expect(await open(format, FORMAT_1[format.key])).toEqual({
      data: FORMAT_1[format.key].data,
      isWhole: true,
    });
  });

  it.each(['{"version":1,"da', '{"version":2,"data":{}}'])('keeps %s aside, once', async (text) => {
    expect(await open(format, text)).toMatchObject({ isWhole: false });
    expect(await savedDocument(format).load()).toMatchObject({ isWhole: true });
    expect([...disk.values()].filter((value) => value === text)).toHaveLength(1);
  });

  it('turns any damage into data that it reads back unchanged', async () => {
    await fc.assert(
      fc.asyncProperty(damaged(FORMAT_1[format.key]), async (stored) => {
        const { data } = await open(format, stored);
        expect(await open(format, { version: 1, data })).toEqual({ data, isWhole: true });
      }),
      { numRuns: 1000 },
    );
  });
});

it.each([[['biel', 'geneva', 'murten']], [['biel', 'biel', 'murten']], [['murten']]])(
  'the lake order %j falls back alone',
  async (lakeOrder) => {
    const { data } = await open(settingsFormat, { version: 1, data: { unit: 'bft', lakeOrder } });
    expect(data).toMatchObject({ unit: 'bft', lakeOrder: ['biel', 'neuchatel', 'murten'] });
  },
);

it('keeps an alarm with one bad field, and keeps aside one that is beyond repair', async () => {
  const [good] = FORMAT_1['tribise.alarms'].data.alarms;
  const alarms = [{ ...good, maxGustKn: 'x' }, { id: 'lost' }];
  expect(await open(alarmsFormat, { version: 1, data: { alarms } })).toMatchObject({
    data: { alarms: [{ ...good, maxGustKn: null }] },
    isWhole: false,
  });
  expect([...disk.values()].join('')).toContain('lost');
});
