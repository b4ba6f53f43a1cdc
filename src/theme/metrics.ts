export const SPACE = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 } as const;

export const RADIUS = { cell: 4, sticker: 6, card: 10, sheet: 20, pill: 999 } as const;

export const ICON = { sm: 14, md: 18, lg: 22 } as const;

export const GUTTER = SPACE.lg;
export const KEYLINE = 1.5;
export const SHADOW_OFFSET = 2;
export const TOUCH_TARGET = 44;
export const ROW_HEIGHT = 52;
export const HEADER_HEIGHT = 60;

/** The widest that the content gets; the comparison takes the wide one. */
export const COLUMN_WIDTH = { regular: 560, wide: 1280 } as const;

/** How far the system's text size may enlarge charts, tables and other tight places. */
export const TIGHT_TEXT_SCALE = 1.3;
