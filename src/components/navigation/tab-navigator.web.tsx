import { Slot, usePathname } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useLocale } from '@/hooks/use-locale';
import { GUTTER, ICON, RADIUS, SPACE } from '@/theme/metrics';
import { printed, themedStyles, usePalette } from '@/theme/theme';

import { CAPSULE_HEIGHT, CAPSULE_MARGIN } from './tab-bar-clearance';
import { TABS } from './tabs';
import { Icon } from '../ui/icon';
import { layout } from '../ui/layout';
import { Text } from '../ui/text';
import { Touchable } from '../ui/touchable';

function Capsule(): ReactNode {
  const styles = useStyles();
  const palette = usePalette();
  const { t } = useLocale();
  const pathname = usePathname();
  return (
    <View role="navigation" style={styles.capsule}>
      {TABS.map(({ href, title, icon }) => {
        const isCurrent = pathname === href;
        const tone = isCurrent ? 'onInk' : 'ink';
        return (
          <Touchable
            key={href}
            href={href}
            aria-current={isCurrent ? 'page' : undefined}
            style={[layout.centre, styles.tab, isCurrent && styles.current]}
          >
            <Icon name={icon} size={ICON.lg} color={palette[tone]} />
            <Text strong tight variant="caption" tone={tone}>
              {t(`tabs.${title}`)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

export function TabNavigator(): ReactNode {
  const styles = useStyles();
  return (
    <View style={layout.fill}>
      <Slot />
      <View style={styles.dock}>
        <Capsule />
      </View>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  dock: {
    position: 'absolute',
    right: GUTTER,
    bottom: CAPSULE_MARGIN,
    left: GUTTER,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  capsule: {
    ...printed(palette),
    flexDirection: 'row',
    width: '100%',
    maxWidth: 330,
    height: CAPSULE_HEIGHT,
    padding: SPACE.xs,
    borderRadius: RADIUS.pill,
    backgroundColor: palette.card,
  },
  tab: { flexGrow: 1, minWidth: 72, borderRadius: RADIUS.pill },
  current: { backgroundColor: palette.ink },
}));
