import { CONSENSUS, laterFiring, MAX_ALARMS, type Alarm, type AlarmRule } from '@/domain/alarm';
import type { LakeId } from '@/domain/lakes';
import type { ForecastModel } from '@/domain/models';
import type { AlarmBook, BackendCopy } from '@/services/storage/alarms-format';

/** The changes that can be made to the alarms, each as a pure function. */
type BookChange = (book: AlarmBook) => AlarmBook;

function withAlarm(id: string, changes: (alarm: Alarm) => Partial<Alarm>): BookChange {
  return (book) => ({
    ...book,
    alarms: book.alarms.map((alarm) => (alarm.id === id ? { ...alarm, ...changes(alarm) } : alarm)),
  });
}

/** Adds or replaces by id, so that saving twice makes one alarm. An edit keeps the last firing. */
export function withRule(rule: AlarmRule & Pick<Alarm, 'id' | 'needsPro'>): BookChange {
  return (book) => {
    if (book.alarms.some(({ id }) => id === rule.id)) {
      return withAlarm(rule.id, () => ({ ...rule, enabled: true }))(book);
    }
    if (book.alarms.length >= MAX_ALARMS) return book;
    return {
      ...book,
      alarms: [...book.alarms, { ...rule, enabled: true, lastFiredAt: null }],
    };
  };
}

export function withEnabled(id: string, enabled: boolean): BookChange {
  return withAlarm(id, () => ({ enabled }));
}

export function withFiring(id: string, firedAt: number): BookChange {
  return withAlarm(id, ({ lastFiredAt }) => ({ lastFiredAt: laterFiring(lastFiredAt, firedAt) }));
}

export function withoutAlarm(id: string): BookChange {
  return (book) => ({ ...book, alarms: book.alarms.filter((alarm) => alarm.id !== id) });
}

/** Null when the list does not tell. */
export function needsPro(modelId: string, models: readonly ForecastModel[]): boolean | null {
  if (modelId === CONSENSUS) return true;
  const model = models.find(({ id }) => id === modelId);
  return model ? !model.isFree : null;
}

/** The changes that follow a backend moving models into or out of Pro. */
export function lockChanges(
  { alarms }: AlarmBook,
  lakeId: LakeId,
  models: readonly ForecastModel[],
): BookChange[] {
  return alarms
    .filter(
      (alarm) => alarm.lakeId === lakeId && needsPro(alarm.modelId, models) === !alarm.needsPro,
    )
    .map((alarm) => withAlarm(alarm.id, () => ({ needsPro: !alarm.needsPro })));
}

export function findCopy(book: AlarmBook, address: string, id: string): BackendCopy | undefined {
  return book.copies.find((copy) => copy.address === address && copy.body.id === id);
}

export function withoutCopy({ address, body }: BackendCopy): BookChange {
  return (book) => {
    const known = findCopy(book, address, body.id);
    return { ...book, copies: book.copies.filter((copy) => copy !== known) };
  };
}

export function withCopy(copy: BackendCopy): BookChange {
  return (book) => ({ ...book, copies: [...withoutCopy(copy)(book).copies, copy] });
}
