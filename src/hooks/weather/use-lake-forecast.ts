import type { ForecastPoint } from '@/domain/forecast';
import type { LakeId } from '@/domain/lakes';
import { resolveModel, type ForecastModel } from '@/domain/models';

import { useSetting } from '../use-settings';
import { useForecasts, useLakeModels } from './use-lake-data';
import { useObstacle, type Obstacle } from './use-obstacle';

interface LakeForecast {
  model: ForecastModel | null;
  /** The wanted model is locked or missing here, and `model` takes its place. */
  isSubstitute: boolean;
  points: readonly ForecastPoint[];
  obstacle: Obstacle;
}

const NO_POINTS: readonly ForecastPoint[] = [];

/** One model's forecast for a lake: the one given, or else the user's default. */
export function useLakeForecast(lakeId: LakeId, modelId: string | null = null): LakeForecast {
  const isPro = useSetting('isPro');
  const defaultModelId = useSetting('defaultModelId');
  const { data: models } = useLakeModels(lakeId);
  const wantedId = modelId ?? defaultModelId;
  const model = resolveModel(models ?? [], wantedId, isPro);
  const forecasts = useForecasts(lakeId, model ? [model] : []);
  return {
    model,
    isSubstitute: model !== null && wantedId !== null && model.id !== wantedId,
    points: forecasts[0]?.data ?? NO_POINTS,
    obstacle: useObstacle(lakeId, forecasts),
  };
}
