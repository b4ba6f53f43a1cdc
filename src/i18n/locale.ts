import type { Language } from '@/domain/language';
import type { Unit } from '@/domain/units';

import { createNumberFormat, type NumberFormat } from './number-format';
import { createTimeFormat, type TimeFormat } from './time-format';
import { translatorFor, type Translate } from './translator';

/** How one user reads: their language and their unit. */
export interface Locale {
  language: Language;
  unit: Unit;
  t: Translate;
  format: NumberFormat & TimeFormat;
}

export function createLocale(language: Language, unit: Unit): Locale {
  const t = translatorFor(language);
  const format = { ...createNumberFormat(t, language, unit), ...createTimeFormat(t, language) };
  return { language, unit, t, format };
}
