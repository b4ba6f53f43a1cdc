import type { ReactNode } from 'react';
import { View } from 'react-native';

import { range } from '@/domain/numbers';
import { useLocale } from '@/hooks/use-locale';
import { RADIUS, SPACE } from '@/theme/metrics';
import { themedStyles } from '@/theme/theme';

import { IconButton } from '../ui/icon-button';
import { layout } from '../ui/layout';

interface WebcamPagerProps {
  index: number;
  count: number;
  onStep: (step: 1 | -1) => void;
}

export function WebcamPager({ index, count, onStep }: WebcamPagerProps): ReactNode {
  const styles = useStyles();
  const { t } = useLocale();
  return (
    <View
      role="navigation"
      aria-label={t('webcam.title')}
      style={[layout.column, layout.row, layout.centre]}
    >
      <IconButton bare icon="left" label={t('webcam.previous')} onPress={() => onStep(-1)} />
      <View style={[layout.wrap, layout.shrink]}>
        {range(0, count).map((page) => (
          <View key={page} style={[styles.dot, page === index && styles.current]} />
        ))}
      </View>
      <IconButton bare icon="right" label={t('webcam.next')} onPress={() => onStep(1)} />
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  dot: {
    width: SPACE.sm,
    height: SPACE.sm,
    borderRadius: RADIUS.pill,
    backgroundColor: palette.keyline,
  },
  current: { width: 20, backgroundColor: palette.ink },
}));
