import type { ReactNode } from 'react';
import { Path } from 'react-native-svg';

import { range } from '@/domain/numbers';
import { beaufort } from '@/domain/units';
import type { SceneColors } from '@/theme/scene-colors';

import { WHITECAPS_FROM_FORCE } from './scene-weather';
import { SCENE } from './shores';
import { Pole } from './windsock';

interface WaterProps {
  windKn: number;
  colors: SceneColors;
  margin: number;
}

const RIPPLES = 'M110 194h26M180 203h34M310 196h30M340 208h18';
const WHITECAPS = ['110 192', '176 198', '318 193', '352 204', '140 208', '44 198', '288 206'].map(
  (start) => `M${start}q6 0 9-5q3 5 9 5`,
);
const GUSTS = ['104 98h44', '168 86h40', '296 134h44']
  .map((start) => `M${start}c9 0 9-11 1-11c-4 0-6 3-5 5`)
  .join('');
const WAVE_LENGTH = 34;
const PILE_SPACING = 31;

export function FarWater({ windKn, colors, margin }: WaterProps): ReactNode {
  const force = beaufort(windKn);
  const reach = margin + SCENE.overhang;
  const marks =
    force >= WHITECAPS_FROM_FORCE ? GUSTS + WHITECAPS.slice(0, force + 1).join('') : RIPPLES;
  return (
    <>
      <Path
        d={`M${-reach} ${SCENE.shoreline}H${SCENE.width + reach}V${SCENE.bottom}H${-reach}z`}
        fill={colors.farWater}
      />
      <Path d={marks} stroke={colors.air} strokeWidth={2} />
    </>
  );
}

export function NearWater({ windKn, colors, margin }: WaterProps): ReactNode {
  const left = -margin - 26;
  const swell = Math.min(Math.max(beaufort(windKn) - 1, 0) * 3, 14);
  const waves = `q${WAVE_LENGTH / 2} ${swell} ${WAVE_LENGTH} 0`.repeat(
    Math.ceil((SCENE.width - 2 * left) / WAVE_LENGTH),
  );
  const piles = range(0, Math.ceil((76 + margin) / PILE_SPACING))
    .map((pile) => `M${70 - pile * PILE_SPACING} 218v20q3 4 6 0v-20z`)
    .join('');
  return (
    <>
      <Path d={`M${left} 224${waves}V${2 * SCENE.bottom}H${left}z`} fill={colors.nearWater} />
      <Pole d="M26 97V212" />
      <Path d={`${piles}M${left} 210H83q4 4 0 8H${left}z`} fill={colors.stone} />
    </>
  );
}
