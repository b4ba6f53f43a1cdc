import { hide } from 'expo-splash-screen';
import { useEffect, type ReactNode } from 'react';

import { useStartup } from '@/hooks/upkeep/use-startup';

/** Holds the splash screen until what is saved has been read, so that no default flashes by. */
export function StartupGate({ children }: { children: ReactNode }): ReactNode {
  const isReady = useStartup();
  useEffect(() => {
    if (isReady) hide();
  }, [isReady]);
  return isReady ? children : null;
}
