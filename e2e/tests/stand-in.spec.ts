import { readFileSync, writeFileSync } from 'node:fs';

import { Ajv2020 } from 'ajv/dist/2020';
import addFormats from 'ajv-formats';
import { parse } from 'yaml';

import { DAY } from '../../src/domain/lake-time';
import { LAKE_IDS } from '../../src/domain/lakes';
import { alarm, iso, NOW, repliesFor } from '../../test/replies';
import { expect, test } from '../support/fixtures';
import { startStandIn } from '../support/servers';

const contract = parse(readFileSync('docs/openapi.yaml', 'utf8'));
const ajv = addFormats(new Ajv2020({ strict: false }));

function breaches({ content }, value) {
  ajv.validate({ ...content['application/json'].schema, components: contract.components }, value);
  return ajv.errors;
}

const getJson = (url) => fetch(url).then((reply) => reply.json());

test('every data reply of the stand-in keeps the contract', async ({ standIn }) => {
  await standIn.reset();
  const check = async (route, query) => {
    const reply = await getJson(`${standIn.url}${route}?${new URLSearchParams(query)}`);
    expect(breaches(contract.paths[route].get.responses[200], reply)).toBeNull();
    return reply;
  };
  const counts = [];
  for (const lakeId of LAKE_IDS) {
    const models = await check('/models', { lakeId });
    for (const { id } of models) await check('/forecast', { lakeId, modelId: id });
    await check('/watertemp', { lakeId });
    const webcams = await check('/webcams', { lakeId });
    counts.push([models.length, models.filter(({ isFree }) => isFree).length, webcams.length]);
  }
  expect(counts).toEqual([
    [15, 5, 3],
    [15, 5, 3],
    [14, 5, 3],
  ]);

  const picture = await fetch(`${standIn.url}/cams/ipsach.jpg`, {
    headers: { Origin: standIn.url },
  });
  expect(picture.headers.get('access-control-allow-origin')).toBeNull();
  expect(await fetch(`${standIn.url}/forecast?lakeId=murten&modelId=icon-2i`)).toHaveProperty(
    'status',
    404,
  );
});

test('an alarm, its reply and its notification keep the contract', async ({
  app,
  page,
  standIn,
}) => {
  const [reply] = await Promise.all([
    page.waitForResponse(/alarms\//),
    app.open('/', { alarms: [alarm()], controls: { weather: 'bise' } }),
  ]);
  const { put } = contract.paths['/alarms/{id}'];
  const { notifications } = await standIn.state();
  expect(breaches(put.requestBody, reply.request().postDataJSON())).toBeNull();
  expect(breaches(put.responses[200], await reply.json())).toBeNull();
  expect(
    breaches(contract.webhooks.notification.post.requestBody, notifications[0].data),
  ).toBeNull();
});

test('the control page makes an alarm ring, or says why none was due', async ({
  app,
  page,
  context,
  standIn,
}) => {
  await app.open('/alarms', { alarms: [alarm()], controls: { weather: 'calm' } });
  await app.text('No match').waitFor();
  const controls = await context.newPage();
  await controls.goto(`${standIn.url}/controls`);
  await expect(controls.getByRole('status')).toContainText(
    'none of today’s remaining hours matches',
  );
  await Promise.all([
    controls.waitForResponse(/state/),
    controls.getByLabel('Weather').selectOption('bise'),
  ]);
  await controls.getByRole('button', { name: 'New model run' }).click();
  await expect(page.getByTestId('notification')).toContainText('Lake Biel');
});

test('a replayed recording is moved to today by whole days', async () => {
  const file = test.info().outputPath('my recording.json');
  writeFileSync(file, JSON.stringify({ now: iso(NOW), replies: repliesFor({ a: [7] }) }));
  const replay = await startStandIn({ STAND_IN_REPLAY: file });
  const [point] = await getJson(`${replay.url}/forecast?lakeId=biel&modelId=a`).finally(
    replay.stop,
  );
  expect(point).toMatchObject({ windKn: 7, time: expect.stringContaining('T08:00:00') });
  expect(Math.abs(Date.now() - Date.parse(point.time))).toBeLessThan(1.1 * DAY);
});
