import type { ReactNode } from 'react';
import { Linking, Platform } from 'react-native';

import { useAskPermission, usePermission } from '@/hooks/alarms/use-alarms';
import { useLocale } from '@/hooks/use-locale';

import { Banner } from '../ui/banner';

export function PermissionBanner({ hasAlarms }: { hasAlarms: boolean }): ReactNode {
  const { t } = useLocale();
  const permission = usePermission();
  const ask = useAskPermission();
  const off = { icon: 'bellOff', message: t('alarms.permission.off') } as const;

  if (permission === 'unsupported')
    return <Banner {...off} message={t('alarms.permission.unsupported')} />;
  if (!hasAlarms || permission === null || permission === 'granted') return null;
  // The system settings have no switch for an app that has never asked.
  if (permission === 'undetermined') {
    return (
      <Banner
        {...off}
        actions={[{ label: t('alarms.permission.allow'), onPress: () => void ask() }]}
      />
    );
  }
  if (Platform.OS === 'web') return <Banner {...off} hint={t('alarms.permission.directions')} />;
  return (
    <Banner
      {...off}
      actions={[
        { label: t('alarms.permission.openSettings'), onPress: () => void Linking.openSettings() },
      ]}
    />
  );
}
