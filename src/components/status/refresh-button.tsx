import type { ReactNode } from 'react';
import { Platform } from 'react-native';

import { useLocale } from '@/hooks/use-locale';
import type { Refresh } from '@/hooks/weather/use-freshness';

import { IconButton } from '../ui/icon-button';

/** Takes the place of pulling down, which a browser does not have. */
export function RefreshButton({ pull }: { pull: Refresh }): ReactNode {
  const { t } = useLocale();
  if (Platform.OS !== 'web') return null;
  return (
    <IconButton
      icon="refresh"
      label={t('common.refresh')}
      isBusy={pull.isRefreshing}
      onPress={pull.refresh}
    />
  );
}
