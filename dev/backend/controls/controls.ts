import * as v from 'valibot';

import { deviceControls } from '../../device-protocol';

const choice = <const Options extends [string, ...string[]]>(
  ...options: Options
): v.OptionalSchema<v.PicklistSchema<Options, undefined>, Options[number]> =>
  v.optional(v.picklist(options), options[0]);

/** Everything that a test or the control page can set. The first option is the default. */
export const controls = v.strictObject({
  ...deviceControls.entries,
  weather: choice('changing', 'calm', 'bise', 'westerly', 'storm', 'recorded'),
  fault: choice(
    'none',
    'slow',
    'hanging',
    'offline',
    'failing',
    'html',
    'cutOff',
    'empty',
    'wrongTypes',
    'oversized',
  ),
  /** The fault hits the requests whose method and address contain this. */
  faultOn: v.optional(v.string(), ''),
  /** How each lake's first webcam behaves. */
  camera: choice('fine', 'slow', 'hanging', 'broken', 'notAPicture', 'signed', 'cachedForADay'),
  /** Answers a PUT with a bare 204, and puts no data in notifications. */
  isMinimal: v.optional(v.boolean(), false),
  /** JSON to serve in place of the stand-in's own, by path and query. */
  replies: v.optional(v.record(v.string(), v.unknown()), {}),
  clockOffsetMs: v.optional(v.number(), 0),
  modelCount: v.optional(v.number(), 15),
  /** Makes every model reach this many hours ahead, whatever its real horizon. */
  hours: v.optional(v.nullable(v.number()), null),
});

export type Controls = v.InferOutput<typeof controls>;
