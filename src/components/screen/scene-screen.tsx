import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Refresh } from '@/hooks/weather/use-freshness';
import { SPACE } from '@/theme/metrics';
import { SCENE_COLORS } from '@/theme/scene-colors';

import { Screen, type ScreenProps } from './screen';
import { ScreenScroll } from './screen-scroll';
import { LakeScene, SCENE_HEIGHT, type LakeSceneProps } from '../scene/lake-scene';
import { InViewContext } from '../scene/swaying';
import { layout } from '../ui/layout';

interface SceneScreenProps extends ScreenProps {
  scene: LakeSceneProps;
  /** Floats on the water, above the first card. */
  stamp?: ReactNode;
  pull?: Refresh;
  inTab?: boolean;
}

/** A screen that opens with a lake. */
export function SceneScreen({
  scene,
  stamp,
  pull,
  inTab,
  children,
  ...screen
}: SceneScreenProps): ReactNode {
  const [isInView, setIsInView] = useState(true);
  return (
    <Screen sky={SCENE_COLORS[scene.mood].sky} {...screen}>
      <ScreenScroll
        pull={pull}
        inTab={inTab}
        onScroll={({ nativeEvent }) => setIsInView(nativeEvent.contentOffset.y < SCENE_HEIGHT)}
        scene={
          <View>
            <InViewContext value={isInView}>
              <LakeScene {...scene} />
            </InViewContext>
            <View style={[layout.column, layout.row, styles.stamp]}>{stamp}</View>
          </View>
        }
      >
        {children}
      </ScreenScroll>
    </Screen>
  );
}

const styles = StyleSheet.create({
  stamp: { position: 'absolute', bottom: SPACE.xs, justifyContent: 'flex-end' },
});
