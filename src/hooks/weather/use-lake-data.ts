import { useQueries, useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { ForecastPoint } from '@/domain/forecast';
import { LAKE_IDS, type LakeId } from '@/domain/lakes';
import { distinctById } from '@/domain/lists';
import { openModels, type ForecastModel } from '@/domain/models';
import type { WaterTemp } from '@/domain/water';
import type { Webcam } from '@/domain/webcam';
import {
  forecastQuery,
  modelsQuery,
  waterQuery,
  webcamsQuery,
} from '@/services/cache/weather-queries';

import { useBackendAddress } from '../use-backend-address';
import { useSetting } from '../use-settings';
import { toLoaded, type Loaded } from './loaded';

export interface ModelForecast extends Loaded<ForecastPoint[]> {
  model: ForecastModel;
}

const allLoaded = <Data>(results: UseQueryResult<Data>[]): Loaded<Data>[] =>
  results.map((result) => toLoaded(result));

export function useLakeModels(lakeId: LakeId): Loaded<ForecastModel[]> {
  return toLoaded(useQuery(modelsQuery(useBackendAddress(), lakeId)));
}

export function useWaterTemp(lakeId: LakeId): Loaded<WaterTemp | null> {
  return toLoaded(useQuery(waterQuery(useBackendAddress(), lakeId)));
}

export function useWebcams(lakeId: LakeId): Loaded<Webcam[]> & { listedAt: number } {
  const result = useQuery(webcamsQuery(useBackendAddress(), lakeId));
  return { ...toLoaded(result), listedAt: result.dataUpdatedAt };
}

/** A hook of its own, so that the React Compiler keeps the list's identity between renders. */
function useOpenModels(models: readonly ForecastModel[]): ForecastModel[] {
  return openModels(models, useSetting('isPro'));
}

/** The only way to a forecast: a locked model is neither requested nor read from the cache. */
export function useForecasts(lakeId: LakeId, models: readonly ForecastModel[]): ModelForecast[] {
  const address = useBackendAddress();
  const open = useOpenModels(models);
  const forecasts = useQueries({
    queries: open.map(({ id }) => forecastQuery(address, lakeId, id)),
    combine: allLoaded<ForecastPoint[]>,
  });
  return open.map((model, index) => ({
    model,
    data: undefined,
    failure: null,
    isFetching: false,
    ...forecasts[index],
  }));
}

/** Every model that some lake has. */
export function useAllModels(): ForecastModel[] {
  const address = useBackendAddress();
  const lists = useQueries({
    queries: LAKE_IDS.map((lakeId) => modelsQuery(address, lakeId)),
    combine: allLoaded<ForecastModel[]>,
  });
  return distinctById(lists.flatMap(({ data }) => data ?? []));
}

export function useWaterSources(): string[] {
  const address = useBackendAddress();
  const readings = useQueries({
    queries: LAKE_IDS.map((lakeId) => waterQuery(address, lakeId)),
    combine: allLoaded<WaterTemp | null>,
  });
  return [...new Set(readings.flatMap(({ data }) => data?.source ?? []))];
}
