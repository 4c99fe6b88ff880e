import { getAuth } from 'firebase-admin/auth';
import * as logger from 'firebase-functions/logger';
import { decodeJwt } from 'jose';

import { HOUR_MS, MINUTE_MS } from '../../../domain/time';
import { createSmtpMailer } from '../../../functions/src/accounts/smtpMailer';
import { computeSha256 } from '../../../functions/src/common/hash';
import { createAccountBackend, startInbox } from '../../support/accountBackend';
import { startHttpServer } from '../../support/httpServer';
import { invokeCallable } from '../../support/invokeCallable';
import { listDocumentIds, readAllDocuments } from '../../support/poolDocuments';
import { readFields, seedDocument } from '../../support/seed';

let inbox, pageServer, smtpSettings;

const { functions } = createAccountBackend({
  mailer: createSmtpMailer(() => smtpSettings),
  getPublicBaseUrl: () => pageServer.baseUrl,
});

beforeEach(async () => {
  inbox = await startInbox();
  pageServer = await startHttpServer(functions.pages);
  const senderAddress = 'sign-in@noventa.example';
  smtpSettings = { host: '127.0.0.1', port: inbox.port, senderAddress, isTlsRequired: false };
});

afterEach(async () => {
  jest.restoreAllMocks();
  pageServer.close();
  await inbox.close();
});

function requestLink(overrides, options) {
  const request = { email: 'fan@example.com', language: 'en', ...overrides };
  return invokeCallable(functions.requestSignInLink, request, options);
}

/** Resolves to the received mail and the requesting device's verifier. */
async function requestMail(overrides, options) {
  const { verifier } = await requestLink(overrides, options);
  return { ...inbox.mails.at(-1), verifier };
}

async function repeatCall(callCount, call) {
  for (let index = 0; index < callCount; index += 1) await call();
}

/** Resolves to the uid that the custom token signs in. */
async function verifyProof(proof) {
  const { customToken } = await invokeCallable(functions.verifySignInLink, proof);
  return decodeJwt(customToken).uid;
}

const verifyLink = ({ token, verifier }) => verifyProof({ token, verifier });
const verifyCode = ({ code, verifier }) => verifyProof({ code, verifier });

function captureErrorCode(call) {
  return call.then(
    () => null,
    (error) => error.details.code,
  );
}

function submitIncorrectCode({ verifier }) {
  const mailedCodes = inbox.mails.map(({ code }) => code);
  const code = ['000000', '000001', '000002'].find((candidate) => !mailedCodes.includes(candidate));
  return captureErrorCode(verifyCode({ code, verifier }));
}

async function backdateMail({ token }, durationMs) {
  const path = `signInTokens/${computeSha256(token)}`;
  const fields = await readFields(path);
  await seedDocument(path, { ...fields, expiresAt: fields.expiresAt.toMillis() - durationMs });
}

function createAuthUser(overrides) {
  const defaults = { uid: 'user-1', email: 'fan@example.com', emailVerified: true };
  return getAuth().createUser({ ...defaults, ...overrides });
}

describe('requestSignInLink', () => {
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
});

describe('an SMTP failure', () => {
  beforeEach(() => jest.spyOn(logger, 'error').mockImplementation(() => {}));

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

describe.each([
  ['link', verifyLink],
  ['code', verifyCode],
])('verifySignInLink with the %s', (_kind, verifyMail) => {
  it('creates a verified account for a new address', async () => {
    const mail = await requestMail();

    const userId = await verifyMail(mail);

    expect(await getAuth().getUser(userId)).toMatchObject({
      email: 'fan@example.com',
      emailVerified: true,
    });
  });

  it('rejects a mail that has already signed in', async () => {
    const mail = await requestMail();
    await verifyCode(mail);

    expect(await captureErrorCode(verifyMail(mail))).toBe('SIGN_IN_LINK_USED');
  });

  it.each([
    [14, null],
    [15, 'SIGN_IN_LINK_EXPIRED'],
  ])('after %i minutes gives the error %s', async (minuteCount, expectedErrorCode) => {
    const mail = await requestMail();
    await backdateMail(mail, minuteCount * MINUTE_MS);

    expect(await captureErrorCode(verifyMail(mail))).toBe(expectedErrorCode);
  });

  it('accepts the first mail after a resend', async () => {
    await createAuthUser();
    const firstMail = await requestMail();
    const { verifier } = await requestMail({ verifier: firstMail.verifier });

    expect(await verifyMail({ ...firstMail, verifier })).toBe('user-1');
  });
});

describe('verifySignInLink', () => {
  it('signs " Fan@Example.com " in to the account of fan@example.com', async () => {
    await createAuthUser();
    const mail = await requestMail({ email: ' Fan@Example.com ' });

    expect(await verifyLink(mail)).toBe('user-1');
  });

  it('accepts a link after a mail scanner sent HEAD and GET to it', async () => {
    await createAuthUser();
    const mail = await requestMail();
    await fetch(mail.link, { method: 'HEAD' });
    await fetch(mail.link);

    expect(await verifyLink(mail)).toBe('user-1');
  });

  it('accepts one of two concurrent uses of a link', async () => {
    const mail = await requestMail();

    const errorCodes = await Promise.all(
      [verifyLink(mail), verifyLink(mail)].map(captureErrorCode),
    );

    expect(errorCodes.filter(Boolean)).toEqual(['SIGN_IN_LINK_USED']);
  });

  it.each([null, 'b'.repeat(64)])(
    'rejects a link on a device with verifier %s',
    async (verifier) => {
      const { token } = await requestMail();

      expect(await captureErrorCode(verifyLink({ token, verifier }))).toBe('SIGN_IN_LINK_INVALID');
    },
  );

  it('reports the fifth incorrect code as the last attempt', async () => {
    const mail = await requestMail();
    await repeatCall(3, () => submitIncorrectCode(mail));

    const errorCodes = [await submitIncorrectCode(mail), await submitIncorrectCode(mail)];

    expect(errorCodes).toEqual(['SIGN_IN_CODE_INCORRECT', 'SIGN_IN_ATTEMPTS_EXHAUSTED']);
  });

  it.each([
    [4, null],
    [5, 'SIGN_IN_ATTEMPTS_EXHAUSTED'],
  ])('after %i incorrect codes gives the correct one the error %s', async (count, expectedCode) => {
    const mail = await requestMail();
    await repeatCall(count, () => submitIncorrectCode(mail));

    expect(await captureErrorCode(verifyCode(mail))).toBe(expectedCode);
  });

  it('keeps an exhausted code invalid after a resend', async () => {
    const firstMail = await requestMail();
    await repeatCall(5, () => submitIncorrectCode(firstMail));
    await requestMail({ verifier: firstMail.verifier });

    expect(await captureErrorCode(verifyCode(firstMail))).toBe('SIGN_IN_CODE_INCORRECT');
  });

  it.each([
    [{ emailVerified: false }, 'ACCOUNT_CONFLICT'],
    [{ disabled: true }, 'SIGN_IN_FAILED'],
  ])('rejects an existing account with %j', async (fields, expectedErrorCode) => {
    await createAuthUser(fields);
    const mail = await requestMail();

    expect(await captureErrorCode(verifyLink(mail))).toBe(expectedErrorCode);
  });
});
