import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const folder = process.env.RECORDINGS_DIR;

/** Real forecasts belong to their providers, so they are read from a folder outside the repository. */
export const RECORDINGS = (folder ? readdirSync(folder) : [])
  .filter((file) => file.endsWith('.json'))
  .map((file) => {
    const { now, replies, agreement } = JSON.parse(readFileSync(path.join(folder, file), 'utf8'));
    const setup = { now: Date.parse(now), controls: { weather: 'recorded', replies } };
    return { name: path.basename(file, '.json'), setup, replies, agreement };
  });
