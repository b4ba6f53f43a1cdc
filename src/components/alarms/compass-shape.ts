import { bearing, sectorWidth, type Sector } from '@/domain/direction';
import { range, roundTo } from '@/domain/numbers';

const SNAP_DEGREES = 5;

/** Around the compass's centre, with north up. */
export function onCompass(degrees: number, radius: number): { x: number; y: number } {
  const turn = (degrees * Math.PI) / 180;
  return { x: roundTo(radius * Math.sin(turn), 2), y: roundTo(-radius * Math.cos(turn), 2) };
}

export function snappedBearing(x: number, y: number): number {
  const degrees = (Math.atan2(x, -y) * 180) / Math.PI;
  return bearing(Math.round(degrees / SNAP_DEGREES) * SNAP_DEGREES);
}

function at(degrees: number, radius: number): string {
  const { x, y } = onCompass(degrees, radius);
  return `${x} ${y}`;
}

export function wedgePath(sector: Sector, radius: number): string {
  const isLarge = Number(sectorWidth(sector) > 180);
  return `M0 0L${at(sector.from, radius)}A${radius} ${radius} 0 ${isLarge} 1 ${at(sector.to, radius)}z`;
}

export function ticksPath(count: number, radius: number): string {
  return range(0, count)
    .map((tick) => (tick * 360) / count)
    .map((degrees) => `M${at(degrees, radius)}L${at(degrees, radius - 5)}`)
    .join('');
}
