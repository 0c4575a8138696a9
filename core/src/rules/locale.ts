export const LOCALES = ['en', 'es'] as const;

export type Locale = (typeof LOCALES)[number];

/** Each in its own language, so that anyone can find theirs. */
export const LANGUAGE_NAMES: Record<Locale, string> = {
  en: 'English',
  es: 'Español',
};
