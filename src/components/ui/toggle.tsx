import type { ReactNode } from 'react';
import { View } from 'react-native';

import { hapticTick } from '@/services/haptics';
import { INKS } from '@/theme/colors';
import { RADIUS, TOUCH_TARGET } from '@/theme/metrics';
import { keyline, themedStyles } from '@/theme/theme';

import { Touchable } from './touchable';

interface ToggleProps {
  label: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

export function Toggle({ label, isOn, onChange }: ToggleProps): ReactNode {
  const styles = useStyles();
  const flip = (): void => {
    hapticTick();
    onChange(!isOn);
  };
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      onPress={flip}
      style={styles.target}
    >
      <View style={[styles.track, isOn && styles.on]}>
        <View style={styles.knob} />
      </View>
    </Touchable>
  );
}

const useStyles = themedStyles((palette) => ({
  target: { minHeight: TOUCH_TARGET, justifyContent: 'center', borderRadius: RADIUS.pill },
  track: {
    ...keyline(palette),
    width: 52,
    padding: 2,
    borderRadius: RADIUS.pill,
    backgroundColor: palette.divider,
  },
  on: { alignItems: 'flex-end', backgroundColor: INKS.green },
  knob: {
    ...keyline(palette),
    width: 24,
    height: 24,
    borderRadius: RADIUS.pill,
    backgroundColor: INKS.paper,
  },
}));
