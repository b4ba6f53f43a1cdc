import { useState } from 'react';

import { compareForecasts, type ComparedHour } from '@/domain/comparison';
import type { LakeId } from '@/domain/lakes';
import { comparedModels } from '@/domain/models';
import { findNextWind, type NextWind } from '@/domain/next-wind';

import { useCurrentHour } from '../use-clock';
import { useSetting } from '../use-settings';
import { useForecasts, useLakeModels, type ModelForecast } from './use-lake-data';
import { useObstacle, type Obstacle } from './use-obstacle';

export interface Comparison {
  /** Every compared model, in the order of each hour's `points`. */
  forecasts: ModelForecast[];
  hours: ComparedHour[];
  /** Undefined until every model has answered or failed. */
  nextWind: NextWind | null | undefined;
  obstacle: Obstacle;
}

/** Keeps the last settled answer while a refresh replaces the models one by one. */
function useSteady(answer: NextWind | null, isSettled: boolean, now: number): NextWind | null {
  const [held, setHeld] = useState(answer);
  if (isSettled && JSON.stringify(held) !== JSON.stringify(answer)) setHeld(answer);
  return !isSettled && held && held.end > now ? held : answer;
}

export function useComparison(lakeId: LakeId): Comparison {
  const isPro = useSetting('isPro');
  const switchedOffIds = useSetting('switchedOffModelIds');
  const currentHour = useCurrentHour();
  const { data: models } = useLakeModels(lakeId);
  const forecasts = useForecasts(lakeId, comparedModels(models ?? [], switchedOffIds, isPro));
  const obstacle = useObstacle(lakeId, forecasts);
  const isSettled = !forecasts.some(({ isFetching }) => isFetching);

  const hours = compareForecasts(
    forecasts.map(({ data }) => data ?? []),
    currentHour,
  );
  const nextWind = useSteady(
    findNextWind(lakeId, hours),
    isSettled || obstacle === 'loading',
    currentHour,
  );
  return { forecasts, hours, obstacle, nextWind: obstacle === 'loading' ? undefined : nextWind };
}
