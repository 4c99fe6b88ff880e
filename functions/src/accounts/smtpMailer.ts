import { createTransport } from 'nodemailer';

import { SECOND_MS } from '../../../domain/time';
import type { Mailer } from './Mailer';

const IMPLICIT_TLS_PORT = 465;
// The library's defaults are minutes long, and a user is waiting for the answer.
const SMTP_TIMEOUT_MS = 10 * SECOND_MS;

export interface SmtpSettings {
  host: string;
  port: number;
  senderAddress: string;
  credentials?: { user: string; pass: string };
  /** Refuses a server that does not upgrade the connection with STARTTLS. */
  isTlsRequired: boolean;
}

/** `getSettings` runs for each mail, since a secret cannot be read while the module loads. */
export function createSmtpMailer(getSettings: () => SmtpSettings): Mailer {
  return {
    async sendMail(recipient, content) {
      const { host, port, senderAddress, credentials, isTlsRequired } = getSettings();
      const transport = createTransport({
        host,
        port,
        auth: credentials,
        secure: port === IMPLICIT_TLS_PORT,
        requireTLS: isTlsRequired,
        dnsTimeout: SMTP_TIMEOUT_MS,
        connectionTimeout: SMTP_TIMEOUT_MS,
        greetingTimeout: SMTP_TIMEOUT_MS,
        socketTimeout: SMTP_TIMEOUT_MS,
      });
      await transport.sendMail({
        ...content,
        from: { name: 'Noventa', address: senderAddress },
        to: recipient,
        headers: { 'Auto-Submitted': 'auto-generated' },
      });
    },
  };
}
