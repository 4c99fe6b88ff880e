/** Each name is the page's path below the public base URL. */
export const LEGAL_PAGES = ['privacy', 'terms', 'delete-data'] as const;
export type LegalPage = (typeof LEGAL_PAGES)[number];
