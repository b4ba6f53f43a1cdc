import pLimit, { type LimitFunction } from 'p-limit';

import type { AlarmApi } from '@/services/backend/alarm-api';
import type { PushService } from '@/services/push/push-service';
import type { AlarmBook, BackendCopy } from '@/services/storage/alarms-format';

import type { SavedStore } from '../saved-store';
import { findCopy, withCopy, withFiring, withoutCopy } from './alarm-book';
import { isSynced, leftoverCopies, wantedCopy, type Delivery } from './backend-copies';

/** Brings the backends in line with the alarms. Whatever fails stays noted for the next call. */
type AlarmSync = (delivery: Delivery) => Promise<void>;

export function createAlarmSync(
  store: SavedStore<AlarmBook>,
  api: AlarmApi,
  push: Pick<PushService, 'register' | 'unregister'>,
  newInstallId: () => string,
): AlarmSync {
  const book = (): AlarmBook => store.getState().data;
  const queues = new Map<string, LimitFunction>();
  let delivery: Delivery;

  /** Jobs with one key run in order. Each reads the latest state, so one waiting job is enough. */
  async function inTurn(key: string, job: () => Promise<void>): Promise<void> {
    const queue = queues.get(key) ?? pLimit(1);
    queues.set(key, queue);
    if (queue.pendingCount === 0) await Promise.allSettled([queue(job)]);
  }

  async function send(copy: BackendCopy): Promise<void> {
    // Noted first: if the reply is lost or the app killed, the backend may still have taken it.
    if (!(await store.change(withCopy(copy)))) return;
    const { id } = copy.body;
    const firedAt = await api.put(copy.address, copy.body, copy.language);
    if (findCopy(book(), copy.address, id) === copy) {
      await store.change(withCopy({ ...copy, isConfirmed: true }));
    }
    if (firedAt !== null) await store.change(withFiring(id, firedAt));
  }

  async function remove(copy: BackendCopy): Promise<void> {
    if (!(await store.change(withCopy({ ...copy, isConfirmed: false })))) return;
    await api.remove(copy.address, copy.body);

    // Two addresses may be one backend, and then this has also deleted the alarm's current copy.
    const { id } = copy.body;
    await store.change((current) => ({
      ...current,
      copies: withoutCopy(copy)(current).copies.map((each) =>
        each.body.id === id ? { ...each, isConfirmed: false } : each,
      ),
    }));
    if (delivery.address !== null) void syncCopy(delivery.address, id);
  }

  function syncCopy(address: string, id: string): Promise<void> {
    return inTurn(`${address} ${id}`, async () => {
      const known = findCopy(book(), address, id);
      if (known && leftoverCopies(book(), delivery.address).includes(known)) return remove(known);

      const alarm = book().alarms.find((each) => each.id === id);
      if (!alarm || isSynced(alarm, book(), delivery, Date.now())) return;
      const wanted = wantedCopy(alarm, book(), delivery, Date.now());
      if (wanted?.address === address) await send(wanted);
    });
  }

  async function syncCopies(): Promise<void> {
    const { address } = delivery;
    await Promise.all([
      ...leftoverCopies(book(), address).map((copy) => syncCopy(copy.address, copy.body.id)),
      ...(address === null ? [] : book().alarms.map(({ id }) => syncCopy(address, id))),
    ]);
  }

  async function register(): Promise<void> {
    if (delivery.permission !== 'granted') return;
    const pushToken = await push.register();
    if (pushToken === null || (pushToken === book().pushToken && book().installId !== null)) return;
    const installId = book().installId ?? newInstallId();
    await store.change((current) => ({ ...current, installId, pushToken }));
    void syncCopies();
  }

  async function unregister(): Promise<void> {
    const { copies, pushToken } = book();
    if (pushToken === null || copies.length > 0) return;
    // Forgotten first, so that a dead token is never sent with a later alarm.
    if (await store.change((current) => ({ ...current, pushToken: null }))) await push.unregister();
  }

  const syncRegistration = (): Promise<void> =>
    inTurn('push', () => (book().alarms.length > 0 ? register() : unregister()));

  return async (latest) => {
    delivery = latest;
    if (!store.getState().isLoaded) return;
    await Promise.all([syncCopies(), syncRegistration()]);
    if (book().alarms.length === 0) await syncRegistration();
  };
}
