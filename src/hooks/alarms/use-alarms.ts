import { useStore } from 'zustand';

import { alarmState, isPaused, type Alarm, type AlarmState } from '@/domain/alarm';
import type { LakeId } from '@/domain/lakes';
import type { PushPermission } from '@/services/push/push-service';
import type { BackendCopy } from '@/services/storage/alarms-format';
import { alarmsStore, deliveryStore, notePermission } from '@/stores/alarms/alarms';
import { isSynced, leftoverCopies, type Delivery } from '@/stores/alarms/backend-copies';
import { settingsStore } from '@/stores/settings';

import { useBackendAddress } from '../use-backend-address';
import { useCurrentHour } from '../use-clock';
import { useLocale } from '../use-locale';
import { useServices } from '../use-services';
import { useSetting } from '../use-settings';

export interface AlarmStanding {
  alarm: Alarm;
  state: AlarmState;
  isSynced: boolean;
  /** Whether the backend may hold some version of it. */
  wasSent: boolean;
}

export function usePermission(): PushPermission | null {
  return useStore(deliveryStore, ({ permission }) => permission);
}

export function useAskPermission(): () => Promise<void> {
  const { push } = useServices();
  const { t } = useLocale();
  return () => notePermission(push.requestPermission(t('alarms.channel')));
}

/** Null while any of it is unknown: syncing on guesses could pause alarms, or move them. */
export function useDelivery(): Delivery | null {
  const address = useBackendAddress();
  const { language } = useLocale();
  const isPro = useSetting('isPro');
  const permission = usePermission();
  const hasSettings = useStore(settingsStore, ({ isLoaded }) => isLoaded);
  return hasSettings && permission ? { address, language, isPro, permission } : null;
}

export function useAlarms(): AlarmStanding[] {
  const book = useStore(alarmsStore, ({ data }) => data);
  const delivery = useDelivery();
  const isPro = useSetting('isPro');
  const mayNotify = (usePermission() ?? 'granted') === 'granted';
  const now = useCurrentHour();
  return book.alarms.map((alarm) => ({
    alarm,
    state: alarmState(alarm, { mayNotify, isPro, now }),
    isSynced: delivery !== null && isSynced(alarm, book, delivery, now),
    wasSent: book.copies.some(({ body }) => body.id === alarm.id),
  }));
}

export function useHasActiveAlarm(lakeId: LakeId): boolean {
  return useAlarms().some(
    (each) =>
      each.alarm.lakeId === lakeId && each.alarm.enabled && each.isSynced && !isPaused(each.state),
  );
}

export function useLeftoverCopies(): BackendCopy[] {
  const book = useStore(alarmsStore, ({ data }) => data);
  return leftoverCopies(book, useBackendAddress());
}
