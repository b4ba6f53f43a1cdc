import { getPosition } from 'suncalc';

import { LAKE_POSITIONS, type LakeId } from '@/domain/lakes';
import { clamp } from '@/domain/numbers';

/** Each part of a view at night, with the sun on the horizon, and by day. */
const TONES = {
  zenith: ['#070b1c', '#46588f', '#4f8fd6'],
  horizon: ['#1d2440', '#f5ad78', '#d9e9f4'],
  cloud: ['#242b45', '#f6c9b0', '#ffffff'],
  alps: ['#171d36', '#9b88a3', '#a9bfd6'],
  ridge: ['#0f152a', '#565574', '#6789a0'],
  shore: ['#080d1a', '#2c3440', '#3f6350'],
  trees: ['#050811', '#1c232b', '#2b4a39'],
  houses: ['#ffd58a', '#ffe0b0', '#eee6d8'],
  farWater: ['#182038', '#d29c82', '#a3c4d8'],
  nearWater: ['#060a16', '#2b3c5e', '#25627f'],
  foam: ['#3a4562', '#f3dccb', '#ffffff'],
} as const;

export type Paint = (part: keyof typeof TONES) => string;

const TWILIGHT_DEGREES = 9;

function blend(from: string, to: string, share: number): string {
  const channels = [1, 3, 5].map((start) => {
    const read = (color: string): number => Number.parseInt(color.slice(start, start + 2), 16);
    return Math.round(read(from) + (read(to) - read(from)) * share);
  });
  return `rgb(${channels.join(',')})`;
}

export function paintAt(lakeId: LakeId, time: number): Paint {
  const { lat, lon } = LAKE_POSITIONS[lakeId];
  const height = clamp(getPosition(new Date(time), lat, lon).altitude / TWILIGHT_DEGREES, -1, 1);
  return (part) => {
    const [night, twilight, day] = TONES[part];
    return blend(twilight, height > 0 ? day : night, Math.abs(height));
  };
}
