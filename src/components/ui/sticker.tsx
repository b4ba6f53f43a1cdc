import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { INKS } from '@/theme/colors';
import { ICON, KEYLINE, RADIUS, SPACE } from '@/theme/metrics';

import { Icon, type IconName } from './icon';
import { layout } from './layout';
import { Text } from './text';

interface StickerProps {
  label: string;
  icon?: IconName;
  color?: string;
  caps?: boolean;
}

/** Yellow, it marks what is old or paused. */
export function Sticker({ label, icon, color = INKS.yellow, caps }: StickerProps): ReactNode {
  return (
    <View style={[layout.tightRow, styles.sticker, { backgroundColor: color }]}>
      {icon && <Icon name={icon} size={ICON.sm} color={INKS.black} />}
      <Text strong tight variant={caps ? 'overline' : 'caption'} tone="black" style={layout.shrink}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  sticker: {
    maxWidth: '100%',
    minHeight: SPACE.xl,
    paddingHorizontal: SPACE.sm,
    borderRadius: RADIUS.sticker,
    borderWidth: KEYLINE,
    borderColor: INKS.black,
  },
});
