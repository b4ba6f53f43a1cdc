import { BACKEND, expect, test } from '../support/fixtures';

const ALLOWED = [
  /^GET \/(models|watertemp|webcams)\?lakeId=[a-z]+$/,
  /^GET \/forecast\?lakeId=[a-z]+&modelId=[a-z\d-]+$/,
  /^GET \/cams\/[a-z-]+\.jpg$/,
  /^PUT \/alarms\/[\da-f-]{36}$/,
  /^DELETE \/alarms\/[\da-f-]{36}$/,
];

const ALARM_FIELDS =
  'installId pushToken id lakeId minWindKn maxGustKn dirFrom dirTo startHour endHour weekdays modelId enabled state lastFiredAt';

test('check 12: a full tour makes only data requests and the alarm registration', async ({
  app,
  page,
  context,
  baseURL,
}) => {
  await context.addCookies([{ name: 'visitor', value: '1', url: BACKEND }]);
  await app.open('/', { controls: { weather: 'calm' } });
  await app.link('Lake Biel').click();
  await app.link('Compare models').click();
  await app.link('more models with Pro').click();
  await app.button('Unlock Pro').click();
  await app.text('15 of 15 models').waitFor();
  await app.button('Back').click();
  await app.link('Ipsach').click();
  await app.text('Captured today').waitFor();
  await app.button('Back').click();
  await app.link('Add an alarm').click();
  await app.button('Save alarm').click();
  await app.link('12 kn or more').click();
  await app.button('Delete alarm').click();
  await app.button('Delete').click();
  await app.tab('Settings').click();
  await app.link('About Tribise').click();
  await expect.poll(() => app.calls('DELETE')).toHaveLength(1);

  expect(new Set(app.requests.map((request) => new URL(request.url()).origin))).toEqual(
    new Set([baseURL, BACKEND]),
  );
  expect(
    new Set(app.calls().map((call) => ALLOWED.find((shape) => shape.test(call)) ?? call)),
  ).toEqual(new Set(ALLOWED));

  const { installId } = await app.stored('alarms');
  for (const request of app.requests) {
    const headers = await request.allHeaders();
    expect(Object.keys(headers).filter((name) => /cookie|authorization|^x-/.test(name))).toEqual(
      [],
    );
    expect(request.url() + JSON.stringify(headers)).not.toContain(installId);
    expect(Object.keys(request.postDataJSON() ?? {}).join(' ')).toBe(
      request.method() === 'GET' ? '' : ALARM_FIELDS,
    );
  }
});
