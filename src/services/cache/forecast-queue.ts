import pLimit, { type LimitFunction } from 'p-limit';

import type { LakeId } from '@/domain/lakes';

import { BackendError } from '../backend/backend-error';

interface Queue {
  inTurn: LimitFunction;
  outages: number;
}

const AT_ONCE_PER_LAKE = 2;

const newQueue = (): Queue => ({ inTurn: pLimit(AT_ONCE_PER_LAKE), outages: 0 });
const queues: Record<LakeId, Queue> = {
  biel: newQueue(),
  neuchatel: newQueue(),
  murten: newQueue(),
};

/** Waiting here, a request does not use up its ten seconds queueing for a connection. */
export function queueForecast<Data>(
  lakeId: LakeId,
  signal: AbortSignal,
  load: () => Promise<Data>,
): Promise<Data> {
  const queue = queues[lakeId];
  const { outages } = queue;
  return queue.inTurn(() => {
    // The signal tells of a model that was locked, or an address that changed, during the wait.
    if (signal.aborted || queue.outages > outages) throw new BackendError('unreachable');
    return load();
  });
}

/** Spares the waiting forecasts from timing out one after another. */
export function dropWaitingForecasts(lakeId: LakeId): void {
  queues[lakeId].outages += 1;
}
