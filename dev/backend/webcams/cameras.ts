import { HOUR, MINUTE } from '@/domain/lake-time';
import { LAKE_IDS, type LakeId } from '@/domain/lakes';

import type { Controls } from '../controls/controls';

export interface Camera {
  id: string;
  lakeId: LakeId;
  title: string;
  width: number;
  height: number;
  /** How far its pictures lag behind the clock. */
  lagMs: number;
  isControlled: boolean;
}

const CAPTURE_INTERVAL = 10 * MINUTE;

/** For each lake: the camera that the controls act on, a panorama, and one that lags two hours. */
const PLACES: Record<LakeId, string[]> = {
  biel: ['Ipsach', 'Ligerz', 'La Neuveville'],
  neuchatel: ['Neuchâtel', 'Yvonand', 'Cudrefin'],
  murten: ['Murten', 'Faoug', 'Avenches'],
};

export function camerasOf(lakeId: LakeId): Camera[] {
  return PLACES[lakeId].map((title, index) => ({
    id: title.toLowerCase().replace('â', 'a').replace(' ', '-'),
    lakeId,
    title,
    width: index === 1 ? 8000 : 1400,
    height: 1000,
    lagMs: index === 2 ? 2 * HOUR : 0,
    isControlled: index === 0,
  }));
}

export function findCamera(id: string): Camera | undefined {
  return LAKE_IDS.flatMap((lakeId) => camerasOf(lakeId)).find((camera) => camera.id === id);
}

export function captureTime({ lagMs }: Camera, now: number): number {
  return Math.floor(now / CAPTURE_INTERVAL) * CAPTURE_INTERVAL - lagMs;
}

export function behaviourOf({ isControlled }: Camera, controls: Controls): Controls['camera'] {
  return isControlled ? controls.camera : 'fine';
}

export function pathOf(camera: Camera, controls: Controls): string {
  return `/cams/${camera.id}.jpg${behaviourOf(camera, controls) === 'signed' ? '?exp=1&sig=abc' : ''}`;
}
