import { useDeferredValue, type ReactNode } from 'react';
import { Platform, View } from 'react-native';

import { knownGust, type ForecastHour } from '@/domain/forecast';
import { lakeHour } from '@/domain/lake-time';
import type { LakeId } from '@/domain/lakes';
import { runsOf } from '@/domain/lists';
import { isDaylightHour, sunTimes } from '@/domain/sun';
import { useCurrentHour } from '@/hooks/use-clock';
import { useLocale } from '@/hooks/use-locale';
import { capitalised } from '@/i18n/text';
import { SPACE } from '@/theme/metrics';
import { themedStyles } from '@/theme/theme';

import { HeaderRow, HOUR_ROW_HEIGHT, HourRow } from './hour-row';
import { Card } from '../ui/card';
import { Icon } from '../ui/icon';
import { layout } from '../ui/layout';
import { Text } from '../ui/text';

interface HourTableProps {
  lakeId: LakeId;
  hours: ForecastHour[];
}

/** The bars of a light-wind day stay short. */
const LOWEST_TOP_KN = 25;

/** A browser would otherwise lay out every row again for each hour that a drag on the chart crosses. */
function restingOffScreen(rowCount: number): object | undefined {
  const containIntrinsicHeight = `auto ${(rowCount + 1) * HOUR_ROW_HEIGHT}px`;
  return Platform.select({ web: { contentVisibility: 'auto', containIntrinsicHeight } });
}

function DayHead({
  lakeId,
  time,
  title,
}: {
  lakeId: LakeId;
  time: number;
  title: string;
}): ReactNode {
  const styles = useStyles();
  const { t, format } = useLocale();
  const sun = sunTimes(lakeId, time);
  return (
    <View style={[layout.apart, styles.head]}>
      <Text level={3} variant="subheading">
        {title}
      </Text>
      <View style={layout.row}>
        {(['sunrise', 'sunset'] as const).map((event) => (
          <View
            key={event}
            accessible
            role="img"
            aria-label={t(`lake.${event}`, { time: format.clock(sun[event]) })}
            style={layout.tightRow}
          >
            <Icon name={event} />
            <Text tight variant="caption">
              {format.clock(sun[event])}
            </Text>
          </View>
        ))}
      </View>
    </View>
  );
}

export function HourTable({ lakeId, hours: latest }: HourTableProps): ReactNode {
  const { format } = useLocale();
  const now = useCurrentHour();
  // Rendered between frames, so that the chart can be used meanwhile.
  const hours = useDeferredValue(latest, []);
  const topKn = Math.max(
    LOWEST_TOP_KN,
    ...hours.map(({ point }) => (point ? (knownGust(point) ?? point.windKn) : 0)),
  );

  return runsOf(hours, ({ time }) => lakeHour(time).day).map(({ key, items }) => {
    const title = capitalised(format.day(items[0].time, now));
    return (
      <Card key={key}>
        <DayHead lakeId={lakeId} time={items[0].time} title={title} />
        <View role="table" aria-label={title} style={restingOffScreen(items.length)}>
          <HeaderRow />
          {items.map(({ time, point }) => (
            <HourRow
              key={time}
              time={time}
              point={point}
              topKn={topKn}
              isNow={time === now}
              isNight={!isDaylightHour(lakeId, time)}
            />
          ))}
        </View>
      </Card>
    );
  });
}

const useStyles = themedStyles((palette) => ({
  head: {
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
    backgroundColor: palette.divider,
  },
}));
