import { escape } from 'es-toolkit';

import { signInSecretSchema } from '../../../domain/accounts/emailSignIn';
import { LEGAL_PAGES, type LegalPage } from '../../../domain/accounts/legalPages';
import { parseInviteCode } from '../../../domain/pools/inviteCode';
import type { Page, PageContext, PageLink } from './PageContext';
import type { ArticleSection } from './text/PageText';

function renderButton({ label, url }: PageLink, variant: 'filled' | 'secondary'): string {
  return `<a class="button ${variant}" href="${escape(url)}">${escape(label)}</a>`;
}

function buildNotFoundPage({ text, appLinkPrefix }: PageContext): Page {
  const contentHtml = renderButton({ label: text.openApp, url: appLinkPrefix }, 'filled');
  return { statusCode: 404, layout: 'prompt', ...text.notFound, contentHtml };
}

function buildSignInPage(context: PageContext): Page {
  const { url, text, appLinkPrefix } = context;
  const token = signInSecretSchema.safeParse(url.searchParams.get('token')).data;
  if (!token) return buildNotFoundPage(context);

  const { title, summary, hint } = text.signIn;
  const appLink = { label: text.openApp, url: `${appLinkPrefix}sign-in?token=${token}` };
  const contentHtml = `${renderButton(appLink, 'filled')}<p class="note">${escape(hint)}</p>`;
  return { statusCode: 200, layout: 'prompt', title, summary, contentHtml };
}

function buildInvitePage(context: PageContext): Page {
  const { url, text, operator, appLinkPrefix } = context;
  const inviteCode = parseInviteCode(url.pathname.slice('/join/'.length));
  if (!inviteCode) return buildNotFoundPage(context);

  const { title, summary, hint, button } = text.invite;
  const contentHtml = [
    `<p class="code">${escape(inviteCode)}</p>`,
    renderButton({ label: button, url: `${appLinkPrefix}join/${inviteCode}` }, 'filled'),
    `<p class="note">${escape(hint)}</p>`,
    ...operator.storeLinks.map((link) => renderButton(link, 'secondary')),
  ].join('');
  return { statusCode: 200, layout: 'prompt', title, summary, contentHtml };
}

function renderList(tagName: 'ol' | 'ul', items: string[] | undefined): string {
  if (!items) return '';
  return `<${tagName}>${items.map((item) => `<li>${escape(item)}</li>`).join('')}</${tagName}>`;
}

function renderSection({ heading, steps, items, paragraphs = [] }: ArticleSection): string {
  return [
    `<h2>${escape(heading)}</h2>`,
    renderList('ol', steps),
    renderList('ul', items),
    ...paragraphs.map((paragraph) => `<p>${escape(paragraph)}</p>`),
  ].join('');
}

function buildLegalPage(name: LegalPage, { text, operator }: PageContext): Page {
  const { title, summary, sections } = text.articles[name];
  const supportEmail = escape(operator.supportEmail);
  const contentHtml = [
    ...sections.map(renderSection),
    `<h2>${escape(text.contactHeading)}</h2>`,
    `<p>${escape(operator.name)}<br><a href="mailto:${supportEmail}">${supportEmail}</a></p>`,
  ].join('\n');
  return { statusCode: 200, layout: 'article', title, summary, contentHtml };
}

export function buildPage(context: PageContext): Page {
  const path = context.url.pathname.replace(/\/$/, '');
  if (path === '/sign-in') return buildSignInPage(context);
  if (path.startsWith('/join/')) return buildInvitePage(context);
  const legalPage = LEGAL_PAGES.find((name) => path === `/${name}`);
  return legalPage ? buildLegalPage(legalPage, context) : buildNotFoundPage(context);
}
