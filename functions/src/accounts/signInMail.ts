import { escape } from 'es-toolkit';

import { ACCENT_FILLS } from '../../../constants/theme';
import type { Language } from '../../../domain/language';
import { DARK_COLORS, FONT_FAMILY, LIGHT_COLORS } from '../pages/webTheme';
import type { MailContent } from './Mailer';
import { SIGN_IN_MAIL_TEXT } from './signInMailText';

interface SignInMailValues {
  link: string;
  code: string;
}

const DARK_STYLES = `@media (prefers-color-scheme: dark) {
  .page { background: ${DARK_COLORS.background} !important; }
  .card { background: ${DARK_COLORS.surface} !important; }
  .code { background: ${DARK_COLORS.surfaceVariant} !important; }
  .title, .code { color: ${DARK_COLORS.textPrimary} !important; }
  .body { color: ${DARK_COLORS.textSecondary} !important; }
  .note { color: ${DARK_COLORS.textMuted} !important; }
  .accent { color: ${DARK_COLORS.primary} !important; }
}`;

// Many mail clients drop style sheets and lay out only tables, so the light theme is inline.
const STYLES = {
  page: `margin:0;background:${LIGHT_COLORS.background}`,
  frame: `padding:32px 16px;font-family:${FONT_FAMILY}`,
  wordmark: `padding-bottom:24px;font-size:28px;font-weight:900;color:${LIGHT_COLORS.textPrimary}`,
  accent: `color:${LIGHT_COLORS.primary}`,
  card: `padding:32px 24px;border-radius:20px;background:${LIGHT_COLORS.surface}`,
  title: `margin:0 0 8px;font-size:24px;font-weight:900;color:${LIGHT_COLORS.textPrimary}`,
  body: `margin:0 0 16px;font-size:15px;line-height:22px;color:${LIGHT_COLORS.textSecondary}`,
  button:
    'display:block;margin:24px 0 32px;padding:14px 24px;border-radius:999px;font-size:16px;' +
    `font-weight:900;text-decoration:none;background:${ACCENT_FILLS.primary};color:${LIGHT_COLORS.onAccent}`,
  code:
    'margin:0;padding:16px;border-radius:12px;font-size:34px;font-weight:900;letter-spacing:8px;' +
    `background:${LIGHT_COLORS.surfaceVariant};color:${LIGHT_COLORS.textPrimary}`,
  note: `margin:16px 0 0;font-size:13px;line-height:18px;color:${LIGHT_COLORS.textMuted}`,
};

function renderMailHtml(language: Language, { link, code }: SignInMailValues): string {
  const text = SIGN_IN_MAIL_TEXT[language];
  return `<!doctype html>
<html lang="${language}">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="color-scheme" content="light dark">
<title>${escape(text.subject)}</title>
<style>${DARK_STYLES}</style>
</head>
<body class="page" style="${STYLES.page}">
<table role="presentation" class="page" width="100%" cellspacing="0" style="${STYLES.page}">
<tr><td align="center" style="${STYLES.frame}">
  <table role="presentation" width="100%" cellspacing="0" style="max-width:440px">
  <tr><td align="center" class="title" style="${STYLES.wordmark}">
    Noven<span class="accent" style="${STYLES.accent}">ta</span>
  </td></tr>
  <tr><td align="center" class="card" style="${STYLES.card}">
    <h1 class="title" style="${STYLES.title}">${escape(text.subject)}</h1>
    <p class="body" style="${STYLES.body}">${escape(text.linkInstruction)}</p>
    <a href="${escape(link)}" style="${STYLES.button}">${escape(text.button)}</a>
    <p class="body" style="${STYLES.body}">${escape(text.codeInstruction)}</p>
    <p class="code" style="${STYLES.code}">${escape(code)}</p>
    <p class="note" style="${STYLES.note}">${escape(text.expiry)}</p>
  </td></tr>
  <tr><td align="center">
    <p class="note" style="${STYLES.note}">${escape(text.disclaimer)}</p>
  </td></tr>
  </table>
</td></tr>
</table>
</body>
</html>`;
}

export function buildSignInMail(language: Language, values: SignInMailValues): MailContent {
  const text = SIGN_IN_MAIL_TEXT[language];
  const paragraphs = [
    text.subject,
    `${text.linkInstruction}\n${values.link}`,
    `${text.codeInstruction}\n${values.code}`,
    `${text.expiry}\n${text.disclaimer}`,
  ];
  return {
    subject: text.subject,
    text: paragraphs.join('\n\n'),
    html: renderMailHtml(language, values),
  };
}
