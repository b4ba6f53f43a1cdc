export interface GridSizes {
  names: number;
  column: number;
  row: number;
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
    hours: grown(28),
    verdicts: grown(44),
  };
}
