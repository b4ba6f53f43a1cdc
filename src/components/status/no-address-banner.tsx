import type { ReactNode } from 'react';

import { useBackendAddress } from '@/hooks/use-backend-address';
import { useLocale } from '@/hooks/use-locale';

import { Banner } from '../ui/banner';

export function NoAddressBanner(): ReactNode {
  const { t } = useLocale();
  const address = useBackendAddress();
  if (address !== null) return null;
  return (
    <Banner
      icon="unsynced"
      message={t('status.noAddressHint')}
      actions={[{ label: t('status.setAddress'), href: '/settings/backend' }]}
    />
  );
}
