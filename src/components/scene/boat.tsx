import type { ReactNode } from 'react';
import { G, Path } from 'react-native-svg';

import { INKS } from '@/theme/colors';
import { RIG_COLORS } from '@/theme/scene-colors';

import { PEN } from './pen';

const HEEL_PER_KN = 0.83;
const MAX_HEEL = 18;

/** Drawn around the origin, where it floats. */
export function Boat({ windKn }: { windKn: number }): ReactNode {
  return (
    <G {...PEN} transform={`rotate(${Math.min(windKn * HEEL_PER_KN, MAX_HEEL)})`}>
      <Path d="M-2-112C-13-84-34-50-46-22H-2z" fill={INKS.paper} />
      <Path d="M-2-58H-28.6L-35.4-44H-2zM0-118l11 4.5l-11 3z" fill={RIG_COLORS.stripe} />
      <Path d="M3-98C28-76 42-46 44-17C30-24 16-23 6-19C14-46 10-74 3-98z" fill={RIG_COLORS.jib} />
      <Path d="M0-118V-12" strokeWidth={2.5} />
      <Path d="M-48-13H54C46 0 34 6 20 6H-38z" fill={RIG_COLORS.hull} />
      <Path d="M-42-7H44" stroke={INKS.paper} strokeWidth={2} />
    </G>
  );
}
