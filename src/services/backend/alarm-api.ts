import * as v from 'valibot';

import type { AlarmRule, AlarmState } from '@/domain/alarm';
import type { Language } from '@/domain/language';

import { instant } from '../schemas';
import { whenNotFound } from './backend-error';
import { request } from './client';

/** The body of both alarm calls, and all that the backend ever learns about a user. */
export interface AlarmBody extends AlarmRule {
  id: string;
  enabled: boolean;
  state: AlarmState;
  lastFiredAt: string | null;
  installId: string;
  pushToken: string;
}

export interface AlarmApi {
  /** Resolves with the alarm's last firing, if the backend tells it. */
  put(address: string, body: AlarmBody, language: Language): Promise<number | null>;
  remove(address: string, body: AlarmBody): Promise<void>;
}

const putReply = v.object({ lastFiredAt: instant });

const urlOf = ({ id }: AlarmBody): string => `/alarms/${encodeURIComponent(id)}`;

export const alarmApi: AlarmApi = {
  async put(address, body, language) {
    const headers = { 'Accept-Language': language };
    const reply = await request(address, { method: 'PUT', url: urlOf(body), data: body, headers });
    const result = v.safeParse(putReply, reply);
    return result.success ? result.output.lastFiredAt : null;
  },

  async remove(address, body) {
    await request(address, { method: 'DELETE', url: urlOf(body), data: body }).catch(
      whenNotFound(null),
    );
  },
};
