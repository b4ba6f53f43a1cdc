import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { G, Svg } from 'react-native-svg';

import type { LakeId } from '@/domain/lakes';
import { SPACE } from '@/theme/metrics';
import { SCENE_COLORS } from '@/theme/scene-colors';

import { Boat } from './boat';
import { Land } from './land';
import { PEN } from './pen';
import { isNight, type SceneWeather } from './scene-weather';
import { SCENE } from './shores';
import { Sky } from './sky';
import { Swaying } from './swaying';
import { FarWater, NearWater } from './water';
import { Windsock } from './windsock';
import { Deferred } from '../ui/deferred';

export interface LakeSceneProps extends SceneWeather {
  lakeId: LakeId;
  /** What shows above the first card. The drawing shrinks to fit it. */
  height?: number;
}

/** The height at which the drawing has its natural size. */
export const SCENE_HEIGHT = 180;

/** The water goes on this far behind the first card. */
const UNDERLAP = 28;

const BOAT = {
  x: 238,
  bounds: { x: -56, y: -124, width: 120, height: 144 },
  sway: { degrees: 1.2, ms: 2400 },
};
const SOCK = {
  x: 26,
  y: 101,
  bounds: { x: -4, y: -10, width: 64, height: 62 },
  sway: { degrees: 2.5, ms: 900 },
};

export function LakeScene({
  lakeId,
  mood,
  windKn,
  height = SCENE_HEIGHT,
}: LakeSceneProps): ReactNode {
  const { width } = useWindowDimensions();
  const colors = SCENE_COLORS[isNight(mood) ? 'night' : 'day'];

  const scale = Math.min(height / SCENE_HEIGHT, width / SCENE.width);
  const margin = (width / scale - SCENE.width) / 2;
  const fullHeight = SCENE_HEIGHT * scale + UNDERLAP;
  const canvas = {
    width,
    height: fullHeight,
    viewBox: `${-margin} ${SCENE.top} ${width / scale} ${fullHeight / scale}`,
    style: StyleSheet.absoluteFill,
  };
  const place = (x: number, y: number): { x: number; y: number } => ({
    x: (x + margin) * scale,
    y: (y - SCENE.top) * scale,
  });

  return (
    <View
      aria-hidden
      style={[styles.scene, { height: fullHeight, backgroundColor: SCENE_COLORS[mood].sky }]}
    >
      <Deferred>
        <Svg {...canvas}>
          <G {...PEN}>
            <Sky mood={mood} />
            <Land lakeId={lakeId} colors={colors} margin={margin} />
            <FarWater windKn={windKn} colors={colors} margin={margin} />
          </G>
        </Svg>
        {(mood === 'day' || mood === 'calm') && (
          <Swaying
            at={place(BOAT.x, SCENE.waterline)}
            bounds={BOAT.bounds}
            sway={BOAT.sway}
            scale={scale}
          >
            <Boat windKn={windKn} />
          </Swaying>
        )}
        <Svg {...canvas}>
          <G {...PEN}>
            <NearWater windKn={windKn} colors={colors} margin={margin} />
          </G>
        </Svg>
        <Swaying at={place(SOCK.x, SOCK.y)} bounds={SOCK.bounds} sway={SOCK.sway} scale={scale}>
          <Windsock windKn={windKn} />
        </Swaying>
      </Deferred>
    </View>
  );
}

const styles = StyleSheet.create({
  scene: { marginBottom: -UNDERLAP - SPACE.xs, overflow: 'hidden', pointerEvents: 'none' },
});
