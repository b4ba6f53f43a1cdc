import { queryOptions, skipToken, type UseQueryOptions } from '@tanstack/react-query';

import type { ForecastPoint } from '@/domain/forecast';
import { MINUTE } from '@/domain/lake-time';
import type { LakeId } from '@/domain/lakes';
import type { ForecastModel } from '@/domain/models';
import type { WaterTemp } from '@/domain/water';
import type { Webcam } from '@/domain/webcam';

import { dropWaitingForecasts, queueForecast } from './forecast-queue';
import { failureKind } from '../backend/backend-error';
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
  return weatherQuery({ address, topic: 'models', lakeId }, (at) =>
    getModels(at, lakeId).catch((error: unknown) => {
      if (failureKind(error) === 'unreachable') dropWaitingForecasts(lakeId);
      throw error;
    }),
  );
}

export function forecastQuery(
  address: string | null,
  lakeId: LakeId,
  modelId: string,
): WeatherQuery<ForecastPoint[]> {
  return weatherQuery({ address, topic: 'forecast', lakeId, modelId }, (at, signal) =>
    queueForecast(lakeId, signal, () => getForecast(at, lakeId, modelId)),
  );
}

export function waterQuery(address: string | null, lakeId: LakeId): WeatherQuery<WaterTemp | null> {
  return weatherQuery({ address, topic: 'water', lakeId }, (at) => getWaterTemp(at, lakeId));
}

export function webcamsQuery(address: string | null, lakeId: LakeId): WeatherQuery<Webcam[]> {
  return weatherQuery({ address, topic: 'webcams', lakeId }, (at) => getWebcams(at, lakeId));
}
