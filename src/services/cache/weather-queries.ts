import { queryOptions, skipToken, type UseQueryOptions } from '@tanstack/react-query';
import pLimit, { type LimitFunction } from 'p-limit';

import type { ForecastPoint } from '@/domain/forecast';
import { MINUTE } from '@/domain/lake-time';
import type { LakeId } from '@/domain/lakes';
import type { ForecastModel } from '@/domain/models';
import type { WaterTemp } from '@/domain/water';
import type { Webcam } from '@/domain/webcam';

import { getForecast, getModels, getWaterTemp, getWebcams } from '../backend/weather-api';

export type Topic = 'models' | 'forecast' | 'water' | 'webcams';

export interface WeatherRequest {
  address: string | null;
  topic: Topic;
  lakeId: LakeId;
  modelId?: string;
}

type WeatherQuery<Data> = UseQueryOptions<Data, Error, Data, [WeatherRequest]>;

/** After this long a reply is asked for again. It is never deleted for its age. */
export const FRESH_FOR: Record<Topic, number> = {
  models: 30 * MINUTE,
  forecast: 30 * MINUTE,
  water: 10 * MINUTE,
  webcams: 10 * MINUTE,
};

// Queued here, a request does not use up its ten seconds waiting for one of the few connections.
const FORECASTS_AT_ONCE = 2;
const forecastQueues: Record<LakeId, LimitFunction> = {
  biel: pLimit(FORECASTS_AT_ONCE),
  neuchatel: pLimit(FORECASTS_AT_ONCE),
  murten: pLimit(FORECASTS_AT_ONCE),
};

export function requestOf({ queryKey }: { queryKey: readonly unknown[] }): WeatherRequest {
  return queryKey[0] as WeatherRequest;
}

function weatherQuery<Data>(
  request: WeatherRequest,
  load: (address: string, signal: AbortSignal) => Promise<Data>,
): WeatherQuery<Data> {
  const { address, topic } = request;
  return queryOptions({
    queryKey: [request] as [WeatherRequest],
    queryFn: address === null ? skipToken : ({ signal }) => load(address, signal),
    staleTime: FRESH_FOR[topic],
  });
}

export function modelsQuery(address: string | null, lakeId: LakeId): WeatherQuery<ForecastModel[]> {
  return weatherQuery({ address, topic: 'models', lakeId }, (at) => getModels(at, lakeId));
}

export function forecastQuery(
  address: string | null,
  lakeId: LakeId,
  modelId: string,
): WeatherQuery<ForecastPoint[]> {
  return weatherQuery({ address, topic: 'forecast', lakeId, modelId }, (at, signal) =>
    forecastQueues[lakeId](() => {
      // The model may have been locked, or the address changed, during the wait.
      if (signal.aborted) throw new Error('The forecast is no longer wanted');
      return getForecast(at, lakeId, modelId);
    }),
  );
}

export function waterQuery(address: string | null, lakeId: LakeId): WeatherQuery<WaterTemp | null> {
  return weatherQuery({ address, topic: 'water', lakeId }, (at) => getWaterTemp(at, lakeId));
}

export function webcamsQuery(address: string | null, lakeId: LakeId): WeatherQuery<Webcam[]> {
  return weatherQuery({ address, topic: 'webcams', lakeId }, (at) => getWebcams(at, lakeId));
}
