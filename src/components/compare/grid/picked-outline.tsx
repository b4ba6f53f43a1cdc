import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { LakeId } from '@/domain/lakes';
import { usePickedIndex } from '@/hooks/use-picked-hour';
import { RADIUS } from '@/theme/metrics';
import { themedStyles } from '@/theme/theme';

interface PickedOutlineProps {
  lakeId: LakeId;
  hourCount: number;
  width: number;
}

export function PickedOutline({ lakeId, hourCount, width }: PickedOutlineProps): ReactNode {
  const styles = useStyles();
  const index = usePickedIndex(lakeId, hourCount);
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
