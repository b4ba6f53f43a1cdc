import type { PersistedQuery } from '@tanstack/query-persist-client-core';
import * as v from 'valibot';

import { LAKE_IDS } from '@/domain/lakes';

import { epochMs } from '../schemas';
import { requestOf, type Topic } from './weather-queries';

const maybeNumber = v.nullable(v.number());
const maybeText = v.nullable(v.string());
const maybeTime = v.nullable(epochMs);

const SHAPES: Record<Topic, v.GenericSchema> = {
  forecast: v.array(
    v.object({ time: v.number(), windKn: v.number(), gustKn: maybeNumber, dirDeg: maybeNumber }),
  ),
  models: v.array(
    v.object({
      id: v.string(),
      name: v.string(),
      provider: maybeText,
      resolutionKm: maybeNumber,
      isFree: v.boolean(),
      runTime: maybeTime,
    }),
  ),
  water: v.nullable(v.object({ valueC: v.number(), measuredAt: epochMs, source: maybeText })),
  webcams: v.array(
    v.object({ id: v.string(), title: v.string(), imageUrl: v.string(), capturedAt: maybeTime }),
  ),
};

/** Throws on a damaged cache entry, which makes the persister delete it. */
export function readSavedReply(text: string): PersistedQuery {
  const saved = JSON.parse(text) as PersistedQuery;
  const { topic, lakeId } = requestOf(saved);
  v.assert(v.picklist(LAKE_IDS), lakeId);
  v.assert(v.object({ data: SHAPES[topic], dataUpdatedAt: epochMs }), saved.state);
  return saved;
}
