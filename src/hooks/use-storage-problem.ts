import { useStore } from 'zustand';

import { alarmsStore, retrySync } from '@/stores/alarms/alarms';
import type { StorageProblem } from '@/stores/saved-store';
import { settingsStore } from '@/stores/settings';

function resolve(): void {
  void alarmsStore.resolveProblem().then(retrySync);
  void settingsStore.resolveProblem();
}

export function useStorageProblem(): { problem: StorageProblem | null; resolve: () => void } {
  const withAlarms = useStore(alarmsStore, ({ problem }) => problem);
  const withSettings = useStore(settingsStore, ({ problem }) => problem);
  return { problem: withAlarms ?? withSettings, resolve };
}
