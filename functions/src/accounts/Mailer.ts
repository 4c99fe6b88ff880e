export interface MailContent {
  subject: string;
  text: string;
  html: string;
}

export interface Mailer {
  /** Resolves when the mail server has accepted the mail. */
  sendMail(recipient: string, content: MailContent): Promise<void>;
}
