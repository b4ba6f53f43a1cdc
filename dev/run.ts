import path from 'node:path';
import { parseArgs } from 'node:util';

import { concurrently } from 'concurrently';

const { values } = parseArgs({
  options: { replay: { type: 'string' }, phone: { type: 'boolean' } },
});

// npm runs scripts in the project's root, but the user named the file from where they stood.
const replay = values.replay && path.resolve(process.env.INIT_CWD ?? '.', values.replay);

const app = values.phone
  ? { command: 'expo start --lan dev', env: { EXPO_NO_TELEMETRY: '1' } }
  : {
      command: 'expo start --web --localhost dev',
      env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' },
    };

const backend = {
  command: 'tsx dev/backend/main.ts',
  env: { STAND_IN_REPLAY: replay, STAND_IN_HOST: values.phone ? '0.0.0.0' : undefined },
};

concurrently([backend, app], { raw: true, killOthersOn: ['failure', 'success'] }).result.catch(
  () => {
    process.exitCode = 1;
  },
);
