import { getAuth } from 'firebase-admin/auth';
import { decodeJwt } from 'jose';

import { MINUTE_MS } from '../../../domain/time';
import { computeSha256 } from '../../../functions/src/common/hash';
import { startHttpServer } from '../../support/httpServer';
import { invokeCallable } from '../../support/invokeCallable';
import { readFields, seedDocument } from '../../support/seed';
import {
  captureErrorCode,
  createAuthUser,
  repeatCall,
  startSignInBackend,
} from '../../support/signInBackend';

let functions, inbox, requestMail;

beforeEach(async () => {
  ({ functions, inbox, requestMail } = await startSignInBackend());
});

afterEach(() => inbox.close());

/** Resolves to the uid that the custom token signs in. */
async function verifyProof(proof) {
  const { customToken } = await invokeCallable(functions.verifySignInLink, proof);
  return decodeJwt(customToken).uid;
}

const verifyLink = ({ token, verifier }) => verifyProof({ token, verifier });
const verifyCode = ({ code, verifier }) => verifyProof({ code, verifier });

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

describe('a link that a mail scanner has opened', () => {
  let pageServer;

  beforeEach(async () => {
    pageServer = await startHttpServer(functions.pages);
  });

  afterEach(() => pageServer.close());

  it.each(['HEAD', 'GET'])('still signs in after a %s request', async (method) => {
    await createAuthUser();
    const mail = await requestMail();
    const { pathname, search } = new URL(mail.link);
    const { status } = await fetch(`${pageServer.baseUrl}${pathname}${search}`, { method });

    expect(status).toBe(200);
    expect(await verifyLink(mail)).toBe('user-1');
  });
});
