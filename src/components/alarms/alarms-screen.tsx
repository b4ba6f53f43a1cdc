import type { ReactNode } from 'react';

import { MAX_ALARMS } from '@/domain/alarm';
import { useAlarms } from '@/hooks/alarms/use-alarms';
import { useLocale } from '@/hooks/use-locale';

import { AlarmCard } from './alarm-card';
import { LeftoverBanners } from './leftover-banners';
import { PermissionBanner } from './permission-banner';
import { HeaderAction } from '../screen/header-action';
import { Screen } from '../screen/screen';
import { ScreenScroll } from '../screen/screen-scroll';
import { NoAddressBanner } from '../status/no-address-banner';
import { Button } from '../ui/button';
import { EmptyState } from '../ui/empty-state';
import { Text } from '../ui/text';

export function AlarmsScreen(): ReactNode {
  const { t } = useLocale();
  const alarms = useAlarms();
  const used = alarms.length;
  const isFull = used >= MAX_ALARMS;
  const add = { icon: 'plus', label: t('alarms.add'), href: '/alarms/new' } as const;
  return (
    <Screen title={t('tabs.alarms')} actions={used > 0 && <HeaderAction {...add} />}>
      <ScreenScroll inTab>
        <NoAddressBanner />
        <PermissionBanner hasAlarms={used > 0} />
        {alarms.map((standing) => (
          <AlarmCard key={standing.alarm.id} {...standing} />
        ))}
        <LeftoverBanners />
        {used === 0 ? (
          <EmptyState title={t('alarms.empty')} hint={t('alarms.emptyHint')} windKn={10}>
            <Button {...add} />
          </EmptyState>
        ) : (
          <Text variant="caption" tone="muted">
            {t(isFull ? 'alarms.full' : 'alarms.count', { used, max: MAX_ALARMS })}
          </Text>
        )}
      </ScreenScroll>
    </Screen>
  );
}
