import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

import { ICON, RADIUS, TOUCH_TARGET } from '@/theme/metrics';
import { keyline, themedStyles, usePalette } from '@/theme/theme';

import { Icon, type IconName } from './icon';
import { layout } from './layout';
import { Touchable, type TouchableProps } from './touchable';

interface IconButtonProps extends TouchableProps {
  icon: IconName;
  label: string;
  /** Without its circle. */
  bare?: boolean;
  isBusy?: boolean;
}

export function IconButton({
  icon,
  label,
  bare,
  isBusy,
  onPress,
  ...props
}: IconButtonProps): ReactNode {
  const styles = useStyles();
  const { ink } = usePalette();
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      onPress={isBusy ? undefined : onPress}
      style={[layout.centre, styles.target, !bare && styles.circle]}
      {...props}
    >
      {isBusy ? (
        <ActivityIndicator aria-hidden color={ink} />
      ) : (
        <Icon name={icon} size={ICON.lg} weight={1.8} />
      )}
    </Touchable>
  );
}

const useStyles = themedStyles((palette) => ({
  target: { width: TOUCH_TARGET, height: TOUCH_TARGET, borderRadius: RADIUS.pill },
  circle: { ...keyline(palette), backgroundColor: palette.card },
}));
