import type { ReactNode } from 'react';

import { gustLevel } from '@/domain/wind-strength';
import { INKS } from '@/theme/colors';

import { Icon } from '../ui/icon';

const SYMBOLS = {
  strong: { name: 'warning', fill: INKS.yellow },
  storm: { name: 'storm', fill: INKS.red },
} as const;

/** Stands beside a gust that reaches the level of a warning light. */
export function GustSymbol({
  gustKn,
  size = 16,
}: {
  gustKn: number | null;
  size?: number;
}): ReactNode {
  const level = gustLevel(gustKn);
  return level && <Icon {...SYMBOLS[level]} size={size} color={INKS.black} />;
}
