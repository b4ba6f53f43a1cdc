import { useEffect, useState, type ReactNode } from 'react';

import type { LakeId } from '@/domain/lakes';
import { useCurrentHour } from '@/hooks/use-clock';
import { useLocale } from '@/hooks/use-locale';
import { useComparison } from '@/hooks/weather/use-comparison';
import { useRefresh } from '@/hooks/weather/use-freshness';
import { useLakeForecast } from '@/hooks/weather/use-lake-forecast';
import { pickHour } from '@/stores/picked-hour';

import { ForecastCard } from './forecast-card';
import { HourTable } from './hour-table';
import { LakeFrame } from './lake-frame';
import { lakeTimeline } from './lake-timeline';
import { ModelPicker } from './model-picker';
import { ModelReach } from './model-reach';
import { NextWindCard } from './next-wind-card';
import { WaterCard } from './water-card';
import { ObstacleCard } from '../status/obstacle-card';
import { Button } from '../ui/button';
import { Deferred } from '../ui/deferred';
import { Section } from '../ui/section';
import { Text } from '../ui/text';
import { WebcamRow } from '../webcam/webcam-row';

export function LakeScreen({ lakeId }: { lakeId: LakeId }): ReactNode {
  const { t } = useLocale();
  const now = useCurrentHour();
  const [modelId, setModelId] = useState<string | null>(null);
  const { model, points, isSubstitute, obstacle } = useLakeForecast(lakeId, modelId);
  const { nextWind, hours: comparedHours } = useComparison(lakeId);
  const pull = useRefresh({ lakeId });
  useEffect(() => () => pickHour(lakeId, null), [lakeId]);

  const timeline = lakeTimeline(lakeId, points, comparedHours.length, now);
  const hasForecast = model !== null && timeline.hours.length > 0;
  // With no answer at all, this takes the answer's place rather than the chart's.
  const obstacleCard = !hasForecast && <ObstacleCard obstacle={obstacle} pull={pull} />;

  return (
    <LakeFrame timeline={timeline} pull={pull}>
      {nextWind === null ? obstacleCard : <NextWindCard nextWind={nextWind} />}
      {model && <Button icon="chart" label={t('compare.title')} href={`/lake/${lakeId}/compare`} />}
      <Deferred>
        {(model !== null || obstacle === 'loading') && (
          <Section large title={t('lake.hourByHour')}>
            <ModelPicker lakeId={lakeId} chosenId={model?.id} onChoose={setModelId} />
            {isSubstitute && model && (
              <Text variant="caption" tone="muted">
                {t('lake.fallback', { model: model.name })}
              </Text>
            )}
            {hasForecast && (
              <ForecastCard {...timeline} model={model} nextWind={nextWind}>
                <ModelReach lakeId={lakeId} model={model} points={points} onChoose={setModelId} />
              </ForecastCard>
            )}
            {nextWind !== null && obstacleCard}
          </Section>
        )}
        <Deferred>
          {obstacle !== 'noAddress' && (
            <Section large title={t('lake.onTheLake')}>
              <WebcamRow lakeId={lakeId} />
              <WaterCard lakeId={lakeId} />
            </Section>
          )}
          {hasForecast && (
            <Section large title={t('lake.threeDays')}>
              <HourTable lakeId={lakeId} hours={timeline.hours} />
            </Section>
          )}
        </Deferred>
      </Deferred>
    </LakeFrame>
  );
}
