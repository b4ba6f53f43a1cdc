import type { ReactNode } from 'react';
import { View, type DimensionValue } from 'react-native';

import { useLocale } from '@/hooks/use-locale';
import { RADIUS, SPACE } from '@/theme/metrics';
import { themedStyles } from '@/theme/theme';

interface SkeletonProps {
  /** The width and height of each line that is awaited. */
  lines: [DimensionValue, number][];
}

export function Skeleton({ lines }: SkeletonProps): ReactNode {
  const styles = useStyles();
  const { t } = useLocale();
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} style={styles.skeleton}>
      {lines.map(([width, height], index) => (
        <View key={index} style={[styles.line, { width, height }]} />
      ))}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  skeleton: { gap: SPACE.sm, padding: SPACE.md },
  line: { borderRadius: RADIUS.sticker, backgroundColor: palette.divider, opacity: 0.6 },
}));
