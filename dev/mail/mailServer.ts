import type { ParsedMail } from 'mailparser';

import { DEV_SMTP_PORT } from './mailPort';
import { type SmtpReceiver, startSmtpReceiver } from './smtpReceiver';

interface SignInMailFields {
  recipient?: string;
  link?: string;
  code?: string;
}

export function parseSignInMail({ to, text = '' }: ParsedMail): SignInMailFields {
  return {
    recipient: [to].flat()[0]?.text,
    link: /^https?:\S+$/m.exec(text)?.[0],
    code: /^\d{6}$/m.exec(text)?.[0],
  };
}

/** Receives the development backend's mail, and prints each sign-in link and code. */
export function startMailServer(): Promise<SmtpReceiver> {
  return startSmtpReceiver(DEV_SMTP_PORT, (mail) => {
    const { recipient, link, code } = parseSignInMail(mail);
    console.log(`\nSign-in mail for ${recipient}\n  Code: ${code}\n  Link: ${link}\n`);
  });
}
