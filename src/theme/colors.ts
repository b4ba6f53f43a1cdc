import type { Band } from '@/domain/wind-strength';

export type Scheme = 'light' | 'dark';

/** Flat inks, the same in both themes. Text on them is always `black`. */
export const INKS = {
  black: '#1A1A1A',
  paper: '#FFFDF8',
  pink: '#FF6FC0',
  yellow: '#FFC93C',
  green: '#3FC380',
  red: '#F76C79',
  deepRed: '#B8232F',
  water: '#3F86CF',
  sector: '#7DB9EC',
  none: 'transparent',
} as const;

export const BAND_COLORS: Record<Band, string> = {
  1: '#E9E4D6',
  2: '#C4E0F5',
  3: '#7DB9EC',
  4: '#3FC380',
  5: '#FFC93C',
  6: '#FF8A4C',
  7: '#F76C79',
  8: '#BD93E8',
};

const light = {
  page: '#F8F4E9',
  card: '#FFFDF8',
  ink: '#1A1A1A',
  onInk: '#FFFDF8',
  muted: '#57534A',
  danger: '#B8232F',
  keyline: '#1A1A1A',
  divider: '#DDD6C5',
  neutral: '#C4BDA9',
  night: '#EDEEF1',
  pinkTint: '#FFDFEE',
  yellowTint: '#FFEBB8',
  scrim: '#12151C99',
};

export type Palette = typeof light;

export const PALETTES: Record<Scheme, Palette> = {
  light,
  dark: {
    page: '#12151C',
    card: '#1C212B',
    ink: '#F5EFE0',
    onInk: '#12151C',
    muted: '#AAB0BC',
    danger: '#FF949D',
    keyline: '#5A6377',
    divider: '#303745',
    neutral: '#848C9E',
    night: '#141820',
    pinkTint: '#4A2C47',
    yellowTint: '#423A22',
    scrim: '#000000B3',
  },
};

// Mid-tones that read on both cards, with the most distinct first.
const MODEL_COLORS = [
  '#3D6FE0',
  '#E2561B',
  '#0F9488',
  '#A94FD6',
  '#B08400',
  '#DB3F8D',
  '#4E9A2A',
  '#1F9BD1',
  '#A5673F',
  '#7B6CF0',
  '#D9404A',
  '#76859B',
  '#8C9420',
  '#C271A6',
  '#3F9A6E',
];

export function modelColor(position: number): string {
  return MODEL_COLORS[position % MODEL_COLORS.length] ?? INKS.water;
}
