import { downwind } from '@/domain/direction';

/** Tip, right wing, notch and left wing of an arrow that points up, in a box of size 1. */
const CORNERS = [
  [0, -0.46],
  [0.3, 0.38],
  [0, 0.2],
  [-0.3, 0.38],
] as const;

/** An arrow that points downwind. Many can be joined into one path. */
export function arrowPath(x: number, y: number, size: number, fromDeg: number): string {
  const turn = (downwind(fromDeg) * Math.PI) / 180;
  const sin = Math.sin(turn) * size;
  const cos = Math.cos(turn) * size;
  const corners = CORNERS.map(
    ([dx, dy]) => `${(x + dx * cos - dy * sin).toFixed(1)} ${(y + dx * sin + dy * cos).toFixed(1)}`,
  );
  return `M${corners.join('L')}z`;
}
