import './plural-rules';

import { createInstance, type TFunction } from 'i18next';

import type { Language } from '@/domain/language';

import { de } from './de';
import { en, type Words } from './en';
import { fr } from './fr';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: Words };
    enableSelector: false;
  }
}

export type Translate = TFunction;

export const LOCALE_TAGS: Record<Language, string> = { de: 'de-CH', fr: 'fr-CH', en: 'en-GB' };

export const LANGUAGE_NAMES: Record<Language, string> = {
  de: 'Deutsch',
  fr: 'Français',
  en: 'English',
};

const i18n = createInstance();

void i18n.init({
  resources: { de: { translation: de }, fr: { translation: fr }, en: { translation: en } },
  fallbackLng: 'en',
  initAsync: false,
  // React Native draws text as text, so escaping would only show up as "&amp;".
  interpolation: { escapeValue: false },
});

export function translatorFor(language: Language): Translate {
  return i18n.getFixedT(language);
}
