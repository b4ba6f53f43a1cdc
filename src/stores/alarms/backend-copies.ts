import { alarmState, isPaused, type Alarm } from '@/domain/alarm';
import type { Language } from '@/domain/language';
import type { PushPermission } from '@/services/push/push-service';
import type { AlarmBook, BackendCopy } from '@/services/storage/alarms-format';

import { findCopy } from './alarm-book';

/** Everything outside the alarms that decides what a backend should hold. */
export interface Delivery {
  address: string | null;
  language: Language;
  isPro: boolean;
  permission: PushPermission;
}

/** What the backend should hold for an alarm. Null while there is no way to send it. */
export function wantedCopy(
  alarm: Alarm,
  { installId, pushToken }: AlarmBook,
  { address, language, isPro, permission }: Delivery,
  now: number,
): BackendCopy | null {
  if (address === null || installId === null || pushToken === null) return null;
  const state = alarmState(alarm, { mayNotify: permission === 'granted', isPro, now });
  return {
    address,
    language,
    isConfirmed: false,
    // Field by field, so that nothing local can ever slip into a request.
    body: {
      installId,
      pushToken,
      id: alarm.id,
      lakeId: alarm.lakeId,
      minWindKn: alarm.minWindKn,
      maxGustKn: alarm.maxGustKn,
      dirFrom: alarm.dirFrom,
      dirTo: alarm.dirTo,
      startHour: alarm.startHour,
      endHour: alarm.endHour,
      weekdays: alarm.weekdays,
      modelId: alarm.modelId,
      enabled: alarm.enabled && !isPaused(state),
      state,
      lastFiredAt: alarm.lastFiredAt === null ? null : new Date(alarm.lastFiredAt).toISOString(),
    },
  };
}

/** The backend owns the firing and the state that follows from it, so neither is news to it. */
function saySame(a: BackendCopy, b: BackendCopy): boolean {
  const fields = Object.keys(a.body).filter((key) => key !== 'state' && key !== 'lastFiredAt');
  return (
    a.language === b.language && JSON.stringify(a.body, fields) === JSON.stringify(b.body, fields)
  );
}

export function isSynced(alarm: Alarm, book: AlarmBook, delivery: Delivery, now: number): boolean {
  const wanted = wantedCopy(alarm, book, delivery, now);
  if (!wanted) return false;
  const known = findCopy(book, wanted.address, alarm.id);
  return known?.isConfirmed === true && saySame(known, wanted);
}

/** Copies that a backend should no longer hold, and that may ring until it confirms so. */
export function leftoverCopies(
  { alarms, copies }: AlarmBook,
  address: string | null,
): BackendCopy[] {
  return copies.filter(
    (copy) => copy.address !== address || !alarms.some(({ id }) => id === copy.body.id),
  );
}
