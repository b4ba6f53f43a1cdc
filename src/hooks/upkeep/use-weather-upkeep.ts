import { useNetworkState } from 'expo-network';
import { useEffect } from 'react';
import { useStore } from 'zustand';

import { MINUTE } from '@/domain/lake-time';
import { onReply, pruneCache, refreshDue } from '@/services/cache/weather-cache';
import { deviceStore, readClock } from '@/stores/device';
import { settingsStore } from '@/stores/settings';

import { useBackendAddress } from '../use-backend-address';
import { useSetting } from '../use-settings';
import { useOnWake } from './use-on-wake';

function moveOn(): void {
  readClock();
  void refreshDue();
}

function onEachMinute(callback: () => void): () => void {
  let timer: ReturnType<typeof setTimeout>;
  const wait = (): void => {
    timer = setTimeout(
      () => {
        callback();
        wait();
      },
      MINUTE - (Date.now() % MINUTE),
    );
  };
  wait();
  return () => clearTimeout(timer);
}

/** Keeps the clock, the offline flag and the cache in step with the world. */
export function useWeatherUpkeep(): void {
  const address = useBackendAddress();
  const isPro = useSetting('isPro');
  const hasSettings = useStore(settingsStore, ({ isLoaded }) => isLoaded);
  const isOffline = useNetworkState().isConnected === false;

  useOnWake(moveOn);
  useEffect(() => onEachMinute(moveOn), []);
  useEffect(() => deviceStore.setState({ isOffline }), [isOffline]);

  useEffect(() => {
    if (!hasSettings) return;
    const prune = (): void => pruneCache(address, isPro);
    prune();
    return onReply('models', prune);
  }, [address, isPro, hasSettings]);
}
