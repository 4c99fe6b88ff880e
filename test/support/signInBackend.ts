import { getAuth } from 'firebase-admin/auth';

import { createSmtpMailer } from '../../functions/src/accounts/smtpMailer';
import { createAccountBackend, startInbox } from './accountBackend';
import { invokeCallable } from './invokeCallable';

/** The real account functions, which mail to a loopback inbox. The caller closes `inbox`. */
export async function startSignInBackend() {
  const inbox = await startInbox();
  const senderAddress = 'sign-in@noventa.example';
  const smtpSettings = { host: '127.0.0.1', port: inbox.port, senderAddress, isTlsRequired: false };
  const { functions } = createAccountBackend({ mailer: createSmtpMailer(() => smtpSettings) });

  function requestLink(overrides, options) {
    const request = { email: 'fan@example.com', language: 'en', ...overrides };
    return invokeCallable(functions.requestSignInLink, request, options);
  }

  /** Resolves to the received mail and the requesting device's verifier. */
  async function requestMail(overrides) {
    const { verifier } = await requestLink(overrides);
    return { ...inbox.mails.at(-1), verifier };
  }

  return { functions, inbox, smtpSettings, requestLink, requestMail };
}

export async function repeatCall(callCount, call) {
  for (let index = 0; index < callCount; index += 1) await call();
}

/** Resolves to null when `call` succeeds. */
export function captureErrorCode(call) {
  return call.then(
    () => null,
    (error) => error.details.code,
  );
}

export function createAuthUser(overrides) {
  const defaults = { uid: 'user-1', email: 'fan@example.com', emailVerified: true };
  return getAuth().createUser({ ...defaults, ...overrides });
}
