import { randomUUID } from 'node:crypto';
import { setImmediate as settle } from 'node:timers/promises';

import { alarmsFormat } from '@/services/storage/alarms-format';
import { createAlarmSync } from '@/stores/alarms/alarm-sync';
import { createSavedStore } from '@/stores/saved-store';

/** The real store and sync, between a device and backends whose every answer the test decides. */
export async function createSyncWorld() {
  const shared = new Map();
  const backends = { a: shared, alias: shared, b: new Map() };
  const device = { token: 'one', isFull: false, disk: {}, calls: [] };
  const delivery = { address: 'a', language: 'en', isPro: true, permission: 'granted' };
  let pending = [];
  let app;

  const send = (body, apply) =>
    new Promise((resolve, reject) => pending.push({ body, apply, resolve, reject }));
  const api = {
    put(address, body, language) {
      const { installId, id, minWindKn, enabled, pushToken } = body;
      return send(body, () =>
        backends[address].set(`${installId} ${id}`, { minWindKn, enabled, pushToken, language }),
      );
    },
    remove: (address, body) =>
      send(body, () => backends[address].delete(`${body.installId} ${body.id}`)),
  };
  const push = {
    register: async () => device.calls.push('register') && device.token,
    unregister: async () => device.calls.push('unregister'),
  };
  const document = {
    defaults: alarmsFormat.read({}).data,
    load: async () => alarmsFormat.read(device.disk),
    async save(data) {
      if (device.isFull) throw new Error('Storage is full');
      device.disk = structuredClone(data);
    },
  };

  function sync(changes?) {
    app.sync({ ...Object.assign(delivery, changes) });
    return settle();
  }

  /** Kills the app: what was on its way still arrives, but no reply does. */
  async function restart() {
    for (const { apply } of pending) apply?.();
    pending = [];
    const store = createSavedStore(document);
    app = { store, sync: createAlarmSync(store, api, push, randomUUID) };
    await store.load();
    await sync();
  }

  /** "lost" reaches the backend and fails; "late" reaches it now and is answered afterwards. */
  function answer(index, fate) {
    const request = pending[index % pending.length];
    if (!request) return;
    if (fate !== 'refused') request.apply?.();
    request.apply = null;
    if (fate === 'late') return;
    pending = pending.filter((each) => each !== request);
    if (fate === 'ok') request.resolve(null);
    else request.reject(new Error(fate));
    return settle();
  }

  await restart();
  return {
    backends,
    device,
    delivery,
    sync,
    restart,
    answer,
    book: () => app.store.getState().data,
    inFlight: () => pending.map(({ body }) => body.minWindKn),
    change: (update) => app.store.change(update).then(() => sync()),
    async answerAll() {
      while (pending.length > 0) await answer(0, 'ok');
    },
  };
}
