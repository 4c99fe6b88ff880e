import type { Language } from './language';

/** The host cities whose name differs by language, keyed by the English name that a match stores. */
const CITY_NAMES: Record<string, Partial<Record<Language, string>>> = {
  'Los Angeles': { es: 'Los Ángeles' },
  'Mexico City': { pt: 'Cidade do México', es: 'Ciudad de México' },
  'New York/New Jersey': { pt: 'Nova York/Nova Jersey', es: 'Nueva York/Nueva Jersey' },
  Philadelphia: { pt: 'Filadélfia', es: 'Filadelfia' },
  'San Francisco Bay Area': { pt: 'Baía de São Francisco', es: 'Bahía de San Francisco' },
};

export function translateCity(city: string, language: Language): string {
  return CITY_NAMES[city]?.[language] ?? city;
}
