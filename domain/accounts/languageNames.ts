import type { Language } from '../language';

/** Each language's name for itself, which a reader finds whatever the current language is. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  pt: 'Português',
  es: 'Español',
};
