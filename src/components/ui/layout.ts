import { StyleSheet } from 'react-native';

import { COLUMN_WIDTH, GUTTER, SPACE } from '@/theme/metrics';

const row = { flexDirection: 'row', alignItems: 'center' } as const;

/** The arrangements that nearly every component needs. */
export const layout = StyleSheet.create({
  fill: { flex: 1 },
  grow: { flexGrow: 1 },
  shrink: { flexShrink: 1 },
  centre: { alignItems: 'center', justifyContent: 'center' },
  centreText: { textAlign: 'center' },
  end: { alignItems: 'flex-end' },
  inert: { pointerEvents: 'none' },
  row: { ...row, gap: SPACE.sm },
  tightRow: { ...row, gap: SPACE.xs },
  wrap: { ...row, flexWrap: 'wrap', gap: SPACE.sm },
  /** Two ends of a line, which wrap when they do not fit. */
  apart: { ...row, flexWrap: 'wrap', justifyContent: 'space-between', columnGap: SPACE.sm },
  stack: { gap: SPACE.sm },
  padded: { padding: SPACE.md },
  column: {
    width: '100%',
    maxWidth: COLUMN_WIDTH.regular,
    alignSelf: 'center',
    paddingHorizontal: GUTTER,
  },
  wide: { maxWidth: COLUMN_WIDTH.wide },
});
