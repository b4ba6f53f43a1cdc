import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { hapticTick } from '@/services/haptics';
import { INKS } from '@/theme/colors';
import { KEYLINE, RADIUS, SPACE, TOUCH_TARGET } from '@/theme/metrics';
import { themedStyles } from '@/theme/theme';

import { layout } from './layout';
import { Text } from './text';
import { Touchable } from './touchable';

interface SegmentedProps<Value> {
  label: string;
  options: readonly Value[];
  nameOf: (option: Value) => string;
  value: Value;
  onChange: (option: Value) => void;
  style?: StyleProp<ViewStyle>;
}

export function Segmented<Value extends string | number>({
  label,
  options,
  nameOf,
  value,
  onChange,
  style,
}: SegmentedProps<Value>): ReactNode {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={[styles.track, style]}>
      {options.map((option) => (
        <Touchable
          key={option}
          role="radio"
          aria-checked={option === value}
          onPress={() => {
            hapticTick();
            onChange(option);
          }}
          style={[layout.centre, styles.segment, option === value && styles.chosen]}
        >
          <Text strong tight>
            {nameOf(option)}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: TOUCH_TARGET / 2,
    backgroundColor: palette.divider,
  },
  segment: {
    flexGrow: 1,
    minWidth: TOUCH_TARGET,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: SPACE.xs,
    borderRadius: RADIUS.pill,
    borderWidth: KEYLINE,
    borderColor: INKS.none,
  },
  chosen: { borderColor: palette.ink, backgroundColor: palette.card },
}));
