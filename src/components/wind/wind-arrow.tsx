import type { ReactNode } from 'react';
import { Path, Svg } from 'react-native-svg';

import { ICON } from '@/theme/metrics';
import { usePalette } from '@/theme/theme';

import { arrowPath } from './arrow-shape';

export function WindArrow({
  dirDeg,
  size = ICON.md,
}: {
  dirDeg: number | null;
  size?: number;
}): ReactNode {
  const { ink } = usePalette();
  if (dirDeg === null) return null;
  return (
    <Svg aria-hidden width={size} height={size}>
      <Path d={arrowPath(size / 2, size / 2, size, dirDeg)} fill={ink} />
    </Svg>
  );
}
