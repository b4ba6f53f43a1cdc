import { QueryClientProvider } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { LocaleContext, useChosenLocale } from '@/hooks/use-locale';
import { ServicesContext } from '@/hooks/use-services';
import type { AppServices } from '@/services/app-services';
import { queryClient } from '@/services/cache/weather-cache';
import { SchemeContext } from '@/theme/theme';

import { KeyboardProvider } from '../screen/keyboard';

interface AppProvidersProps {
  services: AppServices;
  children: ReactNode;
}

export function AppProviders({ services, children }: AppProvidersProps): ReactNode {
  const scheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const locale = useChosenLocale();
  return (
    <ServicesContext value={services}>
      <QueryClientProvider client={queryClient}>
        <LocaleContext value={locale}>
          <SchemeContext value={scheme}>
            <GestureHandlerRootView>
              <KeyboardProvider>{children}</KeyboardProvider>
            </GestureHandlerRootView>
          </SchemeContext>
        </LocaleContext>
      </QueryClientProvider>
    </ServicesContext>
  );
}
