import type { ReactNode } from 'react';

import { earlyEnd, furtherForecast, type ForecastPoint } from '@/domain/forecast';
import type { LakeId } from '@/domain/lakes';
import type { ForecastModel } from '@/domain/models';
import { useCurrentHour } from '@/hooks/use-clock';
import { useLocale } from '@/hooks/use-locale';
import { useForecasts, useLakeModels } from '@/hooks/weather/use-lake-data';
import { SPACE } from '@/theme/metrics';
import { usePalette } from '@/theme/theme';

import { Button } from '../ui/button';
import { CardFoot } from '../ui/card';
import { layout } from '../ui/layout';
import { Text } from '../ui/text';

interface ModelReachProps {
  lakeId: LakeId;
  model: ForecastModel;
  points: readonly ForecastPoint[];
  onChoose: (modelId: string) => void;
}

/** Says where a short model ends, and offers one that goes further. */
export function ModelReach({ lakeId, model, points, onChoose }: ModelReachProps): ReactNode {
  const { t, format } = useLocale();
  const { yellowTint } = usePalette();
  const now = useCurrentHour();
  const others = useForecasts(lakeId, useLakeModels(lakeId).data ?? []);
  const further =
    others[
      furtherForecast(
        points,
        others.map(({ data }) => data ?? []),
        now,
      )
    ]?.model;
  const end = further ? points.at(-1)?.time : earlyEnd(points, now);
  if (!end) return null;
  return (
    <CardFoot tint={yellowTint} style={layout.apart}>
      <Text strong variant="caption" style={layout.shrink}>
        {t('lake.ends', {
          model: model.name,
          day: format.onDay(end, now),
          time: format.clock(end),
        })}
      </Text>
      {further && (
        <Button
          look="link"
          style={{ marginVertical: -SPACE.sm }}
          label={t('lake.goesFurther', { model: further.name })}
          onPress={() => onChoose(further.id)}
        />
      )}
    </CardFoot>
  );
}
