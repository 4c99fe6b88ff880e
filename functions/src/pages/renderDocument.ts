import { escape } from 'es-toolkit';

import { LANGUAGE_NAMES } from '../../../domain/accounts/languageNames';
import { LEGAL_PAGES } from '../../../domain/accounts/legalPages';
import { LANGUAGES } from '../../../domain/language';
import type { Page, PageContext } from './PageContext';
import { PAGE_STYLES } from './pageStyles';

function renderLegalLinks({ language, text, publicBaseUrl }: PageContext): string {
  return LEGAL_PAGES.map((name) => {
    const url = `${publicBaseUrl}/${name}?lang=${language}`;
    return `<a href="${escape(url)}">${escape(text.articles[name].title)}</a>`;
  }).join('');
}

function renderLanguageLinks(context: PageContext): string {
  return LANGUAGES.map((language) => {
    const query = new URLSearchParams(context.url.searchParams);
    query.set('lang', language);
    const attributes = `lang="${language}" aria-current="${language === context.language}"`;
    return `<a href="?${escape(query.toString())}" ${attributes}>${LANGUAGE_NAMES[language]}</a>`;
  }).join('');
}

export function renderDocument(page: Page, context: PageContext): string {
  const title = escape(page.title);
  const summary = escape(page.summary);
  return `<!doctype html>
<html lang="${context.language}">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="color-scheme" content="light dark">
<meta name="robots" content="${page.layout === 'article' ? 'index' : 'noindex'}">
<meta property="og:site_name" content="Noventa">
<meta property="og:title" content="${title}">
<meta property="og:description" content="${summary}">
<title>${title} · Noventa</title>
<style>${PAGE_STYLES}</style>
</head>
<body class="${page.layout}">
<header>
  <span class="logo" aria-hidden="true">90</span>
  <span>Noven<span class="accent">ta</span></span>
</header>
<main>
  <h1>${title}</h1>
  <p>${summary}</p>
  ${page.contentHtml}
</main>
<footer>
  <nav class="languages">${renderLanguageLinks(context)}</nav>
  <nav>${renderLegalLinks(context)}</nav>
</footer>
</body>
</html>`;
}
