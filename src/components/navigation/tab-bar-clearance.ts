import { Platform } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACE } from '@/theme/metrics';

export const CAPSULE_HEIGHT = 60;
export const CAPSULE_MARGIN = SPACE.md;

const MATERIAL_BAR_HEIGHT = 80;

/** How much of the window's height the tab bar takes. iOS counts its bar into the safe area. */
export function useTabBarHeight(): number {
  const { bottom } = useSafeAreaInsets();
  return Platform.select({
    ios: bottom,
    android: MATERIAL_BAR_HEIGHT + bottom,
    default: CAPSULE_HEIGHT + CAPSULE_MARGIN,
  });
}

/** The padding that keeps a tab's content clear of the bar. Android ends the screen above it. */
export function useTabBarClearance(): number {
  const height = useTabBarHeight();
  return SPACE.md + (Platform.OS === 'android' ? 0 : height);
}
