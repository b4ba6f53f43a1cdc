import type { ReactNode } from 'react';

import { useLeftoverCopies } from '@/hooks/alarms/use-alarms';
import { useBackendAddress } from '@/hooks/use-backend-address';
import { useLocale } from '@/hooks/use-locale';
import { listed } from '@/i18n/text';
import { withoutCopy } from '@/stores/alarms/alarm-book';
import { alarmsStore, retrySync } from '@/stores/alarms/alarms';

import { Banner } from '../ui/banner';

/** Owns up to alarms that a backend has not yet confirmed as deleted. */
export function LeftoverBanners(): ReactNode {
  const { t } = useLocale();
  const current = useBackendAddress();
  const copies = useLeftoverCopies();
  const elsewhere = copies.filter(({ address }) => address !== current);
  const deletedCount = copies.length - elsewhere.length;
  const retry = { label: t('common.retry'), onPress: retrySync };

  // An old backend may be gone for good, and then it will never confirm.
  function stopTrying(): void {
    for (const copy of elsewhere) void alarmsStore.change(withoutCopy(copy));
  }

  return (
    <>
      {deletedCount > 0 && (
        <Banner
          icon="unsynced"
          message={t('alarms.deleted', { count: deletedCount })}
          actions={[retry]}
        />
      )}
      {elsewhere.length > 0 && (
        <Banner
          icon="unsynced"
          message={t('alarms.leftBehind', {
            address: listed(...new Set(elsewhere.map(({ address }) => address))),
          })}
          actions={[retry, { label: t('alarms.stopTrying'), onPress: stopTrying }]}
        />
      )}
    </>
  );
}
