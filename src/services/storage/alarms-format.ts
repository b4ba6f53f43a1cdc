import * as v from 'valibot';

import { ALARM_STATES, MAX_ALARM_KN, MIN_ALARM_KN, type Alarm } from '@/domain/alarm';
import { DEFAULT_RULE } from '@/domain/alarm-draft';
import { LAKE_IDS } from '@/domain/lakes';
import { LANGUAGES, type Language } from '@/domain/language';
import { distinctById } from '@/domain/lists';

import type { AlarmBody } from '../backend/alarm-api';
import {
  between,
  epochMs,
  finite,
  goodRecords,
  identifier,
  orNull,
  wholeBetween,
} from '../schemas';
import type { SavedFormat } from './saved-document';

/** An alarm that a backend may hold. It is noted before it is sent, and until it is deleted. */
export interface BackendCopy {
  address: string;
  body: AlarmBody;
  language: Language;
  isConfirmed: boolean;
}

export interface AlarmBook {
  /** Made with the first token. It lives here so that damaged settings cannot orphan alarms. */
  installId: string | null;
  pushToken: string | null;
  alarms: Alarm[];
  copies: BackendCopy[];
}

const sharedFields = {
  id: identifier,
  lakeId: v.picklist(LAKE_IDS),
  modelId: identifier,
  minWindKn: v.fallback(between(MIN_ALARM_KN, MAX_ALARM_KN), DEFAULT_RULE.minWindKn),
  maxGustKn: orNull(finite),
  dirFrom: orNull(wholeBetween(0, 359)),
  dirTo: orNull(wholeBetween(0, 359)),
  startHour: v.fallback(wholeBetween(0, 23), 0),
  endHour: v.fallback(wholeBetween(1, 24), 24),
  weekdays: v.fallback(v.pipe(v.array(wholeBetween(1, 7)), v.nonEmpty()), DEFAULT_RULE.weekdays),
  enabled: v.fallback(v.boolean(), false),
};

const alarm = v.object({
  ...sharedFields,
  lastFiredAt: orNull(epochMs),
  needsPro: v.fallback(v.boolean(), false),
});

const copy = v.object({
  address: v.string(),
  body: v.object({
    ...sharedFields,
    state: v.fallback(v.picklist(ALARM_STATES), 'active'),
    lastFiredAt: orNull(v.string()),
    installId: identifier,
    pushToken: v.string(),
  }),
  language: v.fallback(v.picklist(LANGUAGES), 'en'),
  isConfirmed: v.fallback(v.boolean(), false),
});

const asList = (value: unknown): unknown[] => (value === undefined ? [] : [value].flat());

export const alarmsFormat: SavedFormat<AlarmBook> = {
  key: 'tribise.alarms',
  version: 1,
  read(stored) {
    const alarms = distinctById(goodRecords(alarm, asList(stored.alarms)));
    const copies = goodRecords(copy, asList(stored.copies));
    return {
      data: {
        installId:
          v.parse(orNull(identifier), stored.installId) ?? copies[0]?.body.installId ?? null,
        pushToken: v.parse(orNull(v.string()), stored.pushToken),
        alarms,
        copies,
      },
      isWhole:
        alarms.length === asList(stored.alarms).length &&
        copies.length === asList(stored.copies).length,
    };
  },
};
