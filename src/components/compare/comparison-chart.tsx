import type { ReactNode } from 'react';
import { View } from 'react-native';
import { G, Path } from 'react-native-svg';

import type { ComparedHour } from '@/domain/comparison';
import { runsOf } from '@/domain/lists';
import type { NextWind } from '@/domain/next-wind';
import { useLocale } from '@/hooks/use-locale';
import { spokenComparison } from '@/i18n/comparison-phrases';
import { modelColor } from '@/theme/colors';
import { usePalette } from '@/theme/theme';

import type { ComparedLake } from './compared-lake';
import { useCardWidth } from '../ui/use-layout';
import { agreementInks } from '../wind/agreement-mark';
import { ChartFrame } from '../wind/chart-frame';
import {
  areaPath,
  CHART,
  chartScale,
  linePath,
  spanPath,
  type ChartScale,
} from '../wind/chart-scale';
import { HourSlider } from '../wind/hour-slider';

const RIBBON = { top: CHART.strip - 5, bottom: CHART.strip + 5, gap: 1 };

/** With more lines than this, they are drawn fainter so that the median still leads. */
const FEW_MODELS = 6;

function AgreementRibbon({
  hours,
  scale,
}: {
  hours: ComparedHour[];
  scale: ChartScale;
}): ReactNode {
  const palette = usePalette();
  const stretches = runsOf(hours, ({ agreement }) => agreement);
  const inset = RIBBON.gap / scale.hourWidth;
  return (['agree', 'mixed', 'disagree'] as const).map((agreement) => {
    const { fill, edge } = agreementInks(agreement, palette);
    const blocks = stretches
      .filter(({ key }) => key === agreement)
      .map(({ start, items }) =>
        spanPath(scale, start + inset, start + items.length - inset, RIBBON.top, RIBBON.bottom),
      );
    return (
      <Path
        key={agreement}
        d={blocks.join('')}
        fill={fill}
        stroke={agreement === 'mixed' ? fill : edge}
        strokeLinejoin="round"
      />
    );
  });
}

export function ComparisonChart({
  lakeId,
  forecasts,
  hours,
  liftedId,
  nextWind,
}: ComparedLake & { nextWind: NextWind | null | undefined }): ReactNode {
  const { ink, card } = usePalette();
  const locale = useLocale();
  const [width, onLayout] = useCardWidth('wide');
  const medians = hours.map(({ medianKn }) => medianKn);
  const highest = hours.map(({ range }) => range?.maxKn ?? null);
  const lowest = hours.map(({ range }) => range?.minKn ?? null);
  const scale = chartScale(width, hours.length, Math.max(...highest.map(Number)), locale.unit);

  const lines = forecasts.map(({ model }, position) => ({
    id: model.id,
    color: modelColor(position),
    path: linePath(
      scale,
      hours.map(({ points }) => points[position]?.windKn ?? null),
    ),
  }));
  const lifted = lines.find(({ id }) => id === liftedId);
  const restingOpacity = lines.length > FEW_MODELS ? 0.5 : 0.9;
  const describe = (index: number): string => {
    const hour = hours[index];
    return hour ? spokenComparison(locale, hour) : '';
  };

  return (
    <View onLayout={onLayout}>
      <HourSlider
        lakeId={lakeId}
        scale={scale}
        label={locale.t('compare.chart')}
        describe={describe}
        dotSpeeds={medians}
      >
        <ChartFrame lakeId={lakeId} scale={scale} nextWind={nextWind}>
          <Path d={areaPath(scale, highest, lowest)} fill={ink} fillOpacity={0.12} />
          <G fill="none" strokeLinecap="round" strokeLinejoin="round">
            {lines.map(({ id, color, path }) => (
              <Path
                key={id}
                d={path}
                stroke={color}
                strokeWidth={1}
                strokeOpacity={lifted ? 0.2 : restingOpacity}
              />
            ))}
            <Path d={linePath(scale, medians)} stroke={ink} strokeWidth={lifted ? 1.5 : 2.5} />
            {lifted && <Path d={lifted.path} stroke={card} strokeWidth={5} />}
            {lifted && <Path d={lifted.path} stroke={lifted.color} strokeWidth={3} />}
          </G>
          <AgreementRibbon hours={hours} scale={scale} />
        </ChartFrame>
      </HourSlider>
    </View>
  );
}
