import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { isPaused, type Alarm } from '@/domain/alarm';
import { alarmOutlook } from '@/domain/alarm-outlook';
import type { AlarmStanding } from '@/hooks/alarms/use-alarms';
import { useWatchedForecasts } from '@/hooks/alarms/use-watched-forecasts';
import { useCurrentHour } from '@/hooks/use-clock';
import { useLocale } from '@/hooks/use-locale';
import { outlookPhrase } from '@/i18n/alarm-phrases';
import { retrySync } from '@/stores/alarms/alarms';
import { SPACE } from '@/theme/metrics';
import { usePalette } from '@/theme/theme';

import { StatusLine, type StatusLineProps } from './status-line';
import { Button, type ButtonProps } from '../ui/button';
import { CardFoot } from '../ui/card';

interface FootProps extends StatusLineProps {
  tint?: 'pinkTint' | 'yellowTint';
  action?: Pick<ButtonProps, 'label' | 'href' | 'onPress'>;
}

function Foot({ tint, action, ...line }: FootProps): ReactNode {
  const palette = usePalette();
  return (
    <CardFoot tint={tint && palette[tint]}>
      <StatusLine {...line} />
      {action && <Button pill look="link" style={styles.action} {...action} />}
    </CardFoot>
  );
}

function Outlook({ alarm }: { alarm: Alarm }): ReactNode {
  const locale = useLocale();
  const { t } = locale;
  const now = useCurrentHour();
  const { forecasts, modelFault } = useWatchedForecasts(alarm.lakeId, alarm.modelId);
  const outlook = alarmOutlook(alarm, forecasts, now);
  if (modelFault === 'missing')
    return <Foot tint="yellowTint" icon="warning" lead={t('alarms.status.modelMissing')} />;
  if (modelFault === 'noGusts' && alarm.maxGustKn !== null) {
    return <Foot tint="yellowTint" icon="warning" lead={t('editor.problems.modelHasNoGusts')} />;
  }
  if (!outlook) return <Foot icon="bell" lead={t('alarms.status.watching')} />;
  return (
    <Foot
      tint={outlook.match ? 'pinkTint' : undefined}
      icon="bell"
      {...outlookPhrase(locale, outlook, 'alarms.status.match', now)}
    />
  );
}

/** One line that tells whether the alarm will ring. An alarm that is safely off needs none. */
export function AlarmStatus({ alarm, state, isSynced, wasSent }: AlarmStanding): ReactNode {
  const { t, format } = useLocale();
  const retry = { label: t('alarms.retry'), onPress: retrySync };
  const mayStillRing = !isSynced && wasSent ? t('alarms.status.offUnsynced') : undefined;

  if (!alarm.enabled) {
    return (
      mayStillRing && <Foot tint="yellowTint" icon="unsynced" lead={mayStillRing} action={retry} />
    );
  }
  if (isPaused(state)) {
    const needsPro = state === 'paused_pro';
    return (
      <Foot
        tint="yellowTint"
        icon={needsPro ? 'lock' : 'bellOff'}
        lead={t(`alarms.status.${state}`)}
        detail={mayStillRing}
        action={
          needsPro
            ? {
                label: t('alarms.getPro'),
                href: { pathname: '/pro', params: { modelId: alarm.modelId } },
              }
            : undefined
        }
      />
    );
  }
  if (!isSynced)
    return (
      <Foot tint="yellowTint" icon="unsynced" lead={t('alarms.status.unsynced')} action={retry} />
    );
  if (state === 'triggered_today') {
    return (
      <Foot
        icon="check"
        lead={t('alarms.status.rang', { time: format.clock(alarm.lastFiredAt ?? 0) })}
      />
    );
  }
  return <Outlook alarm={alarm} />;
}

const styles = StyleSheet.create({ action: { marginVertical: -SPACE.sm } });
