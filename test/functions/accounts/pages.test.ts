import { createHash } from 'node:crypto';

import { createAccountBackend } from '../../support/accountBackend';
import { startHttpServer } from '../../support/httpServer';

const TOKEN = 'a'.repeat(64);

let server;

beforeAll(async () => {
  server = await startHttpServer(createAccountBackend().functions.pages);
});

afterAll(() => server.close());

async function fetchPage(path, options) {
  const response = await fetch(`${server.baseUrl}${path}`, options);
  const headers = Object.fromEntries(response.headers);
  return { status: response.status, headers, html: await response.text() };
}

it.each([
  [`/sign-in?token=${TOKEN}`, `noventa://sign-in?token=${TOKEN}`],
  ['/join/k7px2m', 'noventa://join/K7PX2M'],
  ['/join/K7PX2M/', 'https://store.example/noventa'],
  ['/delete-data', 'mailto:support@noventa.example'],
])('links from %s to %s', async (path, expectedUrl) => {
  const { html } = await fetchPage(path);

  expect(html).toContain(`href="${expectedUrl}"`);
});

it.each([
  ['/privacy', '', 'Privacy policy'],
  ['/privacy?lang=pt', 'es', 'Política de privacidade'],
  ['/terms', 'de-DE, es-MX;q=0.8, en;q=0.5', 'Términos de uso'],
  ['/delete-data?lang=fr', 'fr', 'Delete your data'],
])('titles %s with Accept-Language %j as %j', async (path, acceptLanguage, expectedTitle) => {
  const { html } = await fetchPage(path, { headers: { 'Accept-Language': acceptLanguage } });

  expect(html).toContain(`<h1>${expectedTitle}</h1>`);
});

it.each(['/', '//', '/unknown', '/sign-in', '/sign-in?token=abc', '/join/K7P', '/join/%E0%A4%A'])(
  'answers %s with the not-found page',
  async (path) => {
    const { status, html } = await fetchPage(path);

    expect(status).toBe(404);
    expect(html).toContain('<h1>This link doesn’t work</h1>');
  },
);

it.each(['/sign-in?token="><b>', '/join/"><b>', '/terms?lang="><b>&"><b>=1'])(
  'reflects no markup from %s',
  async (path) => {
    const { html } = await fetchPage(path);

    expect(html).not.toContain('<b>');
  },
);

it('escapes the name of the operator', async () => {
  const { html } = await fetchPage('/privacy');

  expect(html).toContain('Example &amp; Sons');
});

it('keeps a sign-in token out of caches and referrers', async () => {
  const { headers } = await fetchPage(`/sign-in?token=${TOKEN}`);

  expect(headers).toMatchObject({ 'cache-control': 'no-store', 'referrer-policy': 'no-referrer' });
});

it('allows only its own style sheet in the content security policy', async () => {
  const { headers, html } = await fetchPage('/terms');

  const styleHash = createHash('sha256').update(/<style>(.*)<\/style>/s.exec(html)[1]);
  expect(headers['content-security-policy']).toContain(
    `default-src 'none'; style-src 'sha256-${styleHash.digest('base64')}';`,
  );
});

it('rejects a POST request', async () => {
  const { status } = await fetchPage('/terms', { method: 'POST' });

  expect(status).toBe(405);
});
