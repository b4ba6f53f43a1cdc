import type { LakeId } from '@/domain/lakes';
import { range } from '@/domain/numbers';

/** The drawing is 390 wide. Its land runs 5 beyond each side, and meets the water at 181. */
export const SCENE = {
  width: 390,
  overhang: 5,
  top: 56,
  shoreline: 181,
  waterline: 226,
  bottom: 270,
};

/** A lake's far shore, as one path for each ink. */
interface Shore {
  /** The skylines, left open so that they can be continued on wide screens. */
  ridge: string;
  hill: string;
  mast?: string;
  vines?: string;
  stone?: string;
  walls: string;
  roofs: string;
  windows: string;
  trees: string;
}

const block = (x: number, y: number, width: number, height: number): string =>
  `M${x} ${y}h${width}v${height}h${-width}z`;

const spire = (x: number, y: number, width: number, height: number): string =>
  `M${x} ${y}l${width / 2} ${-height}l${width / 2} ${height}z`;

const roof = (x: number, y: number, width: number): string => `M${x} ${y}l4 -6h${width}l4 6z`;

const poplar = (x: number, height: number): string =>
  `M${x} 181c-5 -2 -5 ${-0.6 * height} 0 ${-height}c5 ${0.4 * height} 5 ${height - 2} 0 ${height}z`;

const rows = (count: number, row: (index: number) => string): string =>
  range(0, count)
    .map((index) => row(index))
    .join('');

export const SHORES: Record<LakeId, Shore> = {
  // The Chasseral with its mast, the church of Ligerz in its vines, and St. Peter's Island.
  biel: {
    ridge: 'M-5 132C40 118 90 122 140 112S220 98 262 101S350 118 395 112',
    hill: 'M-5 142C40 130 90 134 140 150S215 172 250 181H395',
    mast: 'M252 101v-25M249 92h6M250 86h4',
    vines:
      rows(5, (row) => `M${8 + 12 * row} ${146 - row}l-8 24`) +
      rows(5, (row) => `M${122 + 12 * row} ${152 + 3.5 * row}l-8 ${20 - 3 * row}`),
    walls: block(90, 150, 20, 10) + block(80, 138, 10, 22),
    roofs: 'M90 150v-6h18l4 6z' + spire(78, 138, 14, 17),
    windows: 'M85 143v3',
    trees:
      'M268 181c8-12 22-16 34-12c10-8 26-6 34 2c14-2 22 4 30 10z' +
      poplar(372, 22) +
      poplar(382, 17),
  },
  // The Creux du Van behind the collegiate church and castle, in their yellow stone.
  neuchatel: {
    ridge: 'M-5 120C30 104 70 102 104 108l14 20c14 4 30 3 42-3l14-19C230 100 300 116 395 138',
    hill: 'M-5 160C40 146 90 144 130 154S200 176 230 181H395',
    stone:
      block(84, 134, 9, 24) +
      block(97, 134, 9, 24) +
      block(108, 148, 32, 14) +
      block(140, 144, 11, 20),
    walls: block(74, 171, 20, 10) + block(98, 169, 16, 12) + block(118, 172, 22, 9),
    roofs: [
      spire(82, 134, 13, 15),
      spire(95, 134, 13, 15),
      'M106 148l4 -6h30v6z',
      spire(138, 144, 15, 10),
      roof(72, 171, 16),
      roof(96, 169, 12),
      roof(116, 172, 18),
    ].join(''),
    windows: 'M88.5 139v3M101.5 139v3M145.5 149v3',
    trees: poplar(160, 20),
  },
  // The town wall, and the vines of Mont Vully.
  murten: {
    ridge: 'M-5 136C80 122 200 128 395 116',
    hill: 'M-5 181H150C190 170 220 140 280 138S370 146 395 156',
    vines: rows(7, (row) => `M${300 + 12 * row} ${148 + 1.25 * row}l-6 22`),
    walls: [
      block(77, 167, 27, 14),
      block(118, 167, 28, 14),
      block(64, 151, 13, 30),
      block(104, 145, 14, 36),
      block(146, 154, 12, 27),
    ].join(''),
    roofs: [
      block(77, 162, 27, 5),
      block(118, 162, 28, 5),
      spire(62, 151, 17, 14),
      spire(102, 145, 18, 16),
      spire(144, 154, 16, 13),
    ].join(''),
    windows: 'M70.5 156v3M111 150v3M152 159v3',
    trees: poplar(168, 22) + poplar(10, 24),
  },
};
