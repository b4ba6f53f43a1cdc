import { addNetworkStateListener } from 'expo-network';
import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';

/** Calls back when the world may have moved on: at launch, on return, and on reconnect. */
export function useOnWake(callback: () => void): void {
  const wake = useEffectEvent(callback);
  useEffect(() => {
    wake();
    const appState = AppState.addEventListener('change', (state) => {
      if (state === 'active') wake();
    });
    const network = addNetworkStateListener(({ isConnected }) => {
      if (isConnected) wake();
    });
    return () => {
      appState.remove();
      network.remove();
    };
  }, []);
}
