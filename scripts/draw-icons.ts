import sharp from 'sharp';

import { windsockShape } from '@/components/scene/windsock-shape';
import { INKS } from '@/theme/colors';
import { RIG_COLORS, SCENE_COLORS } from '@/theme/scene-colors';

const { sky, light, ridge, farWater, nearWater } = SCENE_COLORS.day;
const { bridle, stripes } = windsockShape(13);

// Everything is drawn around a square from 0 to 90, and runs on past it for Android's masks.
function windsock(ink: string, fills: [string, string], poleEnd: number): string {
  return `<path d="M21 19V${poleEnd}" stroke="${ink}" stroke-width="5"/>
    <path d="M21 19V${poleEnd}" stroke="${INKS.paper}" stroke-width="2"/>
    <g transform="translate(21 27)" stroke="${ink}">
      <path d="${bridle}" fill="none"/>
      ${stripes.map((stripe, index) => `<path d="${stripe}" fill="${fills[index % 2] ?? ''}"/>`).join('')}
    </g>`;
}

const scene = `<rect x="-40" y="-40" width="170" height="170" fill="${sky}"/>
  <g stroke="${INKS.black}">
    <circle cx="67" cy="58" r="11" fill="${light}"/>
    <path d="M-40 60C-10 48 26 50 48 58S100 62 130 54V70H-40z" fill="${ridge}"/>
    <path d="M-40 68H130V130H-40z" fill="${farWater}"/>
    <path d="M-43 77${'q11 6 22 0'.repeat(8)}V130H-43z" fill="${nearWater}"/>
  </g>
  ${windsock(INKS.black, [RIG_COLORS.sock, INKS.paper], 130)}`;

const roundScene = `<clipPath id="round"><circle cx="45" cy="45" r="46"/></clipPath>
  <g clip-path="url(#round)">${scene}</g>
  <circle cx="45" cy="45" r="46" fill="none" stroke="${INKS.black}"/>`;

const silhouette = windsock(INKS.paper, [INKS.paper, 'none'], 70);

const ICONS = [
  { file: 'icon', size: 1024, viewBox: '0 0 90 90', drawing: scene },
  { file: 'adaptive-icon', size: 1024, viewBox: '-27 -27 144 144', drawing: scene },
  { file: 'adaptive-icon-mono', size: 1024, viewBox: '-27 -27 144 144', drawing: silhouette },
  { file: 'splash', size: 640, viewBox: '-3 -3 96 96', drawing: roundScene },
  { file: 'notification-icon', size: 96, viewBox: '15 12 64 64', drawing: silhouette },
];

for (const { file, size, viewBox, drawing } of ICONS) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}" viewBox="${viewBox}"
    stroke-width="1.5" stroke-linecap="round" stroke-linejoin="round">${drawing}</svg>`;
  void sharp(Buffer.from(svg)).png({ compressionLevel: 9 }).toFile(`assets/${file}.png`);
}
