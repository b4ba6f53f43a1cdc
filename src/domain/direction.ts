import { exact } from './numbers';

const COMPASS_POINTS = ['n', 'ne', 'e', 'se', 's', 'sw', 'w', 'nw'] as const;

type CompassPoint = (typeof COMPASS_POINTS)[number];

/** Clockwise from `from` to `to`, both included. It may wrap past north. */
export interface Sector {
  from: number;
  to: number;
}

export const LOCAL_WINDS = ['bise', 'westerly', 'joran'] as const;

type LocalWind = (typeof LOCAL_WINDS)[number];

export const LOCAL_WIND_SECTORS: Record<LocalWind, Sector> = {
  bise: { from: 20, to: 90 },
  westerly: { from: 200, to: 280 },
  joran: { from: 290, to: 350 },
};

const NAMED_FROM_FORCE = 3;

export function bearing(degrees: number): number {
  return exact(((degrees % 360) + 360) % 360) % 360;
}

export function shownBearing(degrees: number): number {
  return bearing(Math.round(degrees));
}

/** Where the arrow points, clockwise from up. */
export function downwind(fromDeg: number): number {
  return bearing(fromDeg + 180);
}

export function compassPoint(degrees: number): CompassPoint {
  return COMPASS_POINTS[Math.round(shownBearing(degrees) / 45)] ?? 'n';
}

export function angleBetween(a: number, b: number): number {
  const turn = Math.abs(a - b) % 360;
  return Math.min(turn, 360 - turn);
}

export function sectorWidth({ from, to }: Sector): number {
  return bearing(to - from);
}

export function isInSector(degrees: number, sector: Sector): boolean {
  return bearing(degrees - sector.from) <= sectorWidth(sector);
}

export function localWindOf({ from, to }: Sector): LocalWind | undefined {
  return LOCAL_WINDS.find(
    (name) => LOCAL_WIND_SECTORS[name].from === from && LOCAL_WIND_SECTORS[name].to === to,
  );
}

/** A forecast never names the Joran, because direction alone does not make one. */
export function namedWind(dirDeg: number | null, force: number): 'bise' | 'westerly' | null {
  if (dirDeg === null || force < NAMED_FROM_FORCE) return null;
  const names = ['bise', 'westerly'] as const;
  return names.find((name) => isInSector(shownBearing(dirDeg), LOCAL_WIND_SECTORS[name])) ?? null;
}

/**
 * The bearing with the least total angular distance to the others, or the middle of a tied arc.
 * Opposed directions have no single median, and give null.
 */
export function medianDirection(directions: readonly number[]): number | null {
  const distanceTo = (candidate: number): number =>
    exact(directions.reduce((sum, direction) => sum + angleBetween(candidate, direction), 0));

  // The total only has its minima at the directions themselves, or flat between two neighbours.
  const candidates = [...new Set(directions.map((direction) => bearing(direction)))]
    .sort((a, b) => a - b)
    .map((degrees) => ({ degrees, distance: distanceTo(degrees) }));
  const least = Math.min(...candidates.map(({ distance }) => distance));
  const best = candidates.filter(({ distance }) => distance === least);
  if (best.length <= 1) return best[0]?.degrees ?? null;

  const tiedArcs = best.flatMap((from) => {
    const to = candidates[(candidates.indexOf(from) + 1) % candidates.length];
    if (to?.distance !== least) return [];
    const middle = from.degrees + sectorWidth({ from: from.degrees, to: to.degrees }) / 2;
    return distanceTo(middle) === least ? [{ from, to }] : [];
  });
  const starts = best.filter((each) => !tiedArcs.some(({ to }) => to === each));
  const end = best.find((each) => !tiedArcs.some(({ from }) => from === each));
  const [start] = starts;
  if (!start || !end || starts.length > 1) return null;
  return bearing(start.degrees + sectorWidth({ from: start.degrees, to: end.degrees }) / 2);
}
