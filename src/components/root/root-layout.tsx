import { DarkTheme, DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import { use, type ReactNode } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { useAlarmUpkeep } from '@/hooks/upkeep/use-alarm-upkeep';
import { useNotifications } from '@/hooks/upkeep/use-notifications';
import { useOnWake } from '@/hooks/upkeep/use-on-wake';
import { useWeatherUpkeep } from '@/hooks/upkeep/use-weather-upkeep';
import { useServices } from '@/hooks/use-services';
import { checkPro } from '@/stores/pro';
import { SchemeContext, usePalette } from '@/theme/theme';

/** The work that goes on behind every screen, apart so that it re-renders none of them. */
function Upkeep(): null {
  const { billing } = useServices();
  useOnWake(() => void checkPro(billing));
  useWeatherUpkeep();
  useAlarmUpkeep();
  useNotifications();
  return null;
}

export function RootLayout(): ReactNode {
  const { page } = usePalette();
  const base = use(SchemeContext) === 'dark' ? DarkTheme : DefaultTheme;
  const animation = useReducedMotion() ? 'none' : 'default';
  return (
    <ThemeProvider value={{ ...base, colors: { ...base.colors, background: page } }}>
      {/* iOS would otherwise take a drag on a chart or a panorama for a swipe back. */}
      <Stack screenOptions={{ headerShown: false, fullScreenGestureEnabled: false, animation }} />
      <Upkeep />
    </ThemeProvider>
  );
}
