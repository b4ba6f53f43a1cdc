import type { LakeId } from '@/domain/lakes';
import type { FailureKind } from '@/services/backend/backend-error';

import { useBackendAddress } from '../use-backend-address';
import { isAwaited, type Loaded } from './loaded';
import { useLakeModels } from './use-lake-data';

export type Obstacle = FailureKind | 'loading' | 'noAddress' | 'onlyProModels' | 'outOfDate';

/** Why these forecasts give nothing to show, for when they do not. */
export function useObstacle(lakeId: LakeId, forecasts: readonly Loaded<unknown>[]): Obstacle {
  const address = useBackendAddress();
  const models = useLakeModels(lakeId);
  if (address === null) return 'noAddress';
  if (!models.data) return models.failure ?? 'loading';
  if (forecasts.some((forecast) => isAwaited(forecast))) return 'loading';
  if (forecasts.some(({ data }) => data !== undefined)) return 'outOfDate';
  return forecasts[0]?.failure ?? 'onlyProModels';
}
