import { useDeferredValue, useState, type ReactNode } from 'react';
import { Animated, ScrollView, StyleSheet, View } from 'react-native';

import { lakeHour } from '@/domain/lake-time';
import { useLocale } from '@/hooks/use-locale';
import { usePickIndex, usePacedIndex } from '@/hooks/use-picked-hour';
import { SPACE } from '@/theme/metrics';

import { Card } from '../../ui/card';
import { useCardWidth, useTightScale } from '../../ui/use-layout';
import type { ComparedLake } from '../compared-lake';
import { GridControls } from './grid-controls';
import { gridSizes, type Quantity } from './grid-sizes';
import { HourCells } from './hour-cells';
import { HourHead } from './hour-head';
import { GridCorner, ModelName } from './model-names';
import { PickedOutline } from './picked-outline';
import { useColumnScroll } from './use-column-scroll';

interface ModelGridProps extends ComparedLake {
  onLift: (modelId: string | null) => void;
  /** The page's scroll position, and where on the page this starts. */
  scrollY: Animated.Value;
  top: number;
}

/** Columns drawn on each side of those in view. */
const SPARE_COLUMNS = 6;
const COLUMN_BATCH = 4;

export function ModelGrid({
  lakeId,
  forecasts,
  hours,
  liftedId,
  onLift,
  scrollY,
  top,
}: ModelGridProps): ReactNode {
  const { t } = useLocale();
  const sizes = gridSizes(useTightScale());
  const [width, onLayout] = useCardWidth('wide');
  const [quantity, setQuantity] = useState<Quantity>('wind');
  const [controlsHeight, setControlsHeight] = useState(0);
  const pick = usePickIndex(lakeId, hours.length);
  const inView = (width - sizes.names) / sizes.column;
  const picked = usePacedIndex(lakeId, hours.length, 'atRest');
  const { first, scrollProps, jumpTo } = useColumnScroll(
    sizes.column,
    hours.length,
    inView,
    picked,
  );

  // New columns are rendered in batches and between frames, while they are still out of view.
  const drawnFor = useDeferredValue(Math.round(first / COLUMN_BATCH) * COLUMN_BATCH);
  const from = Math.max(drawnFor - SPARE_COLUMNS, 0);
  const drawn = hours.slice(from, drawnFor + Math.ceil(inView) + SPARE_COLUMNS);
  const { weekday, dayOfMonth } = lakeHour(hours[first]?.time ?? 0);
  const headHeight = sizes.hours + sizes.verdicts;
  const height = headHeight + forecasts.length * sizes.row;

  // The header rows live in the sideways scroller, and follow the page down to stay in view.
  const start = top + controlsHeight + SPACE.md;
  const travel = Math.max((forecasts.length - 1) * sizes.row, 1);
  const translateY = scrollY.interpolate({
    inputRange: [start, start + travel],
    outputRange: [0, travel],
    extrapolate: 'clamp',
  });
  const pinned = [styles.head, { height: headHeight, transform: [{ translateY }] }];

  return (
    <>
      <View onLayout={({ nativeEvent }) => setControlsHeight(nativeEvent.layout.height)}>
        <GridControls
          hours={hours}
          weekday={weekday}
          quantity={quantity}
          onQuantity={setQuantity}
          onJump={jumpTo}
        />
      </View>
      <Card>
        <View style={styles.grid} onLayout={onLayout}>
          <View style={{ width: sizes.names, paddingTop: headHeight }}>
            {forecasts.map((forecast, position) => (
              <ModelName
                key={forecast.model.id}
                forecast={forecast}
                position={position}
                height={sizes.row}
                isLifted={forecast.model.id === liftedId}
                onLift={onLift}
              />
            ))}
            <Animated.View style={pinned}>
              <GridCorner weekday={weekday} dayOfMonth={dayOfMonth} sizes={sizes} />
            </Animated.View>
          </View>
          <ScrollView
            horizontal
            role="group"
            aria-label={t('compare.grid')}
            tabIndex={0}
            {...scrollProps}
          >
            <View style={{ width: hours.length * sizes.column, height }}>
              <Animated.View style={pinned}>
                {drawn.map((hour, offset) => (
                  <HourHead
                    key={hour.time}
                    lakeId={lakeId}
                    hour={hour}
                    index={from + offset}
                    sizes={sizes}
                    onPick={pick}
                  />
                ))}
              </Animated.View>
              {drawn.map((hour, offset) => (
                <HourCells
                  key={hour.time}
                  hour={hour}
                  index={from + offset}
                  forecasts={forecasts}
                  quantity={quantity}
                  sizes={sizes}
                  onPick={pick}
                />
              ))}
              <PickedOutline lakeId={lakeId} hourCount={hours.length} width={sizes.column} />
            </View>
          </ScrollView>
        </View>
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row' },
  head: { position: 'absolute', top: 0, right: 0, left: 0, zIndex: 1 },
});
