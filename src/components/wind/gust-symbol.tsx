import type { ReactNode } from 'react';
import { Path, Svg } from 'react-native-svg';

import { gustLevel } from '@/domain/wind-strength';
import { INKS } from '@/theme/colors';

const SYMBOLS = {
  strong: { d: 'M12 3L22.5 21H1.5zM12 10v4m0 3.5v.01', fill: INKS.yellow },
  storm: { d: 'M8 2h8l6 6v8l-6 6H8l-6-6V8zM12 7v6m0 4v.01', fill: INKS.red },
};

/** Stands beside a gust that reaches the level of a warning light. */
export function GustSymbol({
  gustKn,
  size = 16,
}: {
  gustKn: number | null;
  size?: number;
}): ReactNode {
  const level = gustLevel(gustKn);
  if (!level) return null;
  return (
    <Svg
      aria-hidden
      testID={`${level}-gusts`}
      width={size}
      height={size}
      viewBox="0 0 24 24"
      style={{ flexShrink: 0 }}
    >
      <Path
        {...SYMBOLS[level]}
        stroke={INKS.black}
        strokeWidth={2.2}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
