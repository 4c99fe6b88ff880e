import type { LegalPage } from '../../../../domain/accounts/legalPages';

interface PageHeading {
  title: string;
  summary: string;
}

export interface ArticleSection {
  heading: string;
  /** A numbered list. */
  steps?: string[];
  /** A bulleted list. */
  items?: string[];
  paragraphs?: string[];
}

/** Plain text in one language. The privacy and deletion articles list what the code stores. */
export interface PageText {
  openApp: string;
  contactHeading: string;
  notFound: PageHeading;
  signIn: PageHeading & { hint: string };
  invite: PageHeading & { hint: string; button: string };
  articles: Record<LegalPage, PageHeading & { sections: ArticleSection[] }>;
}
