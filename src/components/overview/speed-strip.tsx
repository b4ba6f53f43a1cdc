import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { pointAt, type ForecastPoint } from '@/domain/forecast';
import { HOUR } from '@/domain/lake-time';
import { range } from '@/domain/numbers';
import { bandOf } from '@/domain/wind-strength';
import { useCurrentHour } from '@/hooks/use-clock';
import { useLocale } from '@/hooks/use-locale';
import { BAND_COLORS } from '@/theme/colors';
import { RADIUS } from '@/theme/metrics';
import { TYPE } from '@/theme/type';

import { Text } from '../ui/text';
import { useTightScale } from '../ui/use-layout';

const HOURS = 12;
const BAR = { lowest: 4, tallest: 28 };

/** The three lakes share one scale up to here, so that their strips can be compared. */
const COMMON_TOP_KN = 20;

export function SpeedStrip({ points }: { points: readonly ForecastPoint[] }): ReactNode {
  const { format, unit } = useLocale();
  const start = useCurrentHour();
  const labelHeight = TYPE.tick.lineHeight * useTightScale();
  const speeds = range(0, HOURS).map(
    (index) => pointAt(points, start + index * HOUR)?.windKn ?? null,
  );
  const topKn = Math.max(COMMON_TOP_KN, ...speeds.map((kn) => kn ?? 0));
  // Numbers with a decimal only fit above every other bar.
  const hoursPerNumber = unit === 'kmh' ? 2 : 1;

  return (
    <View style={[styles.strip, { height: BAR.tallest + 2 * labelHeight }]}>
      {speeds.map((kn, index) => (
        <View key={index} style={[styles.hour, { paddingBottom: labelHeight }]}>
          {index % hoursPerNumber === 0 && (
            <Text strong variant="tick" style={styles.number}>
              {format.bareSpeed(kn)}
            </Text>
          )}
          {kn !== null && (
            <View
              style={[
                styles.bar,
                {
                  height: BAR.lowest + (kn / topKn) * (BAR.tallest - BAR.lowest),
                  backgroundColor: BAND_COLORS[bandOf(kn, unit)],
                },
              ]}
            />
          )}
          {index % 3 === 0 && (
            <Text variant="tick" tone="muted" style={styles.time}>
              {format.hour(start + index * HOUR)}
            </Text>
          )}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', gap: 2 },
  hour: { flex: 1, alignItems: 'center', justifyContent: 'flex-end' },
  number: { width: 40, textAlign: 'center' },
  bar: {
    alignSelf: 'stretch',
    borderTopLeftRadius: RADIUS.cell,
    borderTopRightRadius: RADIUS.cell,
  },
  time: { position: 'absolute', bottom: 0 },
});
