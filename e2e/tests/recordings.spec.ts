import { expect, test } from '../support/fixtures';
import { RECORDINGS } from '../support/recordings';

// Worked out here with Intl alone, so that the app's own time and number code is not its own judge.
const lakeTime = (time, parts) =>
  new Date(time).toLocaleString('en-GB', { timeZone: 'Europe/Zurich', ...parts });
const clock = (time) => lakeTime(time, { hour: '2-digit', minute: '2-digit' });

function cellsOf({ time, windKn, gustKn, dirDeg }) {
  return [
    clock(time),
    String(Math.round(windKn)),
    gustKn === null || gustKn < windKn ? '–' : String(Math.round(gustKn)),
    dirDeg === null ? '–' : `${dirDeg % 360}°`,
  ];
}

for (const { name, setup, replies, agreement } of RECORDINGS) {
  for (const [lakeId, verdicts] of Object.entries(agreement)) {
    test(`${name}, ${lakeId}: every hour's agreement`, async ({ app, page }) => {
      await app.open(`/lake/${lakeId}/compare`, setup);
      const chart = page.getByRole('slider');
      for (const [time, verdict] of Object.entries(verdicts)) {
        const reading = `${lakeTime(time, { weekday: 'long' })} ${clock(time)}, ${verdict},`;
        await expect(chart).toHaveAttribute('aria-valuetext', new RegExp(`^${reading}`));
        await chart.press('ArrowRight');
      }
    });

    test(`${name}, ${lakeId}: every model's table`, async ({ app, page }) => {
      await app.open(`/lake/${lakeId}`, setup);
      for (const model of replies[`/models?lakeId=${lakeId}`]) {
        await app.radio(model.name).click();
        await expect(app.radio(model.name)).toBeChecked();
        const points = replies[`/forecast?lakeId=${lakeId}&modelId=${model.id}`];
        await expect
          .poll(() => page.getByRole('cell').allTextContents())
          .toEqual(
            points.filter(({ windKn }) => windKn !== null).flatMap((point) => cellsOf(point)),
          );
      }
    });
  }
}
