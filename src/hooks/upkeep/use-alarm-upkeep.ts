import { randomUUID } from 'expo-crypto';
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { alarmApi } from '@/services/backend/alarm-api';
import { cachedModels, onReply } from '@/services/cache/weather-cache';
import { lockChanges } from '@/stores/alarms/alarm-book';
import { createAlarmSync } from '@/stores/alarms/alarm-sync';
import { alarmsStore, deliveryStore, notePermission, retrySync } from '@/stores/alarms/alarms';

import { useDelivery } from '../alarms/use-alarms';
import { useServices } from '../use-services';
import { useOnWake } from './use-on-wake';

/** Syncs the alarms whenever they, or anything that they depend on, change. */
export function useAlarmUpkeep(): void {
  const { push } = useServices();
  const [sync] = useState(() => createAlarmSync(alarmsStore, alarmApi, push, randomUUID));
  const delivery = useDelivery();
  const alarms = useStore(alarmsStore, ({ data }) => data.alarms);
  const retries = useStore(deliveryStore, (state) => state.retries);

  useOnWake(() => {
    retrySync();
    void notePermission(push.permissionStatus());
  });

  useEffect(() => {
    if (delivery) void sync(delivery);
  }, [sync, delivery, alarms, retries]);

  useEffect(
    () =>
      onReply('models', (request) => {
        const changes = lockChanges(
          alarmsStore.getState().data,
          request.lakeId,
          cachedModels(request),
        );
        for (const change of changes) void alarmsStore.change(change);
      }),
    [],
  );
}
