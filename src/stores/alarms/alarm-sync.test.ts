import fc from 'fast-check';
import { expect, it } from 'vitest';

import { withEnabled, withoutAlarm, withRule } from './alarm-book';
import { isSynced } from './backend-copies';
import { alarm, NOW } from '../../../test/replies';
import { createSyncWorld } from '../../../test/sync-world';

const slot = fc.nat(2);
const step = (name, ...values) => fc.tuple(fc.constant(name), ...values);

const STEPS = fc.oneof(
  { weight: 4, arbitrary: step('save', slot, fc.integer({ min: 1, max: 60 }), fc.boolean()) },
  { weight: 2, arbitrary: step('toggle', slot, fc.boolean()) },
  { weight: 2, arbitrary: step('remove', slot) },
  {
    weight: 8,
    arbitrary: step('answer', fc.nat(5), fc.constantFrom('ok', 'ok', 'refused', 'lost', 'late')),
  },
  // "a" and "alias" are two addresses of one backend.
  step('set', fc.record({ address: fc.constantFrom('a', 'alias', 'b') })),
  step('set', fc.record({ language: fc.constantFrom('de', 'en'), isPro: fc.boolean() })),
  step('set', fc.record({ permission: fc.constantFrom('granted', 'denied') })),
  step('token', fc.constantFrom(null, 'one', 'two')),
  step('storage', fc.boolean()),
  step('restart'),
);

function act(world, [name, ...values]) {
  return {
    save: (number, minWindKn, needsPro) =>
      world.change(withRule(alarm(number, { minWindKn, needsPro }))),
    toggle: (number, isOn) => world.change(withEnabled(alarm(number).id, isOn)),
    remove: (number) => world.change(withoutAlarm(alarm(number).id)),
    answer: world.answer,
    set: world.sync,
    token: (token) => Object.assign(world.device, { token }) && world.sync(),
    storage: (isFull) => Object.assign(world.device, { isFull }),
    restart: world.restart,
  }[name](...values);
}

it('leaves the backend with exactly the user’s alarms once the network is back', async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.array(STEPS, { minLength: 10, maxLength: 50, size: 'max' }),
      async (steps) => {
        const world = await createSyncWorld();
        for (const each of steps) await act(world, each);

        Object.assign(world.device, { token: world.device.token ?? 'one', isFull: false });
        await world.answerAll();
        await world.sync({ permission: 'granted' });
        await world.answerAll();

        const book = world.book();
        const { address, language, isPro } = world.delivery;
        const wanted = book.alarms.map(({ id, minWindKn, enabled, needsPro }) => [
          `${book.installId} ${id}`,
          {
            minWindKn,
            enabled: enabled && (isPro || !needsPro),
            pushToken: world.device.token,
            language,
          },
        ]);
        expect(world.backends[address]).toEqual(new Map(wanted));
        expect(world.backends[address === 'b' ? 'a' : 'b']).toEqual(new Map());
        expect(book.alarms.filter((each) => !isSynced(each, book, world.delivery, NOW))).toEqual(
          [],
        );
        expect(book.copies).toHaveLength(book.alarms.length);
        expect(book.pushToken === null).toBe(book.alarms.length === 0);
      },
    ),
    { numRuns: 3000 },
  );
});

it('sends an alarm’s writes in order, while a stuck one holds up no other', async () => {
  const world = await createSyncWorld();
  for (const minWindKn of [10, 11, 12]) await world.change(withRule(alarm(1, { minWindKn })));
  await world.change(withRule(alarm(2, { minWindKn: 20 })));
  expect(world.inFlight()).toEqual([10, 20]);
  await world.answer(1, 'ok');
  await world.answer(0, 'ok');
  expect(world.inFlight()).toEqual([12]);
});

it('asks for no token before the first alarm, and unregisters after the last confirmed delete', async () => {
  const world = await createSyncWorld();
  expect(world.device.calls).toEqual([]);
  await world.change(withRule(alarm()));
  await world.answerAll();
  await world.change(withoutAlarm(alarm().id));
  await world.answer(0, 'lost');
  expect(world.device.calls).toEqual(['register']);
  await world.sync();
  await world.answerAll();
  expect(world.device.calls).toEqual(['register', 'unregister']);
});

it('holds ten alarms at most', async () => {
  const world = await createSyncWorld();
  for (let number = 0; number < 11; number++) await world.change(withRule(alarm(number)));
  expect(world.book().alarms).toHaveLength(10);
});
