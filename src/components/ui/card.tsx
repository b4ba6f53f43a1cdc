import type { Href } from 'expo-router';
import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewProps, type ViewStyle } from 'react-native';

import { KEYLINE, RADIUS, SPACE } from '@/theme/metrics';
import { printed, SchemeContext, themedStyles } from '@/theme/theme';

import { Infographic } from './infographic';
import { layout } from './layout';

interface CardProps {
  /** Makes the whole card one link, which screen readers call by this label. */
  link?: { href: Href; label: string };
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function Card({ link, style, children }: CardProps): ReactNode {
  const styles = useStyles();
  return link ? (
    <Infographic href={link.href} label={link.label} style={[styles.card, style]}>
      {children}
    </Infographic>
  ) : (
    <View style={[styles.card, style]}>{children}</View>
  );
}

/** The coloured strip across the top of a card. It is light in both themes. */
export function CardBand({ color, children }: { color: string; children: ReactNode }): ReactNode {
  const styles = useStyles();
  return (
    <View style={[layout.apart, styles.band, { backgroundColor: color }]}>
      <SchemeContext value="light">{children}</SchemeContext>
    </View>
  );
}

/** A line at the bottom of a card, under a divider. */
export function CardFoot({ tint, style, ...props }: ViewProps & { tint?: string }): ReactNode {
  const styles = useStyles();
  return <View style={[layout.row, styles.foot, { backgroundColor: tint }, style]} {...props} />;
}

const useStyles = themedStyles((palette) => ({
  card: {
    ...printed(palette),
    borderRadius: RADIUS.card,
    backgroundColor: palette.card,
    overflow: 'hidden',
  },
  band: {
    minHeight: 34,
    alignContent: 'center',
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.xs,
    borderBottomWidth: KEYLINE,
    borderColor: palette.keyline,
  },
  foot: {
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
    borderTopWidth: 1,
    borderColor: palette.divider,
  },
}));
