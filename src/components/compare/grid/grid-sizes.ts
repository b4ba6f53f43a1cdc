import { TYPE } from '@/theme/type';

export interface GridSizes {
  names: number;
  column: number;
  row: number;
  /** The type size in a cell. */
  number: number;
  /** The two header rows. */
  hours: number;
  verdicts: number;
}

export type Quantity = 'wind' | 'gusts';

export function gridSizes(textScale: number): GridSizes {
  const grown = (size: number): number => Math.round(size * textScale);
  return {
    names: grown(100),
    column: grown(54),
    row: grown(44),
    number: grown(TYPE.callout.fontSize),
    hours: grown(28),
    verdicts: grown(44),
  };
}
