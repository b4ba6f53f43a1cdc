import { INKS } from '@/theme/colors';
import { KEYLINE } from '@/theme/metrics';

/** The outline that every shape of a scene is drawn with. */
export const PEN = {
  stroke: INKS.black,
  strokeWidth: KEYLINE,
  strokeLinejoin: 'round',
  strokeLinecap: 'round',
  fill: 'none',
} as const;
