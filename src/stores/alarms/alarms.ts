import { createStore } from 'zustand';

import type { PushPermission } from '@/services/push/push-service';
import { alarmsFormat } from '@/services/storage/alarms-format';
import { savedDocument } from '@/services/storage/saved-document';

import { createSavedStore } from '../saved-store';

export const alarmsStore = createSavedStore(savedDocument(alarmsFormat));

interface DeliveryState {
  /** Null until the system has been asked. */
  permission: PushPermission | null;
  /** Counts the occasions to try the sync again although nothing has changed. */
  retries: number;
}

export const deliveryStore = createStore<DeliveryState>(() => ({ permission: null, retries: 0 }));

export function retrySync(): void {
  deliveryStore.setState(({ retries }) => ({ retries: retries + 1 }));
}

/** Records the system's answer. A question that fails leaves the last answer standing. */
export async function notePermission(question: Promise<PushPermission>): Promise<void> {
  const permission = await question.catch(
    () => deliveryStore.getState().permission ?? 'undetermined',
  );
  deliveryStore.setState({ permission });
}
