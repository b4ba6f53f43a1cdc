import { clamp } from '@/domain/numbers';

interface Size {
  width: number;
  height: number;
}

/** The stage, and the picture's size on it before any zoom. */
export interface Framing {
  stage: Size;
  picture: Size;
}

/** How far the picture is enlarged, and how far its centre lies from the stage's. */
export type Zoom = Record<'scale' | 'x' | 'y', number>;

export type DragIntent = 'pan' | 'swipe' | 'pull';

export const UNZOOMED: Zoom = { scale: 1, x: 0, y: 0 };

const MAX_SCALE = 6;
const PANORAMA_FROM_ASPECT = 2.4;

/** A panorama fills the height; any other picture is shown whole. */
export function framingOf(stage: Size, aspect: number): Framing {
  const height =
    aspect >= PANORAMA_FROM_ASPECT ? stage.height : Math.min(stage.height, stage.width / aspect);
  return { stage, picture: { width: height * aspect, height } };
}

/** How far the picture can move from the centre before its edge would come into view. */
export function slackOf({ stage, picture }: Framing, scale: number): { x: number; y: number } {
  'worklet';
  return {
    x: Math.max(picture.width * scale - stage.width, 0) / 2,
    y: Math.max(picture.height * scale - stage.height, 0) / 2,
  };
}

export function panned({ scale, x, y }: Zoom, framing: Framing, dx: number, dy: number): Zoom {
  'worklet';
  const slack = slackOf(framing, scale);
  return { scale, x: clamp(x + dx, -slack.x, slack.x), y: clamp(y + dy, -slack.y, slack.y) };
}

/** Keeps the point under the fingers where it is. A panorama can shrink until it shows whole. */
export function zoomed(
  zoom: Zoom,
  framing: Framing,
  factor: number,
  at?: { x: number; y: number },
): Zoom {
  'worklet';
  const { stage, picture } = framing;
  const scale = clamp(zoom.scale * factor, Math.min(stage.width / picture.width, 1), MAX_SCALE);
  const growth = scale / zoom.scale - 1;
  const focusX = at ? at.x - stage.width / 2 : 0;
  const focusY = at ? at.y - stage.height / 2 : 0;
  return panned(
    { scale, x: zoom.x, y: zoom.y },
    framing,
    (zoom.x - focusX) * growth,
    (zoom.y - focusY) * growth,
  );
}

/**
 * Decided once, as a drag starts: it moves the picture for as long as there is more to see that
 * way, and only otherwise swipes or pulls. A zoomed picture always stays.
 */
export function dragIntent(zoom: Zoom, framing: Framing, dx: number, dy: number): DragIntent {
  'worklet';
  if (zoom.scale > 1.01) return 'pan';
  if (Math.abs(dy) > Math.abs(dx)) return dy > 0 ? 'pull' : 'pan';
  const roomLeft = slackOf(framing, zoom.scale).x - Math.sign(dx) * zoom.x;
  return roomLeft > 1 ? 'pan' : 'swipe';
}

/** What the buttons, the keys and a screen reader's actions do. */
export const MOVES = ['zoomIn', 'zoomOut', 'left', 'right', 'up', 'down'] as const;

export type Move = (typeof MOVES)[number];

const MOVE_STEPS: Record<Move, { factor?: number; dx?: number; dy?: number }> = {
  zoomIn: { factor: 2 },
  zoomOut: { factor: 0.5 },
  left: { dx: 160 },
  right: { dx: -160 },
  up: { dy: 160 },
  down: { dy: -160 },
};

export function moved(zoom: Zoom, framing: Framing, move: Move): Zoom {
  const { factor = 1, dx = 0, dy = 0 } = MOVE_STEPS[move];
  return panned(zoomed(zoom, framing, factor), framing, dx, dy);
}
