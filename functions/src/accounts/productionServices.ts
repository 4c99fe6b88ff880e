import { defineSecret, defineString } from 'firebase-functions/params';
import * as z from 'zod';

import { readSettings } from '../common/readSettings';
import { registerStartupCheck } from '../common/startupChecks';
import type { Operator } from '../pages/PageContext';
import type { AccountServices } from './createAccountFunctions';
import { createSmtpMailer, type SmtpSettings } from './smtpMailer';

const APP_LINK_PREFIX = 'noventa://';

const PARAMETERS = [
  defineString('PUBLIC_BASE_URL'),
  defineString('SMTP_HOST'),
  defineString('SMTP_PORT', { default: '465' }),
  defineString('SMTP_USER'),
  defineString('MAIL_SENDER_ADDRESS'),
  defineString('OPERATOR_NAME'),
  defineString('SUPPORT_EMAIL'),
  defineString('APP_STORE_URL', { default: '' }),
  defineString('GOOGLE_PLAY_URL', { default: '' }),
];
const smtpPassword = defineSecret('SMTP_PASSWORD');

const requiredValueSchema = z.string().trim().min(1);
const httpsUrlSchema = z.url({ protocol: /^https$/ });
const optionalUrlSchema = httpsUrlSchema.or(z.literal(''));

const settingsSchema = z.object({
  PUBLIC_BASE_URL: httpsUrlSchema.transform((url) => url.replace(/\/+$/, '')),
  SMTP_HOST: requiredValueSchema,
  SMTP_PORT: z.coerce.number().int().min(1).max(65_535),
  SMTP_USER: requiredValueSchema,
  MAIL_SENDER_ADDRESS: z.email(),
  OPERATOR_NAME: requiredValueSchema,
  SUPPORT_EMAIL: z.email(),
  APP_STORE_URL: optionalUrlSchema,
  GOOGLE_PLAY_URL: optionalUrlSchema,
});

function readAccountSettings(): z.infer<typeof settingsSchema> {
  return readSettings(PARAMETERS, settingsSchema);
}

function readSmtpSettings(): SmtpSettings {
  const settings = readAccountSettings();
  const password = smtpPassword.value();
  if (!password) throw new Error('The secret SMTP_PASSWORD is empty');
  return {
    host: settings.SMTP_HOST,
    port: settings.SMTP_PORT,
    senderAddress: settings.MAIL_SENDER_ADDRESS,
    credentials: { user: settings.SMTP_USER, pass: password },
    isTlsRequired: true,
  };
}

function readOperator(): Operator {
  const settings = readAccountSettings();
  const storeLinks = [
    { label: 'App Store', url: settings.APP_STORE_URL },
    { label: 'Google Play', url: settings.GOOGLE_PLAY_URL },
  ];
  return {
    name: settings.OPERATOR_NAME,
    supportEmail: settings.SUPPORT_EMAIL,
    storeLinks: storeLinks.filter(({ url }) => url !== ''),
  };
}

export function createAccountServices(): Omit<AccountServices, 'taskQueue'> {
  registerStartupCheck(readAccountSettings);
  return {
    mailer: createSmtpMailer(readSmtpSettings),
    accountSecrets: [smtpPassword],
    getPublicBaseUrl: () => readAccountSettings().PUBLIC_BASE_URL,
    getOperator: readOperator,
    getAppLinkPrefix: () => APP_LINK_PREFIX,
  };
}
