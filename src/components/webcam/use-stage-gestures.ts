import {
  useCompetingGestures,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import { Easing, useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { dragIntent, panned, zoomed, type DragIntent, type Framing, type Zoom } from './zoom';

export interface StageActions {
  onSwipe: (step: 1 | -1) => void;
  onPull: () => void;
}

interface StageGestures {
  gesture: ReturnType<typeof useCompetingGestures>;
  /** How far a swipe or a pull has dragged the whole picture. */
  tug: SharedValue<{ x: number; y: number }>;
}

export const TUG_TO_ACT = 32;

/** The picture follows a swipe or a pull at this share of the finger's way. */
const TUG_RESISTANCE = 0.5;
const DOUBLE_TAP_SCALE = 2.5;
const GLIDE_SECONDS = 0.15;

export function useStageGestures(
  zoom: SharedValue<Zoom>,
  framing: Framing,
  { onSwipe, onPull }: StageActions,
): StageGestures {
  const tug = useSharedValue({ x: 0, y: 0 });
  const touchDown = useSharedValue({ x: 0, y: 0 });
  const intent = useSharedValue<DragIntent>('pan');

  const drag = usePanGesture({
    testID: 'drag',
    averageTouches: true,
    onBegin: ({ x, y }) => {
      'worklet';
      touchDown.set({ x, y });
    },
    onActivate: ({ x, y, numberOfPointers }) => {
      'worklet';
      const start = touchDown.get();
      intent.set(
        numberOfPointers > 1 ? 'pan' : dragIntent(zoom.get(), framing, x - start.x, y - start.y),
      );
    },
    onUpdate: ({ changeX, changeY, translationX, translationY }) => {
      'worklet';
      if (intent.get() === 'pan') zoom.set(panned(zoom.get(), framing, changeX, changeY));
      else if (intent.get() === 'swipe') tug.set({ x: translationX * TUG_RESISTANCE, y: 0 });
      else tug.set({ x: 0, y: Math.max(translationY, 0) * TUG_RESISTANCE });
    },
    onDeactivate: ({ velocityX, velocityY, canceled }) => {
      'worklet';
      const { x, y } = tug.get();
      tug.set(withTiming({ x: 0, y: 0 }));
      if (canceled) return;
      if (intent.get() === 'pan') {
        const rest = panned(
          zoom.get(),
          framing,
          velocityX * GLIDE_SECONDS,
          velocityY * GLIDE_SECONDS,
        );
        zoom.set(withTiming(rest, { easing: Easing.out(Easing.quad) }));
      } else if (Math.abs(x) >= TUG_TO_ACT) scheduleOnRN(onSwipe, x < 0 ? 1 : -1);
      else if (y >= TUG_TO_ACT) scheduleOnRN(onPull);
    },
  });

  const pinch = usePinchGesture({
    testID: 'pinch',
    onUpdate: ({ scaleChange, focalX, focalY }) => {
      'worklet';
      intent.set('pan');
      zoom.set(zoomed(zoom.get(), framing, scaleChange, { x: focalX, y: focalY }));
    },
  });

  const doubleTap = useTapGesture({
    testID: 'double-tap',
    numberOfTaps: 2,
    maxDistance: 24,
    onActivate: ({ x, y }) => {
      'worklet';
      const { scale } = zoom.get();
      const factor = Math.abs(scale - 1) > 0.01 ? 1 / scale : DOUBLE_TAP_SCALE;
      zoom.set(withTiming(zoomed(zoom.get(), framing, factor, { x, y })));
    },
  });

  return { gesture: useCompetingGestures(useSimultaneousGestures(drag, pinch), doubleTap), tug };
}
