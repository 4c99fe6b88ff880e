import { SIGN_IN_LINK_LIFETIME_MINUTES } from '../../../domain/accounts/emailSignIn';
import type { Language } from '../../../domain/language';

const en = {
  subject: 'Sign in to Noventa',
  linkInstruction: 'Open this link on the phone where you asked to sign in.',
  button: 'Sign in',
  codeInstruction: 'Reading this on another device? Enter this code in the app:',
  expiry: `The link or the code works once, for ${SIGN_IN_LINK_LIFETIME_MINUTES} minutes. Don’t share them with anyone.`,
  disclaimer: 'If you didn’t ask to sign in, you can ignore this email.',
};

export const SIGN_IN_MAIL_TEXT: Record<Language, typeof en> = {
  en,
  pt: {
    subject: 'Entre no Noventa',
    linkInstruction: 'Abra este link no celular em que você pediu para entrar.',
    button: 'Entrar',
    codeInstruction: 'Está lendo em outro aparelho? Digite este código no app:',
    expiry: `O link ou o código vale uma única vez, por ${SIGN_IN_LINK_LIFETIME_MINUTES} minutos. Não compartilhe com ninguém.`,
    disclaimer: 'Se você não pediu para entrar, pode ignorar este e-mail.',
  },
  es: {
    subject: 'Inicia sesión en Noventa',
    linkInstruction: 'Abre este enlace en el teléfono donde pediste iniciar sesión.',
    button: 'Iniciar sesión',
    codeInstruction: '¿Lo lees en otro dispositivo? Escribe este código en la app:',
    expiry: `El enlace o el código sirve una sola vez, durante ${SIGN_IN_LINK_LIFETIME_MINUTES} minutos. No los compartas con nadie.`,
    disclaimer: 'Si no pediste iniciar sesión, puedes ignorar este correo.',
  },
};
