import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { HOUR } from '@/domain/lake-time';
import type { ForecastModel } from '@/domain/models';
import type { NextWind } from '@/domain/next-wind';
import { useCurrentHour, useNow } from '@/hooks/use-clock';
import { useLocale } from '@/hooks/use-locale';
import { usePacedIndex, usePickIndex } from '@/hooks/use-picked-hour';
import { dotted, unbroken } from '@/i18n/text';
import { resolutionOf } from '@/i18n/wind-phrases';
import { SPACE } from '@/theme/metrics';

import { HourReadout } from './hour-readout';
import type { LakeTimeline } from './lake-timeline';
import { WindChart } from './wind-chart';
import { Button } from '../ui/button';
import { Card, CardFoot } from '../ui/card';
import { layout } from '../ui/layout';
import { Text } from '../ui/text';

interface ForecastCardProps extends LakeTimeline {
  model: ForecastModel;
  nextWind: NextWind | null | undefined;
  children: ReactNode;
}

function PickedTime({ lakeId, hourCount }: Omit<LakeTimeline, 'hours'>): ReactNode {
  const { format } = useLocale();
  const now = useCurrentHour();
  const time = now + usePacedIndex(lakeId, hourCount, 'readable') * HOUR;
  return (
    <View style={styles.time}>
      <Text tight variant="overline" tone="muted">
        {format.day(time, now)}
      </Text>
      <Text strong variant="body">
        {format.clock(time)}
      </Text>
    </View>
  );
}

function ModelFacts({ model }: { model: ForecastModel }): ReactNode {
  const locale = useLocale();
  const { t, format } = locale;
  const now = useNow();
  const { provider, runTime } = model;
  const run =
    runTime !== null &&
    t('lake.run', { stamp: format.stamp(runTime, now), age: format.age(now - runTime) });
  return (
    <CardFoot>
      <Text variant="caption" tone="muted" style={layout.fill}>
        {unbroken(dotted(provider ?? model.name, resolutionOf(locale, model), run))}
      </Text>
    </CardFoot>
  );
}

export function ForecastCard({
  lakeId,
  hours,
  hourCount,
  model,
  nextWind,
  children,
}: ForecastCardProps): ReactNode {
  const { t } = useLocale();
  const now = useCurrentHour();
  const pick = usePickIndex(lakeId, hourCount);
  return (
    <Card>
      <View style={[layout.apart, styles.head]}>
        <PickedTime lakeId={lakeId} hourCount={hourCount} />
        <View style={layout.row}>
          <Button pill look="outline" label={t('lake.now')} onPress={() => pick(0)} />
          {nextWind && nextWind.kind !== 'peak' && (
            <Button
              pill
              look={nextWind.kind === 'wind' ? 'pink' : 'outline'}
              label={t(nextWind.kind === 'wind' ? 'nextWind.title' : 'nextWind.storm')}
              onPress={() => pick((nextWind.start - now) / HOUR)}
            />
          )}
        </View>
      </View>
      <WindChart lakeId={lakeId} hours={hours} hourCount={hourCount} nextWind={nextWind} />
      <HourReadout lakeId={lakeId} hours={hours} hourCount={hourCount} />
      <ModelFacts model={model} />
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  head: { rowGap: SPACE.xs, padding: SPACE.md, paddingBottom: SPACE.sm },
  // Room for the longest day name, so that the chart does not jump under a dragging finger.
  time: { width: 104, flexGrow: 1 },
});
