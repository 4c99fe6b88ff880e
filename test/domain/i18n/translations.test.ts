import { flattenObject } from 'es-toolkit';

import { en } from '../../../lib/i18n/en';
import { es } from '../../../lib/i18n/es';
import { pt } from '../../../lib/i18n/pt';

// A singular form may spell its number out, so `count` is not compared.
function listPlaceholdersByKey(translations) {
  return Object.fromEntries(
    Object.entries(flattenObject(translations)).map(([key, text]) => {
      const names = [...text.matchAll(/{{(\w+)/g)].map(([, name]) => name);
      return [key, new Set(names.filter((name) => name !== 'count'))];
    }),
  );
}

it.each([
  ['Portuguese', pt],
  ['Spanish', es],
])('gives each %s text the placeholders of the English one', (_language, translations) => {
  expect(listPlaceholdersByKey(translations)).toEqual(listPlaceholdersByKey(en));
});
