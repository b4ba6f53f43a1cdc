import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Circle, G, Path, Svg } from 'react-native-svg';

import { SCENE_COLORS } from '@/theme/scene-colors';
import { printed, themedStyles } from '@/theme/theme';

import { PEN } from './pen';
import { Pole, Windsock } from './windsock';

const SIZE = 144;

/** The small round scene of empty and failed screens. */
export function WindsockBadge({ windKn }: { windKn: number }): ReactNode {
  const styles = useStyles();
  const colors = SCENE_COLORS.day;
  return (
    <View aria-hidden style={styles.badge}>
      <Svg width={SIZE} height={SIZE} viewBox="0 0 110 110">
        <G {...PEN}>
          <Circle cx={84} cy={66} r={13} fill={colors.light} />
          <Path d="M-2 70C20 58 44 62 64 70S98 74 112 68V84H-2z" fill={colors.ridge} />
          <Path d="M-2 82H112V112H-2z" fill={colors.farWater} />
          <Path
            d="M-8 94q12 6 24 0q12 6 24 0q12 6 24 0q12 6 24 0q12 6 24 0V112H-8z"
            fill={colors.nearWater}
          />
        </G>
        <Pole d="M32 26V112" />
        <G transform="translate(32 30)">
          <Windsock windKn={windKn} />
        </G>
      </Svg>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  badge: {
    ...printed(palette),
    borderRadius: SIZE,
    backgroundColor: SCENE_COLORS.day.sky,
    overflow: 'hidden',
  },
}));
