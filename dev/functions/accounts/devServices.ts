import type { IncomingHttpHeaders } from 'node:http';

import type { AccountServices } from '../../../functions/src/accounts/createAccountFunctions';
import { createSmtpMailer } from '../../../functions/src/accounts/smtpMailer';
import { getDevPublicBaseUrl, LOOPBACK_HOST, METRO_PORT } from '../../emulators';
import { DEV_SMTP_PORT } from '../../mail/mailPort';

/** A phone opens the app in Expo Go, and any other browser opens the browser preview. */
function getAppLinkPrefix(headers: IncomingHttpHeaders): string {
  const isPhone = /Android|iPhone/.test(headers['user-agent'] ?? '');
  if (!isPhone) return `http://localhost:${METRO_PORT}/`;
  const { hostname } = new URL(`http://${headers.host}`);
  return `exp://${hostname}:${METRO_PORT}/--/`;
}

export function createDevAccountServices(): Omit<AccountServices, 'taskQueue'> {
  return {
    mailer: createSmtpMailer(() => ({
      host: LOOPBACK_HOST,
      port: DEV_SMTP_PORT,
      senderAddress: 'sign-in@noventa.example',
      isTlsRequired: false,
    })),
    accountSecrets: [],
    getPublicBaseUrl: () => getDevPublicBaseUrl(LOOPBACK_HOST),
    getOperator: () => ({
      name: 'Noventa Development',
      supportEmail: 'support@noventa.example',
      storeLinks: [],
    }),
    getAppLinkPrefix,
  };
}
