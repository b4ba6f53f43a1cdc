import { useState } from 'react';
import { useWindowDimensions, type LayoutChangeEvent } from 'react-native';

import { COLUMN_WIDTH, GUTTER, KEYLINE, TIGHT_TEXT_SCALE } from '@/theme/metrics';

const NARROW_BELOW = 360;

/** How much fixed sizes around tight text must grow with the system's text size. */
export function useTightScale(): number {
  return Math.min(Math.max(useWindowDimensions().fontScale, 1), TIGHT_TEXT_SCALE);
}

/** True on small phones, and on any phone with large text. */
export function useIsNarrow(): boolean {
  return useWindowDimensions().width / useTightScale() < NARROW_BELOW;
}

export function useIsWide(): boolean {
  return useWindowDimensions().width > COLUMN_WIDTH.regular;
}

/** The width inside a card. It starts from the window's, so the first frame is already drawn. */
export function useCardWidth(
  column: keyof typeof COLUMN_WIDTH,
): [number, (event: LayoutChangeEvent) => void] {
  const window = useWindowDimensions();
  const [width, setWidth] = useState(
    Math.min(window.width, COLUMN_WIDTH[column]) - 2 * (GUTTER + KEYLINE),
  );
  const onLayout = ({ nativeEvent: { layout } }: LayoutChangeEvent): void => {
    // A screen that lies under another one measures zero in a browser.
    if (layout.width > 0 && Math.abs(layout.width - width) > 1) setWidth(layout.width);
  };
  return [width, onLayout];
}
