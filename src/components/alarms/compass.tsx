import type { ReactNode } from 'react';
import { Circle, G, Path, Svg } from 'react-native-svg';

import type { Sector } from '@/domain/direction';
import { INKS } from '@/theme/colors';
import { KEYLINE } from '@/theme/metrics';
import { usePalette } from '@/theme/theme';

import { ticksPath, wedgePath } from './compass-shape';

interface CompassProps {
  /** Null is every direction. */
  sector: Sector | null;
  radius: number;
  ticks: number;
}

export function Compass({ sector, radius, ticks }: CompassProps): ReactNode {
  const { ink, page } = usePalette();
  const half = radius + KEYLINE;
  return (
    <Svg aria-hidden width={2 * half} height={2 * half} style={{ flexShrink: 0 }}>
      <G
        transform={`translate(${half} ${half})`}
        stroke={ink}
        strokeWidth={1.2}
        strokeLinejoin="round"
      >
        <Circle r={radius} fill={sector ? page : INKS.sector} />
        {sector && <Path d={wedgePath(sector, radius)} fill={INKS.sector} />}
        <Path d={ticksPath(ticks, radius)} />
      </G>
    </Svg>
  );
}
