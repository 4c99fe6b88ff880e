// The values of constants/theme.ts, which the server cannot import: it depends on React Native.
export const LIGHT_COLORS = {
  background: '#e6eef2',
  surface: '#ffffff',
  surfaceVariant: '#edf3f6',
  outline: '#b6c6cf',
  textPrimary: '#0f172a',
  textSecondary: '#334155',
  textMuted: '#475569',
  primary: '#92400e',
};
export type WebColors = typeof LIGHT_COLORS;

export const DARK_COLORS: WebColors = {
  background: '#030d18',
  surface: '#132b36',
  surfaceVariant: '#1d3b47',
  outline: '#335664',
  textPrimary: '#f8fafc',
  textSecondary: '#cbd5e1',
  textMuted: '#94a3b8',
  primary: '#f59e0b',
};

export const ACCENT_COLORS = { fill: '#f59e0b', label: '#020617' };

export const FONT_FAMILY =
  "-apple-system, BlinkMacSystemFont, 'Segoe UI', Roboto, Helvetica, Arial, sans-serif";
