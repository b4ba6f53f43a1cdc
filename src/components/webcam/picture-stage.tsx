import { useState, type ReactNode } from 'react';
import { Platform, StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';

import { useLocale } from '@/hooks/use-locale';
import type { PictureLoad } from '@/hooks/webcam/use-picture';
import { ICON, SPACE } from '@/theme/metrics';

import { PictureLayers } from './picture-layers';
import { PositionMarker } from './position-marker';
import { useMouseAndKeys } from './use-mouse-and-keys';
import { TUG_TO_ACT, useStageGestures, type StageActions } from './use-stage-gestures';
import { framingOf, MOVES, moved, panned, UNZOOMED, zoomed, type Move } from './zoom';
import { Icon } from '../ui/icon';
import { IconButton } from '../ui/icon-button';
import { layout } from '../ui/layout';

interface PictureStageProps extends StageActions {
  load: PictureLoad;
  title: string;
  isDimmed: boolean;
}

export function PictureStage({
  load,
  title,
  isDimmed,
  onSwipe,
  onPull,
}: PictureStageProps): ReactNode {
  const { t } = useLocale();
  const window = useWindowDimensions();
  const [stage, setStage] = useState({ width: window.width, height: window.height / 2 });
  const framing = framingOf(stage, load.shown?.aspect ?? 1);
  const zoom = useSharedValue(UNZOOMED);
  const { gesture, tug } = useStageGestures(zoom, framing, { onSwipe, onPull });
  const move = (name: Move): void => zoom.set(moved(zoom.get(), framing, name));

  useMouseAndKeys({
    onWheel: (factor) => zoom.set(zoomed(zoom.get(), framing, factor)),
    onMove(name) {
      // As with a finger: where the picture ends, the next webcam begins.
      const isAtEdge = zoom.get().scale <= 1 && moved(zoom.get(), framing, name).x === zoom.get().x;
      if (isAtEdge && (name === 'left' || name === 'right')) onSwipe(name === 'left' ? -1 : 1);
      else move(name);
    },
  });

  const pictureStyle = useAnimatedStyle(() => {
    const { scale, x, y } = panned(zoom.get(), framing, 0, 0);
    return {
      transform: [{ translateX: x + tug.get().x }, { translateY: y + tug.get().y }, { scale }],
    };
  });
  const pullStyle = useAnimatedStyle(() => ({ opacity: Math.min(tug.get().y / TUG_TO_ACT, 1) }));

  return (
    <View
      style={layout.fill}
      onLayout={({
        nativeEvent: {
          layout: { width, height },
        },
      }) => setStage({ width, height })}
    >
      <Animated.View style={[styles.pull, pullStyle]}>
        <Icon name="refresh" size={ICON.lg} />
      </Animated.View>
      <GestureDetector gesture={gesture}>
        <View
          accessible
          collapsable={false}
          role="group"
          aria-label={t('webcam.stage')}
          accessibilityActions={MOVES.map((name) => ({ name, label: t(`webcam.${name}`) }))}
          onAccessibilityAction={({ nativeEvent }) => move(nativeEvent.actionName as Move)}
          style={[layout.centre, styles.stage]}
        >
          <Animated.View style={[framing.picture, isDimmed && styles.dimmed, pictureStyle]}>
            {/* Zooming needs every pixel. Android then still caps a bitmap at what it can draw. */}
            <PictureLayers
              load={load}
              title={title}
              contentFit="fill"
              allowDownscaling={Platform.OS === 'android'}
            />
          </Animated.View>
        </View>
      </GestureDetector>
      {load.shown && !isDimmed && (
        <>
          <PositionMarker zoom={zoom} framing={framing} />
          <View style={[layout.stack, styles.buttons]}>
            <IconButton icon="plus" label={t('webcam.zoomIn')} onPress={() => move('zoomIn')} />
            <IconButton icon="minus" label={t('webcam.zoomOut')} onPress={() => move('zoomOut')} />
          </View>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, overflow: 'hidden' },
  dimmed: { opacity: 0.25 },
  pull: { position: 'absolute', top: SPACE.sm, alignSelf: 'center' },
  buttons: { position: 'absolute', right: SPACE.lg, bottom: SPACE.md },
});
