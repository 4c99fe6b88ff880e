import { getCalendars, getLocales } from 'expo-localization';

import { type Language, languageSchema } from '../../domain/language';

/** Returns the first of the device's preferred languages that the app supports, or English. */
export function getDeviceLanguage(): Language {
  for (const { languageCode } of getLocales()) {
    const result = languageSchema.safeParse(languageCode);
    if (result.success) return result.data;
  }
  return 'en';
}

export function getDeviceTimeZone(): string {
  return getCalendars()[0].timeZone ?? 'UTC';
}
