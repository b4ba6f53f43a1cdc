import type { ReactNode } from 'react';
import { View } from 'react-native';
import {
  GestureDetector,
  useCompetingGestures,
  usePanGesture,
  useTapGesture,
} from 'react-native-gesture-handler';

import type { LakeId } from '@/domain/lakes';
import { usePickedIndex, usePickIndex } from '@/hooks/use-picked-hour';
import { RADIUS } from '@/theme/metrics';
import { themedStyles } from '@/theme/theme';

import { CHART, type ChartScale } from './chart-scale';

interface HourSliderProps {
  lakeId: LakeId;
  scale: ChartScale;
  label: string;
  /** What a screen reader says for an hour. */
  describe: (index: number) => string;
  /** Where the cursor's dot sits in each hour. */
  dotSpeeds: readonly (number | null)[];
  children: ReactNode;
}

const DRAG_SLOP = 6;
const DOT_SIZE = 14;

const KEY_STEPS: Partial<Record<string, number>> = {
  ArrowRight: 1,
  ArrowUp: 1,
  ArrowLeft: -1,
  ArrowDown: -1,
  PageUp: 24,
  PageDown: -24,
  End: Infinity,
  Home: -Infinity,
};

/** The only part of a chart that is rendered again when another hour is picked. */
function Cursor({
  lakeId,
  scale,
  label,
  describe,
  dotSpeeds,
  children,
}: HourSliderProps): ReactNode {
  const styles = useStyles();
  const index = usePickedIndex(lakeId, scale.hourCount);
  const pick = usePickIndex(lakeId, scale.hourCount);
  const dotKn = dotSpeeds[index] ?? null;
  const translateX = scale.x(index);
  return (
    <View
      accessible
      tabIndex={0}
      accessibilityRole="adjustable"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={scale.hourCount - 1}
      aria-valuenow={index}
      aria-valuetext={describe(index)}
      accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
      onAccessibilityAction={({ nativeEvent }) =>
        pick(index + (nativeEvent.actionName === 'increment' ? 1 : -1))
      }
      onKeyDown={(event) => {
        const step = KEY_STEPS[event.nativeEvent.key];
        if (step === undefined) return;
        event.preventDefault();
        pick(index + step);
      }}
      style={styles.slider}
    >
      {children}
      <View style={[styles.line, { transform: [{ translateX }] }]} />
      {dotKn !== null && (
        <View
          style={[styles.dot, { transform: [{ translateX }, { translateY: scale.y(dotKn) }] }]}
        />
      )}
    </View>
  );
}

/** Makes a chart one control for picking an hour: by drag, tap, key or screen reader. */
export function HourSlider(props: HourSliderProps): ReactNode {
  const { lakeId, scale } = props;
  const pick = usePickIndex(lakeId, scale.hourCount);
  const pickAt = ({ x }: { x: number }): void => pick(scale.indexAt(x));

  // A finger that moves up or down first is left to the page.
  const drag = usePanGesture({
    disableReanimated: true,
    // @ts-expect-error In gesture-handler 3.3, the detector's own `touchAction` is reset by this config.
    touchAction: 'pan-y',
    activeOffsetX: [-DRAG_SLOP, DRAG_SLOP],
    failOffsetY: [-2 * DRAG_SLOP, 2 * DRAG_SLOP],
    onActivate: pickAt,
    onUpdate: pickAt,
  });
  const tap = useTapGesture({
    disableReanimated: true,
    // @ts-expect-error As for the drag.
    touchAction: 'pan-y',
    maxDistance: DRAG_SLOP,
    onActivate: pickAt,
  });

  return (
    <GestureDetector gesture={useCompetingGestures(drag, tap)}>
      <View collapsable={false}>
        <Cursor {...props} />
      </View>
    </GestureDetector>
  );
}

const useStyles = themedStyles((palette) => ({
  slider: { cursor: 'pointer', outlineOffset: -2 },
  line: {
    position: 'absolute',
    top: CHART.top,
    left: -0.75,
    width: 1.5,
    height: CHART.bottom - CHART.top,
    backgroundColor: palette.ink,
    pointerEvents: 'none',
  },
  dot: {
    position: 'absolute',
    top: -DOT_SIZE / 2,
    left: -DOT_SIZE / 2,
    width: DOT_SIZE,
    height: DOT_SIZE,
    borderWidth: 2.5,
    borderColor: palette.ink,
    borderRadius: RADIUS.pill,
    backgroundColor: palette.card,
    pointerEvents: 'none',
  },
}));
