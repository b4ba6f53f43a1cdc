import { useLocales } from 'expo-localization';
import { createContext, use } from 'react';

import { deviceLanguage } from '@/domain/language';
import { createLocale, type Locale } from '@/i18n/locale';

import { useSetting } from './use-settings';

export const LocaleContext = createContext<Locale | null>(null);

/** Works out what the root provides. Everything else calls `useLocale`. */
export function useChosenLocale(): Locale {
  const deviceLocales = useLocales();
  const language =
    useSetting('language') ?? deviceLanguage(deviceLocales.map(({ languageCode }) => languageCode));
  const unit = useSetting('unit');
  return createLocale(language, unit);
}

export function useLocale(): Locale {
  const locale = use(LocaleContext);
  if (!locale) throw new Error('useLocale needs AppProviders above it');
  return locale;
}
