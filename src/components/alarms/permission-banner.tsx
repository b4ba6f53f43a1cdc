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

  // iOS's settings have no switch for an app that has never asked.
  const allow =
    permission === 'undetermined'
      ? [{ label: t('alarms.permission.allow'), onPress: () => void ask() }]
      : [];
  const openSettings = {
    label: t('alarms.permission.openSettings'),
    onPress: () => void Linking.openSettings(),
  };
  return Platform.OS === 'web' ? (
    <Banner {...off} hint={t('alarms.permission.directions')} actions={allow} />
  ) : (
    <Banner {...off} actions={[...allow, openSettings]} />
  );
}
