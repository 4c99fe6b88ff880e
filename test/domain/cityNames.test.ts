import venues from '../../data/2026/venues.json';
import { translateCity } from '../../domain/cityNames';
import { indexById } from '../../domain/collections';

const venuesById = indexById(venues);

it.each([
  ['los-angeles', 'es', 'Los Ángeles'],
  ['mexico-city', 'pt', 'Cidade do México'],
  ['new-york-new-jersey', 'es', 'Nueva York/Nueva Jersey'],
  ['philadelphia', 'pt', 'Filadélfia'],
  ['san-francisco-bay-area', 'es', 'Bahía de San Francisco'],
])('translates the city of the venue %s to %s', (venueId, language, expectedName) => {
  expect(translateCity(venuesById[venueId].city, language)).toBe(expectedName);
});

it.each([
  ['Mexico City', 'en'],
  ['Toronto', 'pt'],
])('keeps %s in %s', (city, language) => {
  expect(translateCity(city, language)).toBe(city);
});
