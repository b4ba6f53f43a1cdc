export const LANGUAGES = ['de', 'fr', 'en'] as const;

export type Language = (typeof LANGUAGES)[number];

/** The first supported language in the device's list, else English. */
export function deviceLanguage(languageCodes: readonly (string | null)[]): Language {
  // Swiss German is written as German.
  const codes = languageCodes.map((code) => (code === 'gsw' ? 'de' : code));
  return codes.find((code): code is Language => LANGUAGES.includes(code as Language)) ?? 'en';
}
