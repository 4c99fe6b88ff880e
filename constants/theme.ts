import type { TextStyle } from 'react-native';

/** Fill colours, equal in both themes. Labels on them use `onAccent`. */
export const ACCENT_FILLS = {
  primary: '#f59e0b',
  live: '#22c55e',
  matches: '#38bdf8',
  standings: '#a3e635',
  predictions: '#f472b6',
  pools: '#fbbf24',
  assistant: '#b9a3fc',
  error: '#ef4444',
};
export type Accent = keyof typeof ACCENT_FILLS;

// In a palette, an accent's entry is its text colour. A `Graphic` entry is for bars and markers.
const DARK_COLORS = {
  background: '#030d18',
  surface: '#132b36',
  surfaceVariant: '#1d3b47',
  outline: '#335664',
  tabBar: '#0b1220',
  scrim: '#000000b3',
  textPrimary: '#f8fafc',
  textSecondary: '#cbd5e1',
  textMuted: '#94a3b8',
  onAccent: '#020617',
  onDark: '#f8fafc',
  onDarkMuted: '#bfdbfe',
  primary: '#f59e0b',
  live: '#4ade80',
  matches: '#38bdf8',
  standings: '#a3e635',
  predictions: '#f783c0',
  pools: '#fbbf24',
  assistant: '#b9a3fc',
  error: '#fb8a8a',
  standingsGraphic: '#a3e635',
  poolsGraphic: '#fbbf24',
};
export type ColorName = keyof typeof DARK_COLORS;

const LIGHT_COLORS: Record<ColorName, string> = {
  background: '#e6eef2',
  surface: '#ffffff',
  surfaceVariant: '#edf3f6',
  outline: '#b6c6cf',
  tabBar: '#ffffff',
  scrim: '#0f172a80',
  textPrimary: '#0f172a',
  textSecondary: '#334155',
  textMuted: '#475569',
  onAccent: '#020617',
  onDark: '#f8fafc',
  onDarkMuted: '#bfdbfe',
  primary: '#92400e',
  live: '#166534',
  matches: '#0369a1',
  standings: '#3f6212',
  predictions: '#be185d',
  pools: '#854d0e',
  assistant: '#6d28d9',
  error: '#b91c1c',
  standingsGraphic: '#65a30d',
  poolsGraphic: '#d97706',
};

export interface Theme {
  scheme: 'light' | 'dark';
  colors: Record<ColorName, string>;
}

export const THEMES: Record<Theme['scheme'], Theme> = {
  light: { scheme: 'light', colors: LIGHT_COLORS },
  dark: { scheme: 'dark', colors: DARK_COLORS },
};

export const MEDAL_COLORS = ['#fbbf24', '#cbd5e1', '#d97706'];
export const BANNER_GRADIENT = { start: '#1e3a8a', end: '#07142e' };
export const PITCH_COLORS = { grass: '#14532d', stripe: '#124a28', line: '#4a8763' };
export const SIDE_ACCENTS = { home: 'primary', away: 'matches' } as const;
export const OUTCOME_COLORS = { WIN: 'live', DRAW: 'textSecondary', LOSS: 'error' } as const;

export const ACCENT_GRADIENTS: Record<Accent, { start: string; end: string }> = {
  primary: { start: '#fcd34d', end: '#d97706' },
  live: { start: '#86efac', end: '#16a34a' },
  matches: { start: '#7dd3fc', end: '#0284c7' },
  standings: { start: '#bef264', end: '#65a30d' },
  predictions: { start: '#f9a8d4', end: '#db2777' },
  pools: { start: '#fcd34d', end: '#e08906' },
  assistant: { start: '#c4b5fd', end: '#7c3aed' },
  error: { start: '#fca5a5', end: '#dc2626' },
};

export const TYPOGRAPHY = {
  tabLabel: { fontSize: 11, lineHeight: 14, fontWeight: '700' },
  caption: { fontSize: 12, lineHeight: 16, fontWeight: '700' },
  footnote: { fontSize: 13, lineHeight: 18, fontWeight: '400' },
  label: { fontSize: 13, lineHeight: 18, fontWeight: '800' },
  rowLabel: { fontSize: 14, lineHeight: 18, fontWeight: '700' },
  body: { fontSize: 15, lineHeight: 22, fontWeight: '400' },
  rowTitle: { fontSize: 15, lineHeight: 20, fontWeight: '800' },
  button: { fontSize: 15, lineHeight: 20, fontWeight: '900' },
  rowValue: { fontSize: 17, lineHeight: 22, fontWeight: '900' },
  cardTitle: { fontSize: 19, lineHeight: 24, fontWeight: '800' },
  screenTitle: { fontSize: 24, lineHeight: 30, fontWeight: '900' },
  score: { fontSize: 34, lineHeight: 42, fontWeight: '900' },
} satisfies Record<string, TextStyle>;
export type TextVariant = keyof typeof TYPOGRAPHY;

export const MAX_FONT_SCALE = 1.5;
export const SPACING = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };
export const RADIUS = { row: 12, banner: 16, card: 20, pill: 999 };
export const MIN_TOUCH_SIZE = 44;
export const DURATION_MS = { fade: 200, reorder: 450, pulse: 700, goalOverlay: 1500, toast: 3500 };

/** Appends an alpha channel to a six-digit hex colour. */
export function applyOpacity(hexColor: string, opacity: number): string {
  const alpha = Math.round(opacity * 255);
  return `${hexColor}${alpha.toString(16).padStart(2, '0')}`;
}
