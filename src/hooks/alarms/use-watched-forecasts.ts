import type { DraftContext } from '@/domain/alarm-draft';
import { watchesModel } from '@/domain/alarm-trigger';
import type { ForecastPoint } from '@/domain/forecast';
import type { LakeId } from '@/domain/lakes';

import { isAwaited } from '../weather/loaded';
import { useForecasts, useLakeModels } from '../weather/use-lake-data';

interface WatchedForecasts {
  /** Empty until every model has answered or failed. */
  forecasts: ForecastPoint[][];
  modelFault: DraftContext['modelFault'];
}

/** The forecasts that an alarm on this lake and model is held against. */
export function useWatchedForecasts(lakeId: LakeId, modelId: string | null): WatchedForecasts {
  const { data: models } = useLakeModels(lakeId);
  const watched = (models ?? []).filter(
    ({ id }) => modelId !== null && watchesModel({ modelId }, id),
  );
  const loaded = useForecasts(lakeId, watched);
  if (models && watched.length === 0) return { forecasts: [], modelFault: 'missing' };

  const forecasts = loaded.some((each) => isAwaited(each))
    ? []
    : loaded.map(({ data }) => data ?? []);
  const points = forecasts.flat();
  const lacksGusts = points.length > 0 && points.every(({ gustKn }) => gustKn === null);
  return { forecasts, modelFault: lacksGusts ? 'noGusts' : null };
}
