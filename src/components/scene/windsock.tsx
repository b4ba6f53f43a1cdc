import type { ReactNode } from 'react';
import { G, Path } from 'react-native-svg';

import { INKS } from '@/theme/colors';
import { RIG_COLORS } from '@/theme/scene-colors';

import { PEN } from './pen';
import { windsockShape } from './windsock-shape';

export function Windsock({ windKn }: { windKn: number }): ReactNode {
  const { bridle, stripes } = windsockShape(windKn);
  return (
    <G {...PEN}>
      <Path d={bridle} />
      {stripes.map((stripe, index) => (
        <Path key={index} d={stripe} fill={index % 2 === 0 ? RIG_COLORS.sock : INKS.paper} />
      ))}
    </G>
  );
}

export function Pole({ d }: { d: string }): ReactNode {
  return (
    <>
      <Path {...PEN} d={d} strokeWidth={5} />
      <Path {...PEN} d={d} stroke={INKS.paper} strokeWidth={2} />
    </>
  );
}
