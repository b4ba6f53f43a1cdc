import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { pointAt } from '@/domain/forecast';
import type { LakeId } from '@/domain/lakes';
import { isWaterOld } from '@/domain/water';
import { bandOf } from '@/domain/wind-strength';
import { useHasActiveAlarm } from '@/hooks/alarms/use-alarms';
import { useNow } from '@/hooks/use-clock';
import { useLocale } from '@/hooks/use-locale';
import { useComparison } from '@/hooks/weather/use-comparison';
import { useWaterTemp } from '@/hooks/weather/use-lake-data';
import { useLakeForecast } from '@/hooks/weather/use-lake-forecast';
import type { Obstacle } from '@/hooks/weather/use-obstacle';
import { spokenNextWind } from '@/i18n/next-wind-phrases';
import { listed } from '@/i18n/text';
import { spokenWind } from '@/i18n/wind-phrases';
import { BAND_COLORS, INKS } from '@/theme/colors';
import { ICON, SPACE } from '@/theme/metrics';

import { NextWindLine } from './next-wind-line';
import { SpeedStrip } from './speed-strip';
import { WindNow } from './wind-now';
import { obstacleWords } from '../status/obstacle-words';
import { Card, CardBand } from '../ui/card';
import { Icon } from '../ui/icon';
import { layout } from '../ui/layout';
import { Skeleton } from '../ui/skeleton';
import { Sticker } from '../ui/sticker';
import { Text } from '../ui/text';

/** At the usual text size. */
export const LAKE_CARD_HEIGHT = 174;

function NoWind({ obstacle }: { obstacle: Obstacle }): ReactNode {
  const { t } = useLocale();
  if (obstacle === 'loading')
    return (
      <Skeleton
        lines={[
          ['45%', 36],
          ['100%', 44],
          ['70%', 18],
        ]}
      />
    );
  const { title, hint } = obstacleWords(t, obstacle);
  return (
    <View style={styles.noWind}>
      <Icon name={obstacle === 'outOfDate' ? 'clock' : 'offline'} size={ICON.lg} />
      <View style={layout.fill}>
        <Text strong>{title}</Text>
        {hint !== undefined && obstacle !== 'noAddress' && (
          <Text variant="caption" tone="muted">
            {hint}
          </Text>
        )}
      </View>
    </View>
  );
}

export function LakeCard({ lakeId }: { lakeId: LakeId }): ReactNode {
  const locale = useLocale();
  const { t, format, unit } = locale;
  const now = useNow();
  const { model, points, obstacle } = useLakeForecast(lakeId);
  const { nextWind } = useComparison(lakeId);
  const { data: water } = useWaterTemp(lakeId);
  const hasAlarm = useHasActiveAlarm(lakeId);
  const point = pointAt(points, now);
  const isOld = water && isWaterOld(water, now);

  const label = listed(
    t(`lakes.${lakeId}`),
    point ? spokenWind(locale, point, 'words') : obstacleWords(t, obstacle).title,
    water && t('water.spoken', { temperature: format.temperature(water.valueC) }),
    isOld && t('water.old'),
    nextWind && spokenNextWind(locale, nextWind, now),
    hasAlarm && t('alarms.active'),
  );

  return (
    <Card link={{ href: `/lake/${lakeId}`, label }}>
      <CardBand color={BAND_COLORS[bandOf(point?.windKn ?? 0, unit)]}>
        <Text variant="subheading" tone="black">
          {t(`lakes.${lakeId}`)}
        </Text>
        <View style={layout.row}>
          {hasAlarm && <Icon name="bell" size={ICON.sm} color={INKS.black} fill={INKS.black} />}
          {isOld && <Sticker icon="clock" label={t('water.old')} />}
          {water && (
            <View style={layout.tightRow}>
              <Icon name="water" size={ICON.sm} color={INKS.black} fill={INKS.black} />
              <Text strong tight tone="black">
                {format.temperature(water.valueC)}
              </Text>
            </View>
          )}
        </View>
      </CardBand>
      {point && model ? (
        <View style={styles.body}>
          <WindNow point={point} modelName={model.name} />
          <SpeedStrip points={points} />
        </View>
      ) : (
        <NoWind obstacle={obstacle} />
      )}
      {(point ?? nextWind) && <NextWindLine nextWind={nextWind} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  body: { paddingHorizontal: SPACE.md, paddingTop: SPACE.xs, paddingBottom: 2 },
  noWind: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    minHeight: 106,
    padding: SPACE.md,
  },
});
