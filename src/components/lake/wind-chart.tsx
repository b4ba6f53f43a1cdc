import { useId, type ReactNode } from 'react';
import { View } from 'react-native';
import { Defs, G, LinearGradient, Path, Stop } from 'react-native-svg';

import { knownGust } from '@/domain/forecast';
import { HOUR, lakeHour } from '@/domain/lake-time';
import type { NextWind } from '@/domain/next-wind';
import { forceStartKn } from '@/domain/units';
import { BANDS } from '@/domain/wind-strength';
import { useCurrentHour } from '@/hooks/use-clock';
import { useLocale } from '@/hooks/use-locale';
import { listed } from '@/i18n/text';
import { spokenHour, spokenWind } from '@/i18n/wind-phrases';
import { BAND_COLORS } from '@/theme/colors';
import { ICON } from '@/theme/metrics';
import { usePalette } from '@/theme/theme';

import type { LakeTimeline } from './lake-timeline';
import { useCardWidth } from '../ui/use-layout';
import { arrowPath } from '../wind/arrow-shape';
import { ChartFrame } from '../wind/chart-frame';
import { areaPath, CHART, chartScale, linePath } from '../wind/chart-scale';
import { HourSlider } from '../wind/hour-slider';

const ARROW_SPACING = 20;

// Two stops at each end of a band make flat stripes of the gradient.
const GRADIENT_TOP_KN = forceStartKn(9);
const STOPS = BANDS.flatMap((band) =>
  [band, band + 1].map((force) => ({
    offset: forceStartKn(force) / GRADIENT_TOP_KN,
    color: BAND_COLORS[band],
  })),
);

export function WindChart({
  lakeId,
  hours,
  hourCount,
  nextWind,
}: LakeTimeline & { nextWind: NextWind | null | undefined }): ReactNode {
  const { ink } = usePalette();
  const locale = useLocale();
  const now = useCurrentHour();
  const gradientId = useId();
  const [width, onLayout] = useCardWidth('regular');
  const winds = hours.map(({ point }) => point?.windKn ?? null);
  const gusts = hours.map(({ point }) => point && knownGust(point));
  const scale = chartScale(
    width,
    hourCount,
    Math.max(...[...winds, ...gusts].map(Number)),
    locale.unit,
  );
  const arrows = hours.map(({ time, point }, index) => {
    const dirDeg = point?.dirDeg ?? null;
    const isMarked = lakeHour(time).hour % scale.hoursPer(ARROW_SPACING) === 0;
    return dirDeg !== null && isMarked
      ? arrowPath(scale.x(index), CHART.strip, ICON.sm, dirDeg)
      : '';
  });
  const describe = (index: number): string =>
    listed(spokenHour(locale, now + index * HOUR), spokenWind(locale, hours[index]?.point ?? null));

  return (
    <View onLayout={onLayout}>
      <HourSlider
        lakeId={lakeId}
        scale={scale}
        label={locale.t('lake.chart')}
        describe={describe}
        dotSpeeds={winds}
      >
        <ChartFrame lakeId={lakeId} scale={scale} nextWind={nextWind}>
          <Defs>
            <LinearGradient
              id={gradientId}
              gradientUnits="userSpaceOnUse"
              x1={0}
              x2={0}
              y1={scale.y(0)}
              y2={scale.y(GRADIENT_TOP_KN)}
            >
              {STOPS.map(({ offset, color }, index) => (
                <Stop key={index} offset={offset} stopColor={color} />
              ))}
            </LinearGradient>
          </Defs>
          <Path d={areaPath(scale, winds)} fill={`url(#${gradientId})`} />
          <G fill="none" stroke={ink} strokeLinecap="round" strokeLinejoin="round">
            <Path d={linePath(scale, gusts)} strokeWidth={1.2} strokeDasharray="2 3.5" />
            <Path d={linePath(scale, winds)} strokeWidth={2} />
          </G>
          <Path d={arrows.join('')} fill={ink} />
        </ChartFrame>
      </HourSlider>
    </View>
  );
}
