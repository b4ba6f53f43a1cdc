import type { ReactNode } from 'react';
import { View } from 'react-native';
import { GestureDetector, usePanGesture, type PanGesture } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { LAKE_IDS, type LakeId } from '@/domain/lakes';
import { clamp } from '@/domain/numbers';
import { useLocale } from '@/hooks/use-locale';
import { INKS } from '@/theme/colors';
import { ICON, KEYLINE, RADIUS, SPACE, TOUCH_TARGET } from '@/theme/metrics';
import { printed, themedStyles, usePalette } from '@/theme/theme';

import { Icon } from '../ui/icon';
import { IconButton } from '../ui/icon-button';
import { layout } from '../ui/layout';
import { Text } from '../ui/text';

interface LakeOrderRowProps {
  lakeId: LakeId;
  slot: number;
  height: number;
  isLifted: boolean;
  /** The slot that the dragged row is over. */
  onHover: (slot: number) => void;
  onPlace: (slot: number) => void;
}

const LAST_SLOT = LAKE_IDS.length - 1;
const HOLD_MS = 200;
const SLIDE = { duration: 160 };

function useRowDrag(
  { slot, height, onHover, onPlace }: LakeOrderRowProps,
  dragY: SharedValue<number>,
  holdMs: number,
): PanGesture {
  const grabbedAt = useSharedValue(0);
  return usePanGesture({
    activateAfterLongPress: holdMs,
    minDistance: holdMs > 0 ? 10 : 2,
    onBegin: ({ absoluteY }) => {
      'worklet';
      grabbedAt.set(absoluteY - slot * height);
      dragY.set(slot * height);
    },
    onActivate: () => {
      'worklet';
      scheduleOnRN(onHover, slot);
    },
    onUpdate: ({ absoluteY }) => {
      'worklet';
      const before = Math.round(dragY.get() / height);
      dragY.set(clamp(absoluteY - grabbedAt.get(), 0, LAST_SLOT * height));
      const over = Math.round(dragY.get() / height);
      if (over !== before) scheduleOnRN(onHover, over);
    },
    onDeactivate: () => {
      'worklet';
      scheduleOnRN(onPlace, Math.round(dragY.get() / height));
    },
  });
}

export function LakeOrderRow(props: LakeOrderRowProps): ReactNode {
  const { lakeId, slot, height, isLifted, onPlace } = props;
  const styles = useStyles();
  const { muted } = usePalette();
  const { t } = useLocale();
  const lake = t(`lakes.${lakeId}`);
  const dragY = useSharedValue(0);
  // The grip drags at once. The name waits for a short hold, so that the page still scrolls there.
  const byGrip = useRowDrag(props, dragY, 0);
  const byName = useRowDrag(props, dragY, HOLD_MS);

  const position = useAnimatedStyle(() => ({
    transform: [
      { translateY: isLifted ? dragY.get() : withTiming(slot * height, SLIDE) },
      { rotate: isLifted ? '-1deg' : '0deg' },
    ],
  }));

  return (
    <Animated.View
      role="listitem"
      style={[styles.row, isLifted && styles.lifted, { height }, position]}
    >
      <GestureDetector gesture={byName}>
        <View collapsable={false} style={styles.name}>
          <Text tight variant="body">
            {lake}
          </Text>
        </View>
      </GestureDetector>
      <IconButton
        bare
        icon="up"
        label={t('settings.moveUp', { lake })}
        disabled={slot === 0}
        onPress={() => onPlace(slot - 1)}
      />
      <IconButton
        bare
        icon="down"
        label={t('settings.moveDown', { lake })}
        disabled={slot === LAST_SLOT}
        onPress={() => onPlace(slot + 1)}
      />
      <GestureDetector gesture={byGrip}>
        <View collapsable={false} testID={`grip-${lakeId}`} style={[layout.centre, styles.grip]}>
          <Icon name="grip" size={ICON.lg} color={muted} />
        </View>
      </GestureDetector>
    </Animated.View>
  );
}

const useStyles = themedStyles((palette) => ({
  row: {
    position: 'absolute',
    right: 0,
    left: 0,
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: KEYLINE,
    borderColor: INKS.none,
    borderRadius: RADIUS.card,
  },
  lifted: { ...printed(palette), zIndex: 1, backgroundColor: palette.card },
  name: {
    flex: 1,
    alignSelf: 'stretch',
    justifyContent: 'center',
    paddingLeft: SPACE.md - KEYLINE,
  },
  grip: { alignSelf: 'stretch', width: TOUCH_TARGET, cursor: 'pointer' },
}));
