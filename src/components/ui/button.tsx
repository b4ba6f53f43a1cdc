import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

import { INKS } from '@/theme/colors';
import { RADIUS, ROW_HEIGHT, SPACE, TOUCH_TARGET } from '@/theme/metrics';
import { keyline, printed, themedStyles, usePalette } from '@/theme/theme';

import { Icon, type IconName } from './icon';
import { layout } from './layout';
import { Text } from './text';
import { Touchable, type TouchableProps } from './touchable';

export interface ButtonProps extends TouchableProps {
  label: string;
  icon?: IconName;
  look?: 'ink' | 'pink' | 'danger' | 'outline' | 'link';
  /** A small pill rather than a block. */
  pill?: boolean;
  isBusy?: boolean;
}

export function Button({
  label,
  icon,
  look = 'ink',
  pill,
  isBusy,
  style,
  onPress,
  ...props
}: ButtonProps): ReactNode {
  const styles = useStyles();
  const { ink, onInk } = usePalette();
  const color = { ink: onInk, pink: INKS.black, danger: INKS.paper, outline: ink, link: ink }[look];
  const isSmall = pill === true || look === 'link';
  return (
    <Touchable
      aria-busy={isBusy}
      onPress={isBusy ? undefined : onPress}
      style={[layout.centre, styles.button, isSmall && styles.pill, styles[look], style]}
      {...props}
    >
      {isBusy ? (
        <ActivityIndicator aria-hidden color={color} />
      ) : (
        icon && <Icon name={icon} color={color} />
      )}
      <Text
        strong
        tight={pill}
        variant={isSmall ? 'callout' : 'body'}
        style={[layout.shrink, layout.centreText, { color }, look === 'link' && styles.underline]}
      >
        {label}
      </Text>
    </Touchable>
  );
}

/** One of a row of pills, of which one is chosen. */
export function ChoicePill({ isChosen, ...props }: ButtonProps & { isChosen: boolean }): ReactNode {
  return (
    <Button
      pill
      role="radio"
      aria-checked={isChosen}
      look={isChosen ? 'ink' : 'outline'}
      {...props}
    />
  );
}

const useStyles = themedStyles((palette) => ({
  button: {
    flexDirection: 'row',
    gap: SPACE.sm,
    minHeight: ROW_HEIGHT,
    minWidth: TOUCH_TARGET,
    maxWidth: '100%',
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.card,
  },
  pill: {
    gap: SPACE.xs,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: SPACE.md,
    borderRadius: RADIUS.pill,
  },
  ink: { ...keyline(palette), borderColor: palette.ink, backgroundColor: palette.ink },
  pink: { ...printed(palette), backgroundColor: INKS.pink },
  danger: { backgroundColor: INKS.deepRed },
  outline: { ...keyline(palette), backgroundColor: palette.card },
  link: { paddingHorizontal: 0, borderRadius: RADIUS.cell },
  underline: { textDecorationLine: 'underline' },
}));
