import { HOUR_MS } from '../../../domain/time';
import { computeSha256 } from '../../../functions/src/common/hash';
import { startInbox } from '../../support/accountBackend';
import { listDocumentIds, readAllDocuments, seedDocument } from '../../support/seed';
import {
  captureErrorCode,
  createAuthUser,
  repeatCall,
  startSignInBackend,
} from '../../support/signInBackend';

jest.mock('firebase-functions/logger');

let inbox, smtpSettings, requestLink, requestMail;

beforeEach(async () => {
  ({ inbox, smtpSettings, requestLink, requestMail } = await startSignInBackend());
});

afterEach(() => inbox.close());

it.each([
  ['en', 'Sign in to Noventa'],
  ['pt', 'Entre no Noventa'],
  ['es', 'Inicia sesión en Noventa'],
])('sends the mail in %s', async (language, expectedSubject) => {
  const mail = await requestMail({ language });

  expect(mail).toMatchObject({ recipient: 'fan@example.com', subject: expectedSubject });
});

it('repeats the secrets of the text part in the HTML part', async () => {
  const { html, token, code } = await requestMail();

  expect(html).toContain(`/sign-in?token=${token}&amp;lang=en"`);
  expect(html).toContain(`>${code}<`);
});

it.each(['token', 'code', 'verifier'])('does not store the %s', async (secretName) => {
  const mail = await requestMail();

  expect(JSON.stringify(await readAllDocuments())).not.toMatch(
    new RegExp(`["/]${mail[secretName]}"`),
  );
});

it.each(['fan@example.com', 'unknown@example.com'])(
  'answers %s with a verifier only',
  async (email) => {
    await createAuthUser();

    const response = await requestLink({ email });

    expect(response).toEqual({ verifier: expect.stringMatching(/^[0-9a-f]{64}$/) });
  },
);

it('rejects the sixth mail to one address within an hour', async () => {
  await repeatCall(5, requestLink);

  const call = requestLink({ email: 'FAN@example.com' }, { clientAddress: '203.0.113.2' });

  expect(await captureErrorCode(call)).toBe('RATE_LIMITED');
  expect(inbox.mails).toHaveLength(5);
});

it.each([
  ['signInEmailDaily', 'fan@example.com', 15],
  ['signInClient', '203.0.113.1', 60],
])('limits %s for %s to %i mails', async (limitName, subject, maxCount) => {
  const counter = { count: maxCount - 1, expiresAt: Date.now() + HOUR_MS };
  await seedDocument(`rateLimits/${limitName}_${computeSha256(subject)}`, counter);
  await requestLink();

  expect(await captureErrorCode(requestLink())).toBe('RATE_LIMITED');
});

describe('an SMTP failure', () => {
  it('is reported as MAIL_UNAVAILABLE', async () => {
    await inbox.close();

    expect(await captureErrorCode(requestLink())).toBe('MAIL_UNAVAILABLE');
    expect(await listDocumentIds('signInTokens')).toEqual([]);
  });

  it('does not consume the rate limit', async () => {
    await inbox.close();
    await repeatCall(5, () => captureErrorCode(requestLink()));
    inbox = await startInbox();
    smtpSettings.port = inbox.port;

    await requestLink();

    expect(inbox.mails).toHaveLength(1);
  });

  it('results from a server without TLS when isTlsRequired is true', async () => {
    smtpSettings.isTlsRequired = true;

    expect(await captureErrorCode(requestLink())).toBe('MAIL_UNAVAILABLE');
    expect(inbox.mails).toEqual([]);
  });
});
