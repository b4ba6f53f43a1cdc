import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactNode } from 'react';

import { AppProviders } from '@/components/root/app-providers';
import { StartupGate } from '@/components/root/startup-gate';
import type { AppServices } from '@/services/app-services';

const routes = require.context('./app', true, /\.tsx$/);

/** Starts the app with an entry point's services. An overlay is drawn above every screen. */
export function startApp(services: AppServices, overlay?: ReactNode): void {
  function App(): ReactNode {
    return (
      <AppProviders services={services}>
        <StartupGate>
          <ExpoRoot context={routes} />
          {overlay}
        </StartupGate>
      </AppProviders>
    );
  }

  void preventAutoHideAsync();
  registerRootComponent(App);
}
