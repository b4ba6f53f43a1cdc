import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';

import type { Sector } from '@/domain/direction';
import { useLocale } from '@/hooks/use-locale';
import { hapticTick } from '@/services/haptics';
import { INKS } from '@/theme/colors';
import { RADIUS, TOUCH_TARGET } from '@/theme/metrics';

import { layout } from '../../ui/layout';
import { Text } from '../../ui/text';
import { Compass } from '../compass';
import { onCompass, snappedBearing } from '../compass-shape';

const RADIUS_OF_DIAL = 52;
const SIZE = 2 * RADIUS_OF_DIAL + TOUCH_TARGET;

function placed(
  degrees: number,
  radius: number,
): { transform: [{ translateX: number }, { translateY: number }] } {
  const { x, y } = onCompass(degrees, radius);
  return { transform: [{ translateX: x }, { translateY: y }] };
}

function Handle({
  degrees,
  onTurn,
}: {
  degrees: number;
  onTurn: (degrees: number) => void;
}): ReactNode {
  // The handle moves under the finger, so the drag is measured on the screen, from the dial's centre.
  const centre = useSharedValue({ x: 0, y: 0 });
  const drag = usePanGesture({
    disableReanimated: true,
    minDistance: 2,
    onBegin: ({ absoluteX, absoluteY }) => {
      const { x, y } = onCompass(degrees, RADIUS_OF_DIAL);
      centre.set({ x: absoluteX - x, y: absoluteY - y });
    },
    onUpdate: ({ absoluteX, absoluteY }) => {
      const next = snappedBearing(absoluteX - centre.get().x, absoluteY - centre.get().y);
      if (next !== degrees) onTurn(next);
    },
  });
  return (
    <View style={[styles.centred, placed(degrees, RADIUS_OF_DIAL)]}>
      <GestureDetector gesture={drag}>
        <View collapsable={false} style={[layout.centre, styles.target]}>
          <View style={styles.knob} />
        </View>
      </GestureDetector>
    </View>
  );
}

/** Hidden from screen readers, for whom the From and To fields beside it do the same. */
export function SectorDial({
  sector,
  onChange,
}: {
  sector: Sector | null;
  onChange: (sector: Sector) => void;
}): ReactNode {
  const { format } = useLocale();
  const turn = (next: Sector): void => {
    if (next.from === next.to) return;
    hapticTick();
    onChange(next);
  };
  // For any direction both handles rest at north, and dragging one opens a sector.
  const { from, to } = sector ?? { from: 0, to: 0 };
  return (
    <View aria-hidden testID="sector-dial" style={[layout.centre, styles.dial]}>
      <Compass sector={sector} radius={RADIUS_OF_DIAL} ticks={16} />
      {[0, 90, 180, 270].map((degrees) => (
        <Text
          key={degrees}
          strong
          variant="tick"
          style={[styles.centred, placed(degrees, RADIUS_OF_DIAL + 18)]}
        >
          {format.compassLetters(degrees)}
        </Text>
      ))}
      <Handle degrees={from} onTurn={(degrees) => turn({ from: degrees, to })} />
      <Handle degrees={to} onTurn={(degrees) => turn({ from, to: degrees })} />
    </View>
  );
}

const styles = StyleSheet.create({
  dial: { width: SIZE, height: SIZE },
  centred: { position: 'absolute' },
  target: { width: TOUCH_TARGET, height: TOUCH_TARGET, cursor: 'pointer' },
  knob: {
    width: 20,
    height: 20,
    borderWidth: 2,
    borderColor: INKS.black,
    borderRadius: RADIUS.pill,
    backgroundColor: INKS.paper,
  },
});
