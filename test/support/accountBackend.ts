import { parseSignInMail } from '../../dev/mail/mailServer';
import { startSmtpReceiver } from '../../dev/mail/smtpReceiver';
import { createAccountFunctions } from '../../functions/src/accounts/createAccountFunctions';
import { FakeTaskQueue } from './FakeTaskQueue';

/** The real account functions, with a manually drained queue. */
export function createAccountBackend(serviceOverrides = {}) {
  const taskQueue = new FakeTaskQueue();
  const functions = createAccountFunctions({
    taskQueue,
    mailer: { sendMail: async () => {} },
    accountSecrets: [],
    getPublicBaseUrl: () => 'https://noventa.example',
    getAppLinkPrefix: () => 'noventa://',
    getOperator: () => ({
      name: 'Example & Sons',
      supportEmail: 'support@noventa.example',
      storeLinks: [{ label: 'Google Play', url: 'https://store.example/noventa' }],
    }),
    ...serviceOverrides,
  });
  return { functions, taskQueue };
}

/** Starts a real SMTP server. With port 0 it takes a free port. */
export async function startInbox(port = 0) {
  const mails = [];
  const receiver = await startSmtpReceiver(port, (mail) => {
    const fields = parseSignInMail(mail);
    const token = new URL(fields.link).searchParams.get('token');
    mails.push({ ...fields, token, subject: mail.subject, html: mail.html });
  });
  return { ...receiver, mails };
}
