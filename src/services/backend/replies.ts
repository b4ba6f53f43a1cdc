import * as v from 'valibot';

import { bearing } from '@/domain/direction';
import type { ForecastPoint } from '@/domain/forecast';
import { hourStart } from '@/domain/lake-time';
import type { LakeId } from '@/domain/lakes';
import { distinctById } from '@/domain/lists';
import type { ForecastModel } from '@/domain/models';
import type { WaterTemp } from '@/domain/water';
import type { Webcam } from '@/domain/webcam';

import { between, finite, goodRecords, identifier, instant, orNull } from '../schemas';
import { BackendError } from './backend-error';

const MAX_POINTS = 2000;
const MAX_MODELS = 50;
const MAX_WEBCAMS = 50;
const MAX_LABEL_LENGTH = 120;

// The bounds catch the fill values (−999, 9999) that weather files use for "no data".
const speed = between(0, 250);
const waterCelsius = between(-5, 45);

const label = v.pipe(
  v.string(),
  v.trim(),
  v.nonEmpty(),
  v.transform((text) => text.slice(0, MAX_LABEL_LENGTH)),
);

const point = v.object({
  lakeId: orNull(v.string()),
  modelId: orNull(v.string()),
  time: instant,
  windKn: v.nullish(speed, null),
  gustKn: orNull(speed),
  dirDeg: orNull(v.pipe(between(0, 360), v.transform(bearing))),
});

const model = v.object({
  id: identifier,
  name: label,
  provider: orNull(label),
  resolutionKm: orNull(v.pipe(finite, v.gtValue(0))),
  isFree: v.boolean(),
  runTime: orNull(instant),
});

const water = v.object({ valueC: waterCelsius, measuredAt: instant, source: orNull(label) });

const webcam = v.object({
  id: identifier,
  title: label,
  imageUrl: v.pipe(v.string(), v.trim(), v.maxLength(4000)),
  capturedAt: orNull(instant),
});

function readList<Value>(
  reply: unknown,
  schema: v.GenericSchema<unknown, Value>,
  limit: number,
): Value[] {
  if (!Array.isArray(reply) || reply.length > limit) throw new BackendError('badReply');
  const records = goodRecords(schema, reply);
  if (records.length === 0 && reply.length > 0) throw new BackendError('badReply');
  return records;
}

/** Failing, rather than returning nothing, is what keeps the saved data in place. */
function atLeastOne<Value>(records: Value[]): Value[] {
  if (records.length === 0) throw new BackendError('empty');
  return records;
}

function echoes(id: string | null, requested: string): boolean {
  return id === null || id.trim().toLowerCase() === requested.trim().toLowerCase();
}

/** One point an hour, in order. An hour without a speed is left out, as a gap. */
export function readForecast(reply: unknown, lakeId: LakeId, modelId: string): ForecastPoint[] {
  const records = readList(reply, point, MAX_POINTS)
    .filter((each) => echoes(each.lakeId, lakeId) && echoes(each.modelId, modelId))
    .sort((a, b) => b.time - a.time);

  // Latest first, so that the record nearest to the start of its hour is the one that stays.
  const byHour = new Map<number, ForecastPoint>();
  for (const { time, windKn, gustKn, dirDeg } of records) {
    const start = hourStart(time);
    if (windKn !== null) byHour.set(start, { time: start, windKn, gustKn, dirDeg });
  }
  return atLeastOne([...byHour.values()].reverse());
}

export function readModels(reply: unknown): ForecastModel[] {
  return atLeastOne(distinctById(readList(reply, model, MAX_MODELS)));
}

/** Null when the lake has no measurement. */
export function readWaterTemp(reply: unknown): WaterTemp | null {
  if (reply === null || (Array.isArray(reply) && reply.length === 0)) return null;
  return readList([reply], water, 1)[0] ?? null;
}

export function readWebcams(reply: unknown): Webcam[] {
  return distinctById(readList(reply, webcam, MAX_WEBCAMS));
}
