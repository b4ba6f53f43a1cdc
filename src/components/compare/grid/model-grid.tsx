import { useState, type ReactNode } from 'react';
import { Animated, ScrollView, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { DAY, lakeHour } from '@/domain/lake-time';
import { useLocale } from '@/hooks/use-locale';
import { usePickIndex, usePacedIndex } from '@/hooks/use-picked-hour';
import { SPACE } from '@/theme/metrics';

import { Card } from '../../ui/card';
import { useCardWidth, useTightScale } from '../../ui/use-layout';
import type { ComparedLake } from '../compared-lake';
import { ColumnsInView } from './columns-in-view';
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

  const { weekday, dayOfMonth } = useStore(first, (column) => {
    const { day } = lakeHour((hours[column] ?? hours[0])?.time ?? 0);
    // Noon stands for its whole day, so that this changes only when the day does.
    return lakeHour(day * DAY + DAY / 2);
  });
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
                <ColumnsInView first={first} count={inView}>
                  {hours.map((hour, index) => (
                    <HourHead
                      key={hour.time}
                      lakeId={lakeId}
                      hour={hour}
                      index={index}
                      sizes={sizes}
                      onPick={pick}
                    />
                  ))}
                </ColumnsInView>
              </Animated.View>
              <ColumnsInView first={first} count={inView}>
                {hours.map((hour, index) => (
                  <HourCells
                    key={hour.time}
                    hour={hour}
                    index={index}
                    forecasts={forecasts}
                    quantity={quantity}
                    sizes={sizes}
                    onPick={pick}
                  />
                ))}
              </ColumnsInView>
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
