import { LAKE_TIME_ZONE } from '@/domain/lake-time';
import { clamp, range } from '@/domain/numbers';
import { lightAt } from '@/domain/sun';

import { chance, drift } from '../noise';
import type { Camera } from './cameras';
import { paintAt, type Paint } from './daylight';

type Dice = (topic: string) => number;

const HORIZON = 520;

const stampFormat = new Intl.DateTimeFormat('de-CH', {
  timeZone: LAKE_TIME_ZONE,
  dateStyle: 'medium',
  timeStyle: 'short',
});

/** Shapes strewn over the width, so many to a thousand pixels. */
function scatter(
  width: number,
  density: number,
  seed: string,
  draw: (x: number, dice: Dice) => string,
): string {
  return range(0, Math.round((width * density) / 1000))
    .map((index) => draw(width * chance(seed, index), (topic) => chance(topic, seed, index)))
    .join('');
}

function skyline({ id, width }: Camera, height: number, stride: number, fill: string): string {
  const points = range(0, width / 8 + 1).map((step) => {
    const relief = [1, 2.3, 5.1, 13].map(
      (detail) => drift(`${id} ${height} ${detail}`, (step * 8 * detail) / stride) / detail,
    );
    return `${step * 8} ${HORIZON - height * (1 + 0.35 * relief.reduce((a, b) => a + b, 0))}`;
  });
  return `<path d="M0 ${HORIZON}L${points.join('L')}V${HORIZON}z" fill="${fill}"/>`;
}

function land(camera: Camera, paint: Paint): string {
  const { id, width } = camera;
  const trees = scatter(
    width,
    260,
    `${id} trees`,
    (x, dice) =>
      `<ellipse cx="${x}" cy="${HORIZON - 6 - 22 * dice('y') ** 2}" rx="${4 + 8 * dice('w')}" ry="${3 + 4 * dice('h')}"/>`,
  );
  const houses = scatter(width, 110, `${id} houses`, (x, dice) =>
    drift(`${id} villages`, x / 220) > 0.1
      ? `<rect x="${x}" y="${HORIZON - 7 - 24 * dice('y') ** 2}" width="${3 + 5 * dice('w')}" height="3.5"/>`
      : '',
  );
  return `${skyline(camera, 150, 130, paint('alps'))}
    ${skyline(camera, 110, 620, paint('ridge'))}
    ${skyline(camera, 50, 420, paint('shore'))}
    <g fill="${paint('trees')}" fill-opacity="0.7">${trees}</g>
    <g fill="${paint('houses')}">${houses}</g>`;
}

/** Small and dense at the horizon, large and sparse close by. */
function wave(x: number, dice: Dice, length: number, height: number): string {
  const nearness = dice('y') ** 2;
  const size = (0.12 + nearness) * (0.5 + dice('size'));
  return `<path d="M${x} ${HORIZON + 6 + 480 * nearness}q${length * size * 0.6} ${-height * size} ${length * size} 0q${-length * size * 0.5} ${height * size * 0.3} ${-length * size} 0"/>`;
}

function water({ width }: Camera, seed: string, windKn: number, paint: Paint): string {
  const chop = clamp(windKn / 20, 0.1, 1.5);
  const troughs = scatter(width, 500 + 900 * chop, `${seed} troughs`, (x, dice) =>
    wave(x, dice, 110, 3 + 11 * chop),
  );
  const glints = scatter(width, 500, `${seed} glints`, (x, dice) =>
    wave(x, dice, 120, 2 + 5 * chop),
  );
  const whitecaps = scatter(width, clamp(windKn - 10, 0, 30) * 22, `${seed} caps`, (x, dice) =>
    wave(x, dice, 42, 11),
  );
  return `<g fill="${paint('nearWater')}" fill-opacity="0.35">${troughs}</g>
    <g fill="${paint('farWater')}" fill-opacity="0.22">${glints}</g>
    <g fill="${paint('foam')}" fill-opacity="0.8">${whitecaps}</g>`;
}

function boats({ width }: Camera, seed: string, windKn: number, paint: Paint): string {
  return scatter(width, 2, `${seed} boats`, (x, dice) => {
    const nearness = dice('y');
    return `<g transform="translate(${x} ${HORIZON + 20 + 90 * nearness}) scale(${0.4 + nearness}) rotate(${windKn * 0.7})">
      <path d="M0-4V-62Q-14-30-22-4zM3-52Q20-24 19-4H3z" fill="${paint('foam')}"/>
      <path d="M-24-3H24L17 4H-20z" fill="${paint('trees')}"/></g>`;
  });
}

/** An SVG of what a camera sees: its light follows the sun, and its water the wind. */
export function lakeView(camera: Camera, time: number, windKn: number): string {
  const { id, lakeId, title, width, height } = camera;
  const paint = paintAt(lakeId, time);
  const seed = `${id} ${time}`;
  const isSailable = lightAt(lakeId, time) === 'day' && windKn > 4 && windKn < 25;
  const clouds = scatter(
    width,
    26,
    `${seed} clouds`,
    (x, dice) =>
      `<ellipse cx="${x}" cy="${40 + 300 * dice('y')}" rx="${90 + 200 * dice('w')}" ry="${10 + 34 * dice('h')}"/>`,
  );

  return `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">
    <linearGradient id="sky" x2="0" y2="0.85"><stop stop-color="${paint('zenith')}"/><stop offset="1" stop-color="${paint('horizon')}"/></linearGradient>
    <linearGradient id="water" x2="0" y2="0.8"><stop stop-color="${paint('farWater')}"/><stop offset="1" stop-color="${paint('nearWater')}"/></linearGradient>
    <radialGradient id="cloud"><stop stop-color="${paint('cloud')}" stop-opacity="0.55"/><stop offset="1" stop-color="${paint('cloud')}" stop-opacity="0"/></radialGradient>
    <rect width="${width}" height="${HORIZON}" fill="url(#sky)"/>
    <g fill="url(#cloud)">${clouds}</g>
    <g id="land">${land(camera, paint)}</g>
    <rect y="${HORIZON}" width="${width}" height="${height - HORIZON}" fill="url(#water)"/>
    <use href="#land" transform="translate(0 ${1.7 * HORIZON}) scale(1 -0.7)" opacity="${clamp(0.4 - windKn / 30, 0.04, 1)}"/>
    ${water(camera, seed, windKn, paint)}
    ${isSailable ? boats(camera, seed, windKn, paint) : ''}
    <text x="28" y="56" font-family="sans-serif" font-size="34" fill="white">${title} · ${stampFormat.format(time)}</text>
  </svg>`;
}
