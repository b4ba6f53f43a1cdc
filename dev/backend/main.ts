import { STAND_IN_PORT } from '../device-protocol';
import { ControlsService } from './controls/controls.service';
import { createStandIn } from './stand-in';
import { readRecording } from './weather/recording';

async function start(): Promise<void> {
  const recording = process.env.STAND_IN_REPLAY;
  const replies = recording ? readRecording(recording, Date.now()) : null;
  const app = await createStandIn();
  if (replies) app.get(ControlsService).change({ replies, weather: 'recorded' });
  await app.listen(
    process.env.STAND_IN_PORT ?? STAND_IN_PORT,
    process.env.STAND_IN_HOST ?? '127.0.0.1',
  );
  console.log(`Stand-in backend controls: ${await app.getUrl()}/controls`);
}

start().catch((error: unknown) => {
  console.error(`The stand-in backend could not start. ${String(error)}`);
  process.exitCode = 1;
});
