import { savedDocument } from '@/services/storage/saved-document';
import { settingsFormat, type Settings } from '@/services/storage/settings-format';

import { createSavedStore } from './saved-store';

export const settingsStore = createSavedStore(savedDocument(settingsFormat));

/** A failed save is reported by the store's `problem`, which the storage notice shows. */
export function changeSettings(changes: Partial<Settings>): void {
  void settingsStore.change((settings) => ({ ...settings, ...changes }));
}
