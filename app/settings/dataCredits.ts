/** `subject` selects the translated description of what the source provides. */
export const DATA_CREDITS = [
  {
    subject: 'results',
    author: 'openfootball',
    licence: 'CC0',
    url: 'https://github.com/openfootball/worldcup.json',
  },
  {
    subject: 'statistics',
    author: 'mominullptr',
    licence: 'CC0',
    url: 'https://github.com/mominullptr/FIFA-World-Cup-2026-Dataset',
  },
  {
    subject: 'analytics',
    author: 'Hesham El Alamy',
    licence: 'CC BY 4.0',
    url: 'https://github.com/Alamyy/Worldcup26',
  },
  {
    subject: 'teams',
    author: '26worldcup',
    licence: 'MIT',
    url: 'https://github.com/26worldcup/26worldcup.github.io',
  },
  {
    subject: 'thirdPlaces',
    author: 'ismayc',
    licence: 'MIT',
    url: 'https://github.com/ismayc/world-cup-viewer',
  },
  {
    subject: 'history',
    author: 'martj42',
    licence: 'CC0',
    url: 'https://github.com/martj42/international_results',
  },
  {
    subject: 'flags',
    author: 'country-flag-icons',
    licence: 'MIT',
    url: 'https://www.npmjs.com/package/country-flag-icons',
  },
] as const;
