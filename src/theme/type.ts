import type { TextStyle } from 'react-native';

export const FONTS = { bold: 'NationalPark-Bold', extraBold: 'NationalPark-ExtraBold' } as const;

// National Park has no tabular figures, so columns and changing numbers use the system font.
const tabular: TextStyle = { fontVariant: ['tabular-nums'] };

export const TYPE = {
  hero: { fontFamily: FONTS.extraBold, fontSize: 36, lineHeight: 42 },
  title: { fontFamily: FONTS.extraBold, fontSize: 34, lineHeight: 40 },
  compactTitle: { fontFamily: FONTS.extraBold, fontSize: 28, lineHeight: 34 },
  heading: { fontFamily: FONTS.bold, fontSize: 22, lineHeight: 27 },
  subheading: { fontFamily: FONTS.bold, fontSize: 18, lineHeight: 23 },
  figure: { ...tabular, fontSize: 26, lineHeight: 32, fontWeight: '600' },
  body: { ...tabular, fontSize: 17, lineHeight: 22 },
  callout: { ...tabular, fontSize: 15, lineHeight: 20 },
  caption: { ...tabular, fontSize: 13, lineHeight: 18 },
  overline: {
    ...tabular,
    fontSize: 13,
    lineHeight: 18,
    fontWeight: '700',
    letterSpacing: 0.5,
    textTransform: 'uppercase',
  },
  tick: { ...tabular, fontSize: 11, lineHeight: 14 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TYPE;
