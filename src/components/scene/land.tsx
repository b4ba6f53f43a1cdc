import type { ReactNode } from 'react';
import { G, Path } from 'react-native-svg';

import type { LakeId } from '@/domain/lakes';
import { range } from '@/domain/numbers';
import type { SceneColors } from '@/theme/scene-colors';

import { SCENE, SHORES } from './shores';

interface LandProps {
  lakeId: LakeId;
  colors: SceneColors;
  /** How far the screen reaches beyond the drawing on each side. */
  margin: number;
}

const TILE = SCENE.width + 2 * SCENE.overhang;
const CLOSE_TO_SHORE = `V${SCENE.shoreline}H${-SCENE.overhang}z`;

/** Every other tile is mirrored, so the skyline runs on without a step. They overlap by a hair. */
function tileTransform(tile: number): string {
  const shift = tile * (TILE - 1);
  return tile % 2 === 0 ? `translate(${shift})` : `translate(${shift + SCENE.width}) scale(-1 1)`;
}

export function Land({ lakeId, colors, margin }: LandProps): ReactNode {
  const { ridge, hill, mast, vines, stone, walls, roofs, windows, trees } = SHORES[lakeId];
  const extraTiles = Math.max(Math.ceil((margin - SCENE.overhang) / TILE), 0);
  const skyline = (path: string, fill: string): ReactNode =>
    range(-extraTiles, extraTiles + 1).map((tile) => (
      <G key={tile} transform={tileTransform(tile)}>
        <Path d={path + CLOSE_TO_SHORE} fill={fill} stroke="none" />
        <Path d={path} />
      </G>
    ));
  return (
    <>
      {mast && <Path d={mast} stroke={colors.wall} strokeWidth={2.5} />}
      {skyline(ridge, colors.ridge)}
      {skyline(hill, colors.hill)}
      {vines && <Path d={vines} stroke={colors.vines} strokeWidth={2.5} strokeDasharray="0.1 5" />}
      {stone && <Path d={stone} fill={colors.stone} />}
      <Path d={walls} fill={colors.wall} />
      <Path d={roofs} fill={colors.roof} />
      <Path d={windows} />
      <Path d={trees} fill={colors.trees} />
    </>
  );
}
