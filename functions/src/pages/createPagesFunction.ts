import { createHash } from 'node:crypto';
import type { IncomingHttpHeaders, IncomingMessage } from 'node:http';

import { type HttpsFunction, onRequest } from 'firebase-functions/https';

import { type Language, languageSchema } from '../../../domain/language';
import { buildPage } from './buildPage';
import type { Operator, PageContext } from './PageContext';
import { PAGE_STYLES } from './pageStyles';
import { renderDocument } from './renderDocument';
import { PAGE_TEXT } from './text';

export interface PageServices {
  getPublicBaseUrl(): string;
  getOperator(): Operator;
  /** The prefix of deep links into the app on the device that sent `headers`. */
  getAppLinkPrefix(headers: IncomingHttpHeaders): string;
}

const STYLE_HASH = createHash('sha256').update(PAGE_STYLES).digest('base64');

// A URL can hold a sign-in token or an invite code, which no cache or referrer may pass on.
const RESPONSE_HEADERS = {
  'Content-Type': 'text/html; charset=utf-8',
  'Cache-Control': 'no-store',
  'Content-Security-Policy': [
    "default-src 'none'",
    `style-src 'sha256-${STYLE_HASH}'`,
    "base-uri 'none'",
    "form-action 'none'",
    "frame-ancestors 'none'",
  ].join('; '),
  'Referrer-Policy': 'no-referrer',
  'Strict-Transport-Security': 'max-age=31536000',
  'X-Content-Type-Options': 'nosniff',
};

/** The `lang` parameter, or else the browser's first supported language, or else English. */
function selectLanguage(url: URL, headers: IncomingHttpHeaders): Language {
  const browserTags = (headers['accept-language'] ?? '').split(',');
  for (const tag of [url.searchParams.get('lang') ?? '', ...browserTags]) {
    const result = languageSchema.safeParse(tag.trim().toLowerCase().split(/[-;]/)[0]);
    if (result.success) return result.data;
  }
  return 'en';
}

function createPageContext(request: IncomingMessage, services: PageServices): PageContext {
  // Only the path and the query are read, so any origin serves.
  const url = new URL(`https://pages.invalid${request.url}`);
  const language = selectLanguage(url, request.headers);
  return {
    url,
    language,
    text: PAGE_TEXT[language],
    operator: services.getOperator(),
    publicBaseUrl: services.getPublicBaseUrl(),
    appLinkPrefix: services.getAppLinkPrefix(request.headers),
  };
}

/** Serves the sign-in, invite and legal pages. It touches no data, since scanners open links. */
export function createPagesFunction(services: PageServices): HttpsFunction {
  return onRequest({ invoker: 'public' }, (request, response) => {
    if (request.method !== 'GET' && request.method !== 'HEAD') {
      response.writeHead(405, { Allow: 'GET, HEAD' }).end();
      return;
    }
    const context = createPageContext(request, services);
    const page = buildPage(context);
    response.writeHead(page.statusCode, RESPONSE_HEADERS).end(renderDocument(page, context));
  });
}
