import { once } from 'node:events';
import type { AddressInfo } from 'node:net';

import { type ParsedMail, simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

import { LOOPBACK_HOST } from '../emulators';

export interface SmtpReceiver {
  port: number;
  close(): Promise<void>;
}

/** An unencrypted loopback SMTP server that passes each mail to `onMail` and relays nothing. */
export async function startSmtpReceiver(
  port: number,
  onMail: (mail: ParsedMail) => void,
): Promise<SmtpReceiver> {
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData(stream, _session, callback) {
      simpleParser(stream)
        .then(onMail)
        .then(() => callback(), callback);
    },
  });
  smtpServer.on('error', (error) => console.error(`SMTP port ${port}: ${error.message}`));
  const socketServer = smtpServer.listen(port, LOOPBACK_HOST);
  await once(socketServer, 'listening');
  return {
    port: (socketServer.address() as AddressInfo).port,
    close: () => new Promise((resolve) => smtpServer.close(() => resolve())),
  };
}
