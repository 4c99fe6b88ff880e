import type { Language } from '../../../domain/language';
import type { PageText } from './text/PageText';

export interface PageLink {
  label: string;
  url: string;
}

/** The publisher of this deployment. */
export interface Operator {
  name: string;
  supportEmail: string;
  storeLinks: PageLink[];
}

export interface PageContext {
  /** The requested path and query, below the public base URL. */
  url: URL;
  language: Language;
  text: PageText;
  operator: Operator;
  publicBaseUrl: string;
  /** The prefix of deep links into the app, such as `noventa://`. */
  appLinkPrefix: string;
}

export interface Page {
  statusCode: number;
  title: string;
  /** The sentence below the title, which link previews also show. */
  summary: string;
  layout: 'prompt' | 'article';
  contentHtml: string;
}
