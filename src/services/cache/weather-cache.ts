import AsyncStorage from '@react-native-async-storage/async-storage';
import { experimental_createQueryPersister } from '@tanstack/query-persist-client-core';
import { noop, QueryCache, QueryClient, type Query } from '@tanstack/react-query';

import { openModels, type ForecastModel } from '@/domain/models';

import { readSavedReply } from './saved-reply';
import {
  FRESH_FOR,
  modelsQuery,
  requestOf,
  type Topic,
  type WeatherRequest,
} from './weather-queries';

/** Matches the requests that have all of these fields. */
export type RequestFilter = Partial<WeatherRequest>;

const PREFIX = 'tribise.cache';

// Storage failures are ignored throughout: the cache only ever saves a request.
const persister = experimental_createQueryPersister({
  prefix: PREFIX,
  maxAge: Infinity,
  deserialize: readSavedReply,
  storage: {
    getItem: (key) => AsyncStorage.getItem(key),
    setItem: (key, value: string) => AsyncStorage.setItem(key, value),
    removeItem: (key) => AsyncStorage.removeItem(key),
    async entries() {
      const keys = await AsyncStorage.getAllKeys();
      const entries = await AsyncStorage.multiGet(keys.filter((key) => key.startsWith(PREFIX)));
      return entries.map(([key, value]): [string, string] => [key, value ?? '']);
    },
  },
});

export const queryClient = new QueryClient({
  queryCache: new QueryCache({
    onSuccess: (_, query) => void persister.persistQuery(query as Query).catch(noop),
  }),
  defaultOptions: {
    queries: {
      gcTime: Infinity,
      // A phone that reports no internet may still reach a backend on its own network.
      networkMode: 'always',
      // `refreshDue` takes the place of these.
      retry: false,
      retryOnMount: false,
      refetchOnWindowFocus: false,
    },
  },
});

export function restoreCache(): Promise<void> {
  return persister.restoreQueries(queryClient).catch(noop);
}

export function cachedModels({ address, lakeId }: WeatherRequest): ForecastModel[] {
  return queryClient.getQueryData(modelsQuery(address, lakeId).queryKey) ?? [];
}

/** Calls back after each good reply on a topic. Returns the function that stops it. */
export function onReply(topic: Topic, callback: (request: WeatherRequest) => void): () => void {
  return queryClient.getQueryCache().subscribe((event) => {
    const request = requestOf(event.query);
    const isReply = event.type === 'updated' && event.action.type === 'success';
    if (isReply && request.topic === topic) callback(request);
  });
}

/** Asks again for what is on screen, however fresh it is. */
export function refreshNow(filter: RequestFilter): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: [filter] }, { cancelRefetch: false });
}

/** Asks again for what is on screen and has failed or run out. */
export function refreshDue(): Promise<void> {
  const isDue = (query: Query): boolean =>
    query.state.status === 'error' || query.isStaleByTime(FRESH_FOR[requestOf(query).topic]);
  return queryClient.refetchQueries({ type: 'active', predicate: isDue }, { cancelRefetch: false });
}

/** Drops other backends' replies, and the forecasts of models that are locked or gone. */
export function pruneCache(currentAddress: string | null, isPro: boolean): void {
  const isObsolete = (query: Query): boolean => {
    const request = requestOf(query);
    if (request.address !== currentAddress) return true;
    const open = openModels(cachedModels(request), isPro);
    return request.topic === 'forecast' && !open.some(({ id }) => id === request.modelId);
  };

  const cache = queryClient.getQueryCache();
  const obsolete = cache.findAll({ predicate: isObsolete });
  if (obsolete.length === 0) return;
  for (const query of obsolete) cache.remove(query);
  AsyncStorage.multiRemove(obsolete.map(({ queryHash }) => `${PREFIX}-${queryHash}`)).catch(noop);
}

/** When the oldest reply on screen that cannot be called current was fetched. */
export function outdatedSince(
  filter: RequestFilter,
  isOffline: boolean,
  now: number,
): number | null {
  const times = queryClient
    .getQueryCache()
    .findAll({ type: 'active', queryKey: [filter] })
    .filter((query) => {
      const { data, dataUpdatedAt, status } = query.state;
      const isOverdue = now - dataUpdatedAt > 2 * FRESH_FOR[requestOf(query).topic];
      return data !== undefined && (isOffline || status === 'error' || isOverdue);
    })
    .map(({ state }) => state.dataUpdatedAt);
  return times.length > 0 ? Math.min(...times) : null;
}
