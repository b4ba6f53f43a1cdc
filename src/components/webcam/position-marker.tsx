import type { ReactNode } from 'react';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import { INKS } from '@/theme/colors';
import { RADIUS, SPACE } from '@/theme/metrics';
import { themedStyles } from '@/theme/theme';

import { slackOf, type Framing, type Zoom } from './zoom';

const TRACK = { width: 120, height: 6 };

/** Shows which part of a wide or zoomed picture is in view. */
export function PositionMarker({
  zoom,
  framing,
}: {
  zoom: SharedValue<Zoom>;
  framing: Framing;
}): ReactNode {
  const styles = useStyles();
  const trackStyle = useAnimatedStyle(() => ({
    opacity: slackOf(framing, zoom.get().scale).x > 1 ? 1 : 0,
  }));
  const thumbStyle = useAnimatedStyle(() => {
    const { scale, x } = zoom.get();
    const fullWidth = Math.max(framing.picture.width * scale, 1);
    return {
      transform: [
        { translateX: (-x / fullWidth) * TRACK.width },
        { scaleX: framing.stage.width / fullWidth },
      ],
    };
  });
  return (
    <Animated.View style={[styles.track, trackStyle]}>
      <Animated.View style={[styles.thumb, thumbStyle]} />
    </Animated.View>
  );
}

const useStyles = themedStyles((palette) => ({
  track: {
    ...TRACK,
    position: 'absolute',
    bottom: SPACE.md,
    alignSelf: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: palette.scrim,
    overflow: 'hidden',
    pointerEvents: 'none',
  },
  thumb: { ...TRACK, backgroundColor: INKS.paper },
}));
