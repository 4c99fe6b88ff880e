import { ACCENT_FILLS, type Theme } from '../../../constants/theme';
import { DARK_COLORS, FONT_FAMILY, LIGHT_COLORS } from './webTheme';

function declareColorVariables(colors: Theme['colors']): string {
  const declarations = Object.entries(colors).map(([name, color]) => `--${name}: ${color};`);
  return `:root { ${declarations.join(' ')} }`;
}

export const PAGE_STYLES = `
${declareColorVariables(LIGHT_COLORS)}
@media (prefers-color-scheme: dark) { ${declareColorVariables(DARK_COLORS)} }

* { box-sizing: border-box; margin: 0; }
body {
  display: flex; flex-direction: column; gap: 24px;
  max-width: 720px; min-height: 100svh; margin: 0 auto; padding: 32px 16px;
  background: var(--background); color: var(--textSecondary);
  font: 1rem/1.5 ${FONT_FAMILY}; overflow-wrap: break-word;
}
body.prompt { max-width: 440px; justify-content: center; text-align: center; }

header {
  display: flex; align-items: center; justify-content: center; gap: 12px;
  color: var(--textPrimary); font-size: 28px; font-weight: 900;
}
.logo { position: relative; display: grid; place-items: center; width: 52px; height: 52px; font-size: 21px; }
.logo::before {
  content: ''; position: absolute; inset: 0; transform: rotate(45deg);
  border: 5px solid ${ACCENT_FILLS.primary}; border-left-color: var(--outline); border-radius: 50%;
}

main { display: grid; gap: 12px; padding: 24px; border-radius: 20px; background: var(--surface); }
.prompt main { gap: 16px; }
h1, h2 { color: var(--textPrimary); line-height: 1.25; }
h1 { font-size: 1.5rem; font-weight: 900; }
h2 { margin-top: 16px; font-size: 1.1875rem; font-weight: 800; }
ol, ul { display: grid; gap: 8px; padding-left: 24px; }
a, .accent, li::marker { color: var(--primary); }
a, li::marker { font-weight: 800; }

.button { padding: 12px 24px; border-radius: 999px; font-weight: 900; text-decoration: none; }
.button:active { opacity: 0.75; }
.filled { background: ${ACCENT_FILLS.primary}; color: var(--onAccent); }
.secondary, .code { background: var(--surfaceVariant); color: var(--textPrimary); }
.code {
  padding: 12px 0; border-radius: 12px;
  font-size: 34px; font-weight: 900; letter-spacing: 6px; user-select: all;
}
.note { color: var(--textMuted); font-size: 0.875rem; }

footer { display: grid; justify-items: center; gap: 8px; }
nav { display: flex; flex-wrap: wrap; justify-content: center; }
nav a { padding: 12px 8px; color: var(--textMuted); font-size: 0.8125rem; text-decoration: none; }
.languages { padding: 4px; border-radius: 999px; background: var(--surface); }
.languages a { padding: 10px 16px; border-radius: 999px; }
.languages [aria-current='true'] { background: var(--surfaceVariant); color: var(--textPrimary); }
`;
