import { useRouter } from 'expo-router';
import { useEffect } from 'react';

import type { LakeId } from '@/domain/lakes';
import { readNotificationData } from '@/services/push/notification-data';
import type { PushMessage } from '@/services/push/push-service';
import { withFiring } from '@/stores/alarms/alarm-book';
import { alarmsStore, retrySync } from '@/stores/alarms/alarms';

import { useServices } from '../use-services';

/** Notes that an alarm rang, and returns its lake where the message tells. */
function noteFiring({ data, receivedAt }: PushMessage): LakeId | null {
  const { alarmId, lakeId, firedAt } = readNotificationData(data);
  const alarm = alarmsStore.getState().data.alarms.find(({ id }) => id === alarmId);
  if (alarm) void alarmsStore.change(withFiring(alarm.id, firedAt ?? receivedAt));
  return lakeId ?? alarm?.lakeId ?? null;
}

export function useNotifications(): void {
  const { push } = useServices();
  const router = useRouter();

  useEffect(
    () =>
      push.listen({
        onReceived: noteFiring,
        onOpened(message) {
          const lakeId = noteFiring(message);
          if (lakeId) router.navigate(`/lake/${lakeId}`);
          else router.dismissTo('/');
        },
        onToken(token) {
          // This fires for every fetch of the token, the sync's own included.
          const { pushToken } = alarmsStore.getState().data;
          if (pushToken !== null && token !== pushToken) retrySync();
        },
      }),
    [push, router],
  );
}
