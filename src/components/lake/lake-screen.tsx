import { useDeferredValue, useEffect, useState, type ReactNode } from 'react';

import { timeline } from '@/domain/forecast';
import { HOUR } from '@/domain/lake-time';
import type { LakeId } from '@/domain/lakes';
import { isDaylightHour } from '@/domain/sun';
import { useCurrentHour } from '@/hooks/use-clock';
import { useLocale } from '@/hooks/use-locale';
import { usePickedIndex } from '@/hooks/use-picked-hour';
import { useComparison } from '@/hooks/weather/use-comparison';
import { useRefresh, type Refresh } from '@/hooks/weather/use-freshness';
import { useLakeForecast } from '@/hooks/weather/use-lake-forecast';
import { pickHour } from '@/stores/picked-hour';

import { ForecastCard } from './forecast-card';
import { HourTable } from './hour-table';
import type { LakeTimeline } from './lake-timeline';
import { ModelPicker } from './model-picker';
import { ModelReach } from './model-reach';
import { NextWindCard } from './next-wind-card';
import { WaterCard } from './water-card';
import { SCENE_HEIGHT } from '../scene/lake-scene';
import { sceneWeather } from '../scene/scene-weather';
import { SceneScreen } from '../screen/scene-screen';
import { AsOfStamp } from '../status/as-of-stamp';
import { ObstacleCard } from '../status/obstacle-card';
import { RefreshButton } from '../status/refresh-button';
import { Button } from '../ui/button';
import { IconButton } from '../ui/icon-button';
import { Section } from '../ui/section';
import { Text } from '../ui/text';
import { useIsNarrow } from '../ui/use-layout';
import { WebcamRow } from '../webcam/webcam-row';

interface LakeFrameProps extends LakeTimeline {
  pull: Refresh;
  children: ReactNode;
}

/** The header and the scene, which follow the picked hour while the content stays as it is. */
function LakeFrame({ lakeId, hours, hourCount, pull, children }: LakeFrameProps): ReactNode {
  const { t } = useLocale();
  const index = useDeferredValue(usePickedIndex(lakeId, hourCount));
  const time = useCurrentHour() + index * HOUR;
  const { mood, windKn } = sceneWeather(hours[index]?.point?.windKn, isDaylightHour(lakeId, time));
  return (
    <SceneScreen
      title={t(`lakes.${lakeId}`)}
      titleVariant={useIsNarrow() ? 'heading' : 'compactTitle'}
      parent="/"
      actions={
        <IconButton
          icon="bellPlus"
          label={t('lake.addAlarm')}
          href={{ pathname: '/alarms/new', params: { lakeId } }}
        />
      }
      scene={{ lakeId, height: SCENE_HEIGHT, mood, windKn }}
      stamp={
        <>
          <AsOfStamp of={{ lakeId }} />
          <RefreshButton pull={pull} />
        </>
      }
      pull={pull}
    >
      {children}
    </SceneScreen>
  );
}

export function LakeScreen({ lakeId }: { lakeId: LakeId }): ReactNode {
  const { t } = useLocale();
  const [modelId, setModelId] = useState<string | null>(null);
  const { model, points, isSubstitute, obstacle } = useLakeForecast(lakeId, modelId);
  const { nextWind, hours: comparedHours } = useComparison(lakeId);
  const pull = useRefresh({ lakeId });
  const hours = timeline(points, useCurrentHour());
  // The axis stays the same for every model, and shows where a short one ends.
  const hourCount = Math.max(hours.length, comparedHours.length);
  const hasForecast = model !== null && hours.length > 0;
  // What lies below the first screenful is drawn after it.
  const showsRest = useDeferredValue(true, false);

  useEffect(() => () => pickHour(lakeId, null), [lakeId]);

  return (
    <LakeFrame lakeId={lakeId} hours={hours} hourCount={hourCount} pull={pull}>
      {nextWind !== null && <NextWindCard nextWind={nextWind} />}
      {nextWind === null && !hasForecast && <ObstacleCard obstacle={obstacle} pull={pull} />}
      {model && <Button icon="chart" label={t('compare.title')} href={`/lake/${lakeId}/compare`} />}
      {(model !== null || obstacle === 'loading') && (
        <Section large title={t('lake.hourByHour')}>
          <ModelPicker lakeId={lakeId} chosenId={model?.id} onChoose={setModelId} />
          {isSubstitute && model && (
            <Text variant="caption" tone="muted">
              {t('lake.fallback', { model: model.name })}
            </Text>
          )}
          {hasForecast && (
            <ForecastCard
              lakeId={lakeId}
              model={model}
              hours={hours}
              hourCount={hourCount}
              nextWind={nextWind}
            >
              <ModelReach lakeId={lakeId} model={model} points={points} onChoose={setModelId} />
            </ForecastCard>
          )}
          {nextWind !== null && !hasForecast && <ObstacleCard obstacle={obstacle} pull={pull} />}
        </Section>
      )}
      {showsRest && obstacle !== 'noAddress' && (
        <Section large title={t('lake.onTheLake')}>
          <WebcamRow lakeId={lakeId} />
          <WaterCard lakeId={lakeId} />
        </Section>
      )}
      {showsRest && hasForecast && (
        <Section large title={t('lake.threeDays')}>
          <HourTable lakeId={lakeId} hours={hours} />
        </Section>
      )}
    </LakeFrame>
  );
}
