import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { INKS } from '@/theme/colors';
import { TIGHT_TEXT_SCALE } from '@/theme/metrics';
import { themedStyles } from '@/theme/theme';
import { TYPE, type TextVariant } from '@/theme/type';

type Tone = 'ink' | 'muted' | 'onInk' | 'danger' | 'black' | 'paper';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  tone?: Tone;
  strong?: boolean;
  /** For places that cannot grow with the system's largest text sizes. */
  tight?: boolean;
  /** Makes it a heading for screen readers. */
  level?: 1 | 2 | 3;
}

export function Text({
  variant = 'callout',
  tone = 'ink',
  strong,
  tight,
  level,
  style,
  ...props
}: TextProps): ReactNode {
  const styles = useStyles();
  const isLimited =
    tight === true || variant === 'tick' || TYPE[variant].fontSize > TYPE.body.fontSize;
  return (
    <NativeText
      {...(level && { role: 'heading', 'aria-level': level })}
      maxFontSizeMultiplier={isLimited ? TIGHT_TEXT_SCALE : 2}
      style={[styles[variant], styles[tone], strong && styles.strong, style]}
      {...props}
    />
  );
}

const useStyles = themedStyles((palette) => ({
  ...TYPE,
  strong: { fontWeight: '600' },
  ink: { color: palette.ink },
  muted: { color: palette.muted },
  onInk: { color: palette.onInk },
  danger: { color: palette.danger },
  black: { color: INKS.black },
  paper: { color: INKS.paper },
}));
