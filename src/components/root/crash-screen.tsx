import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { useLocale } from '@/hooks/use-locale';
import { usePalette } from '@/theme/theme';

import { Button } from '../ui/button';
import { EmptyState } from '../ui/empty-state';
import { layout } from '../ui/layout';

export function CrashScreen({ retry }: ErrorBoundaryProps): ReactNode {
  const { t } = useLocale();
  const { page } = usePalette();
  return (
    <ScrollView role="main" style={{ backgroundColor: page }} contentContainerStyle={layout.grow}>
      <EmptyState title={t('crash.title')} hint={t('crash.hint')}>
        <Button icon="refresh" label={t('common.retry')} onPress={() => void retry()} />
      </EmptyState>
    </ScrollView>
  );
}
