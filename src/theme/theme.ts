import { createContext, use } from 'react';
import { StyleSheet, type ImageStyle, type TextStyle, type ViewStyle } from 'react-native';

import { PALETTES, type Palette, type Scheme } from './colors';
import { KEYLINE, SHADOW_OFFSET } from './metrics';

/** The root provides the device's scheme; the webcam viewer provides dark. */
export const SchemeContext = createContext<Scheme>('light');

export function usePalette(): Palette {
  return PALETTES[use(SchemeContext)];
}

/** Builds a style sheet once for each theme, and returns the hook that picks the current one. */
export function themedStyles<Styles extends Record<string, ViewStyle | TextStyle | ImageStyle>>(
  define: (palette: Palette) => Styles,
): () => Styles {
  const sheets: Partial<Record<Scheme, Styles>> = {};
  const sheetFor = (scheme: Scheme): Styles => {
    const sheet = sheets[scheme] ?? StyleSheet.create(define(PALETTES[scheme]));
    sheets[scheme] = sheet;
    return sheet;
  };
  return () => sheetFor(use(SchemeContext));
}

export function keyline(palette: Palette): Pick<ViewStyle, 'borderWidth' | 'borderColor'> {
  return { borderWidth: KEYLINE, borderColor: palette.keyline };
}

/** The printed look: an ink outline with a hard shadow. */
export function printed(palette: Palette): ViewStyle {
  const boxShadow = `${SHADOW_OFFSET}px ${SHADOW_OFFSET}px 0 ${palette.keyline}`;
  return { ...keyline(palette), boxShadow };
}
