import * as v from 'valibot';

import { ALARM_STATES, MAX_ALARM_KN, MIN_ALARM_KN } from '@/domain/alarm';
import { LAKE_IDS } from '@/domain/lakes';
import type { AlarmBody } from '@/services/backend/alarm-api';
import { between, identifier, wholeBetween } from '@/services/schemas';

/** Strict, so that a field that the app should not send fails the tests. */
export const alarmBody: v.GenericSchema<unknown, AlarmBody> = v.strictObject({
  installId: v.pipe(v.string(), v.uuid()),
  pushToken: v.string(),
  id: v.pipe(v.string(), v.uuid()),
  lakeId: v.picklist(LAKE_IDS),
  minWindKn: between(MIN_ALARM_KN, MAX_ALARM_KN),
  maxGustKn: v.nullable(v.number()),
  dirFrom: v.nullable(wholeBetween(0, 359)),
  dirTo: v.nullable(wholeBetween(0, 359)),
  startHour: wholeBetween(0, 23),
  endHour: wholeBetween(1, 24),
  weekdays: v.pipe(v.array(wholeBetween(1, 7)), v.nonEmpty()),
  modelId: identifier,
  enabled: v.boolean(),
  state: v.picklist(ALARM_STATES),
  lastFiredAt: v.nullable(v.pipe(v.string(), v.isoTimestamp())),
});
