import { readFileSync } from 'node:fs';

import * as v from 'valibot';

import { DAY } from '@/domain/lake-time';
import { instant } from '@/services/schemas';

const recording = v.pipe(
  v.string(),
  v.parseJson(),
  v.object({ now: instant, replies: v.record(v.string(), v.unknown()) }),
);

/** A recording's replies, moved by whole days so that its first hour is less than a day ago. */
export function readRecording(file: string, now: number): Record<string, unknown> {
  const result = v.safeParse(recording, readFileSync(file, 'utf8').trim());
  if (!result.success)
    throw new Error(`${file} is not a recording:\n${v.summarize(result.issues)}`);

  const shift = Math.floor((now - result.output.now) / DAY) * DAY;
  return JSON.parse(JSON.stringify(result.output.replies), (_, value: unknown) => {
    const time = v.safeParse(instant, value);
    return time.success ? new Date(time.output + shift).toISOString() : value;
  }) as Record<string, unknown>;
}
