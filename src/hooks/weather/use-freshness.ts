import { useState, useSyncExternalStore } from 'react';
import { useStore } from 'zustand';

import {
  outdatedSince,
  queryClient,
  refreshNow,
  type RequestFilter,
} from '@/services/cache/weather-cache';
import { deviceStore } from '@/stores/device';

export interface Refresh {
  isRefreshing: boolean;
  refresh: () => void;
}

export function useRefresh(filter: RequestFilter): Refresh {
  const [isRefreshing, setIsRefreshing] = useState(false);
  const refresh = (): void => {
    setIsRefreshing(true);
    void refreshNow(filter).then(() => setIsRefreshing(false));
  };
  return { isRefreshing, refresh };
}

function subscribeToCache(onChange: () => void): () => void {
  // A screen that opens adds dozens of observers at once, and one look covers them all.
  let timer: ReturnType<typeof setTimeout> | undefined;
  return queryClient.getQueryCache().subscribe(() => {
    timer ??= setTimeout(() => {
      timer = undefined;
      onChange();
    });
  });
}

/** The time for the "as of" stamp, or null while everything on screen is current. */
export function useOutdatedSince(filter: RequestFilter): number | null {
  const { now, isOffline } = useStore(deviceStore);
  return useSyncExternalStore(subscribeToCache, () => outdatedSince(filter, isOffline, now));
}
