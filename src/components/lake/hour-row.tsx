import type { ReactNode } from 'react';
import { View } from 'react-native';

import { knownGust, type ForecastHour } from '@/domain/forecast';
import { bandOf } from '@/domain/wind-strength';
import { useLocale } from '@/hooks/use-locale';
import { DASH, listed } from '@/i18n/text';
import { spokenWind } from '@/i18n/wind-phrases';
import { BAND_COLORS, INKS } from '@/theme/colors';
import { RADIUS, SPACE } from '@/theme/metrics';
import { themedStyles } from '@/theme/theme';

import { Text } from '../ui/text';
import { GustSymbol } from '../wind/gust-symbol';
import { WindArrow } from '../wind/wind-arrow';

interface HourRowProps extends ForecastHour {
  /** The speed at which a bar fills its column. */
  topKn: number;
  isNow: boolean;
  isNight: boolean;
}

export const HOUR_ROW_HEIGHT = 38;

export function HeaderRow(): ReactNode {
  const styles = useStyles();
  const { t, format } = useLocale();
  const columns = [
    [styles.time, t('lake.time')],
    [styles.wind, `${t('wind.wind')} ${format.unitName}`],
    [styles.gust, t('lake.gust')],
    [styles.from, t('wind.from')],
  ] as const;
  return (
    <View role="row" style={[styles.row, styles.header]}>
      {columns.map(([style, title]) => (
        <View key={title} role="columnheader" style={style}>
          <Text strong variant="tick" tone="muted" style={styles.title}>
            {title}
          </Text>
        </View>
      ))}
    </View>
  );
}

export function HourRow({ time, point, topKn, isNow, isNight }: HourRowProps): ReactNode {
  const styles = useStyles();
  const locale = useLocale();
  const { t, format, unit } = locale;
  const gustKn = point && knownGust(point);
  const dirDeg = point?.dirDeg ?? null;
  const share = (kn: number): `${number}%` => `${(100 * kn) / topKn}%`;
  return (
    <View
      accessible
      role="row"
      aria-label={listed(format.clock(time), spokenWind(locale, point), isNow && t('lake.now'))}
      style={[styles.row, isNight && styles.night, isNow && styles.now]}
    >
      <Text tight role="cell" strong={isNow} style={styles.time}>
        {format.clock(time)}
      </Text>
      <View role="cell" style={styles.wind}>
        {point ? (
          <Text
            strong
            tight
            tone="black"
            style={[
              styles.bar,
              {
                minWidth: share(point.windKn),
                backgroundColor: BAND_COLORS[bandOf(point.windKn, unit)],
              },
            ]}
          >
            {format.bareSpeed(point.windKn)}
          </Text>
        ) : (
          <Text tight>{DASH}</Text>
        )}
        {gustKn !== null && <View style={[styles.reach, { width: share(gustKn) }]} />}
      </View>
      <View role="cell" style={styles.gust}>
        <GustSymbol gustKn={gustKn} />
        <Text tight>{format.bareSpeed(gustKn)}</Text>
      </View>
      <View role="cell" style={styles.from}>
        <Text tight tone="muted">
          {dirDeg === null ? DASH : format.degrees(dirDeg)}
        </Text>
        <WindArrow dirDeg={dirDeg} />
      </View>
    </View>
  );
}

const cell = { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs } as const;

const useStyles = themedStyles((palette) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: HOUR_ROW_HEIGHT,
    paddingLeft: SPACE.sm,
    paddingRight: SPACE.md,
    borderTopWidth: 1,
    borderTopColor: palette.divider,
    borderLeftWidth: SPACE.xs,
    borderLeftColor: INKS.none,
  },
  header: { minHeight: 28 },
  title: { letterSpacing: 0.5, textTransform: 'uppercase' },
  night: { backgroundColor: palette.night },
  now: { borderLeftColor: palette.ink },
  time: { width: '19%' },
  // Not a row: there Yoga would measure the bar's percentage against the whole table.
  wind: { width: '38%', alignItems: 'flex-start', justifyContent: 'center' },
  gust: { ...cell, width: '20%', justifyContent: 'flex-end' },
  from: { ...cell, width: '23%', justifyContent: 'flex-end' },
  bar: {
    zIndex: 1,
    paddingHorizontal: SPACE.sm,
    paddingVertical: 2,
    borderRadius: RADIUS.sticker,
  },
  reach: { position: 'absolute', height: 2, borderRadius: 1, backgroundColor: palette.neutral },
}));
