import { useEffect, useEffectEvent, useRef, type ReactNode } from 'react';
import { View } from 'react-native';

import type { LakeId } from '@/domain/lakes';
import { usePickedIndex } from '@/hooks/use-picked-hour';
import { RADIUS } from '@/theme/metrics';
import { themedStyles } from '@/theme/theme';

interface PickedOutlineProps {
  lakeId: LakeId;
  hourCount: number;
  width: number;
  /** Called once the pick stops moving, so that a drag on the chart does not redraw the grid. */
  onRest: (index: number) => void;
}

const REST_MS = 120;

export function PickedOutline({ lakeId, hourCount, width, onRest }: PickedOutlineProps): ReactNode {
  const styles = useStyles();
  const index = usePickedIndex(lakeId, hourCount);
  const rest = useEffectEvent(onRest);
  const restedAt = useRef(index);

  useEffect(() => {
    if (index === restedAt.current) return;
    const timer = setTimeout(() => {
      restedAt.current = index;
      rest(index);
    }, REST_MS);
    return () => clearTimeout(timer);
  }, [index]);

  return <View style={[styles.outline, { width, transform: [{ translateX: index * width }] }]} />;
}

const useStyles = themedStyles((palette) => ({
  outline: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    zIndex: 2,
    borderWidth: 2,
    borderColor: palette.ink,
    borderRadius: RADIUS.sticker,
    pointerEvents: 'none',
  },
}));
