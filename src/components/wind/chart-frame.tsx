import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Path, Svg } from 'react-native-svg';

import { HOUR, lakeHour } from '@/domain/lake-time';
import type { LakeId } from '@/domain/lakes';
import { runsOf } from '@/domain/lists';
import type { NextWind } from '@/domain/next-wind';
import { range } from '@/domain/numbers';
import { isDaylightHour } from '@/domain/sun';
import { useCurrentHour } from '@/hooks/use-clock';
import { useLocale } from '@/hooks/use-locale';
import { SPACE } from '@/theme/metrics';
import { usePalette } from '@/theme/theme';

import { CHART, spanPath, type ChartScale } from './chart-scale';
import { layout } from '../ui/layout';
import { Text } from '../ui/text';

interface ChartFrameProps {
  lakeId: LakeId;
  scale: ChartScale;
  nextWind: NextWind | null | undefined;
  /** The chart's own SVG shapes. */
  children: ReactNode;
}

const LABEL_WIDTH = 36;

/** What both charts share: night shading, the next wind in pink, the axes and the day marks. */
export function ChartFrame({ lakeId, scale, nextWind, children }: ChartFrameProps): ReactNode {
  const palette = usePalette();
  const { format } = useLocale();
  const start = useCurrentHour();
  const times = range(0, scale.hourCount).map((index) => start + index * HOUR);
  const indexOf = (time: number): number => (time - start) / HOUR;
  const shade = (from: number, to: number): string =>
    spanPath(scale, from, to, CHART.top, CHART.bottom);

  const nights = runsOf(times, (time) => isDaylightHour(lakeId, time)).filter(({ key }) => !key);
  const midnights = times.filter((time) => lakeHour(time).hour === 0);
  const labelled = times.filter((time) => lakeHour(time).hour % scale.hoursPer(LABEL_WIDTH) === 0);
  const right = scale.edge(scale.hourCount);

  return (
    <View aria-hidden style={layout.inert}>
      <Svg width={scale.width} height={CHART.height}>
        <Path
          d={nights.map((night) => shade(night.start, night.start + night.items.length)).join('')}
          fill={palette.night}
        />
        {nextWind?.kind === 'wind' && (
          <Path d={shade(indexOf(nextWind.start), indexOf(nextWind.end))} fill={palette.pinkTint} />
        )}
        <Path
          d={scale.ticks.map(({ kn }) => `M${CHART.left} ${scale.y(kn)}H${right}`).join('')}
          stroke={palette.divider}
        />
        <Path
          d={midnights.map((time) => `M${scale.edge(indexOf(time))} 2V${CHART.bottom}`).join('')}
          stroke={palette.muted}
          strokeWidth={0.75}
        />
        {children}
      </Svg>
      {scale.ticks.map(({ value, kn }) => (
        <Text
          key={value}
          variant="tick"
          tone="muted"
          style={[styles.speed, { top: scale.y(kn) - 7 }]}
        >
          {value}
        </Text>
      ))}
      {midnights
        .filter((time) => scale.edge(indexOf(time)) + LABEL_WIDTH < right)
        .map((time) => (
          <Text
            key={time}
            strong
            variant="tick"
            style={[styles.day, { left: scale.edge(indexOf(time)) }]}
          >
            {format.shortWeekday(lakeHour(time).weekday)}
          </Text>
        ))}
      {labelled.map((time) => (
        <Text
          key={time}
          variant="tick"
          tone="muted"
          style={[styles.hour, { left: scale.x(indexOf(time)) }]}
        >
          {format.hour(time)}
        </Text>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  speed: { position: 'absolute', width: CHART.left - SPACE.xs, textAlign: 'right' },
  day: { position: 'absolute', top: 1, marginLeft: SPACE.xs, textTransform: 'uppercase' },
  hour: {
    position: 'absolute',
    top: CHART.bottom + 3,
    width: 20,
    marginLeft: -10,
    textAlign: 'center',
  },
});
