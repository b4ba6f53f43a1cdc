import { useIsFocused } from 'expo-router';
import { createContext, use, type ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { Svg } from 'react-native-svg';

/** False once the scene has been scrolled away. */
export const InViewContext = createContext(true);

interface SwayingProps {
  /** Where the drawing's origin lies on the screen. It sways around that point. */
  at: { x: number; y: number };
  /** The drawing's extent around its origin. */
  bounds: { x: number; y: number; width: number; height: number };
  scale: number;
  sway: { degrees: number; ms: number };
  children: ReactNode;
}

/** A drawing on its own layer, moved by a CSS animation, so no frame of it runs JavaScript. */
export function Swaying({ at, bounds, scale, sway, children }: SwayingProps): ReactNode {
  const isInView = use(InViewContext);
  const isMoving = useIsFocused() && isInView;
  const isStill = useReducedMotion();
  const { x, y, width, height } = bounds;
  return (
    <Animated.View
      style={[
        { position: 'absolute', left: at.x, top: at.y, width: 1, height: 1 },
        !isStill && {
          animationName: {
            from: { transform: [{ rotate: `${-sway.degrees}deg` }] },
            to: { transform: [{ rotate: `${sway.degrees}deg` }] },
          },
          animationDuration: sway.ms,
          animationDirection: 'alternate',
          animationIterationCount: 'infinite',
          animationTimingFunction: 'ease-in-out',
          animationPlayState: isMoving ? 'running' : 'paused',
        },
      ]}
    >
      <View
        style={{
          position: 'absolute',
          left: x * scale,
          top: y * scale,
          width: width * scale,
          height: height * scale,
        }}
      >
        <Svg width={width * scale} height={height * scale} viewBox={`${x} ${y} ${width} ${height}`}>
          {children}
        </Svg>
      </View>
    </Animated.View>
  );
}
