import * as v from 'valibot';

import { LAKE_IDS } from '@/domain/lakes';

import { instant, orNull } from '../schemas';

const notificationData = v.fallback(
  v.object({
    alarmId: orNull(v.string()),
    lakeId: orNull(v.picklist(LAKE_IDS)),
    firedAt: orNull(instant),
  }),
  { alarmId: null, lakeId: null, firedAt: null },
);

/** A backend may leave out any of it. */
export function readNotificationData(data: unknown): v.InferOutput<typeof notificationData> {
  return v.parse(notificationData, data);
}
