import { NativeTabs } from 'expo-router/native-tabs';
import type { ReactNode } from 'react';

import { useLocale } from '@/hooks/use-locale';
import { usePalette } from '@/theme/theme';

import { TABS } from './tabs';

export function TabNavigator(): ReactNode {
  const { t } = useLocale();
  const { ink, muted, card, divider } = usePalette();
  return (
    <NativeTabs
      tintColor={ink}
      iconColor={{ default: muted, selected: ink }}
      labelStyle={{ default: { color: muted }, selected: { color: ink } }}
      backgroundColor={card}
      indicatorColor={divider}
    >
      {TABS.map(({ route, title, sf, md }) => (
        <NativeTabs.Trigger
          key={route}
          name={route}
          disableTransparentOnScrollEdge
          // On iOS each screen pads itself by the safe area.
          disableAutomaticContentInsets={process.env.EXPO_OS === 'ios'}
        >
          <NativeTabs.Trigger.Icon sf={sf} md={md} />
          <NativeTabs.Trigger.Label>{t(`tabs.${title}`)}</NativeTabs.Trigger.Label>
        </NativeTabs.Trigger>
      ))}
    </NativeTabs>
  );
}
