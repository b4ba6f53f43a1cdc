import { clamp, range, roundTo } from '@/domain/numbers';

const STRIPES = 5;
const KN_PER_STRIPE = 3;
const STRIPE_LENGTH = 9;
const BRIDLE_LENGTH = 8;
const MOUTH_RADIUS = 9;
const TAIL_RADIUS = 3.75;
const LIFTED_DEG = 2;
const HANGING_DEG = 84;
const DROOP_PER_STRIPE_DEG = 32;

interface WindsockShape {
  bridle: string;
  /** From the mouth to the tail. */
  stripes: string[];
}

/** The degrees by which a stripe hangs below level. As on a real sock, 3 kn lift one stripe. */
export function stripeDroop(stripe: number, windKn: number): number {
  const slack = Math.max(stripe + 1 - windKn / KN_PER_STRIPE, 0);
  return clamp(slack * DROOP_PER_STRIPE_DEG, LIFTED_DEG, HANGING_DEG);
}

/** Paths around the origin, where the sock is tied to its pole. */
export function windsockShape(windKn: number): WindsockShape {
  const angleOf = (stripe: number): number =>
    (stripeDroop(Math.min(stripe, STRIPES - 1), windKn) * Math.PI) / 180;

  let x = BRIDLE_LENGTH;
  let y = 3;
  const seams = range(0, STRIPES + 1).map((seam) => {
    const tilt = seam === 0 ? 0 : (angleOf(seam - 1) + angleOf(seam)) / 2;
    const radius = MOUTH_RADIUS - ((MOUTH_RADIUS - TAIL_RADIUS) * seam) / STRIPES;
    const edge = (side: number): string =>
      `${roundTo(x + side * radius * Math.sin(tilt), 1)} ${roundTo(y - side * radius * Math.cos(tilt), 1)}`;
    const edges = { top: edge(1), bottom: edge(-1) };
    x += STRIPE_LENGTH * Math.cos(angleOf(seam));
    y += STRIPE_LENGTH * Math.sin(angleOf(seam));
    return edges;
  });

  return {
    bridle: `M${BRIDLE_LENGTH} ${3 - MOUTH_RADIUS}L0 0L${BRIDLE_LENGTH} ${3 + MOUTH_RADIUS}`,
    stripes: seams.flatMap((from, index) => {
      const to = seams[index + 1];
      return to ? `M${from.top}L${to.top}L${to.bottom}L${from.bottom}z` : [];
    }),
  };
}
