import type { Accent } from './theme';

/** SVG paths in a 64 × 64 view box. */
interface IllustrationShape {
  accent: Accent;
  fillPath: string;
  strokePath?: string;
  /** Thin lines drawn over the fill in the surface colour. */
  detailPath?: string;
}

export type IllustrationName =
  | 'ball'
  | 'trophy'
  | 'sparkles'
  | 'diamond'
  | 'star'
  | 'search'
  | 'calendar'
  | 'chart'
  | 'shirt'
  | 'pencil'
  | 'mail'
  | 'offline'
  | 'warning';

export const ILLUSTRATIONS: Record<IllustrationName, IllustrationShape> = {
  ball: {
    accent: 'matches',
    fillPath: 'M 32 23 L 41 29.5 L 37.5 40 H 26.5 L 23 29.5 Z',
    strokePath:
      'M 32 8 A 24 24 0 0 1 32 56 A 24 24 0 0 1 32 8 M 32 23 V 9 M 41 29.5 L 54 25 ' +
      'M 37.5 40 L 46 51 M 26.5 40 L 18 51 M 23 29.5 L 10 25',
  },
  trophy: {
    accent: 'pools',
    fillPath: 'M 20 10 H 44 V 26 A 12 12 0 0 1 20 26 Z M 22 52 H 42 V 55 H 22 Z',
    strokePath: 'M 32 38 V 51 M 19 16 H 9 Q 9 30 21 31 M 45 16 H 55 Q 55 30 43 31',
    detailPath: 'M 26 16 V 25',
  },
  sparkles: {
    accent: 'assistant',
    fillPath:
      'M 27 18 Q 30 34 46 37 Q 30 40 27 56 Q 24 40 8 37 Q 24 34 27 18 Z ' +
      'M 48 8 Q 49 15 56 16 Q 49 17 48 24 Q 47 17 40 16 Q 47 15 48 8 Z',
  },
  diamond: {
    accent: 'pools',
    fillPath: 'M 19 12 H 45 L 56 26 L 32 54 L 8 26 Z',
    detailPath: 'M 14 26 H 50 M 27 16 L 23 26 L 32 45 L 41 26 L 37 16',
  },
  star: {
    accent: 'primary',
    fillPath: 'M 32 9 L 39 24 L 55 26 L 43 37 L 46 54 L 32 46 L 18 54 L 21 37 L 9 26 L 25 24 Z',
  },
  search: {
    accent: 'matches',
    fillPath: 'M 44 42 L 55 53 L 53 55 L 42 44 Z',
    strokePath: 'M 28 10 A 18 18 0 0 1 28 46 A 18 18 0 0 1 28 10 M 19 28 A 9 9 0 0 1 28 19',
  },
  calendar: {
    accent: 'matches',
    fillPath:
      'M 15 15 H 49 Q 53 15 53 19 V 50 Q 53 54 49 54 H 15 Q 11 54 11 50 V 19 Q 11 15 15 15 Z',
    strokePath: 'M 22 8 V 15 M 42 8 V 15',
    detailPath: 'M 15 25 H 49 M 19 35 H 23 M 30 35 H 34 M 41 35 H 45 M 19 45 H 23 M 30 45 H 34',
  },
  chart: {
    accent: 'standings',
    fillPath: 'M 10 30 H 19 V 54 H 10 Z M 27.5 10 H 36.5 V 54 H 27.5 Z M 45 38 H 54 V 54 H 45 Z',
  },
  shirt: {
    accent: 'standings',
    fillPath: 'M 23 11 Q 32 21 41 11 L 56 19 L 52 29 L 44 26 V 54 H 20 V 26 L 12 29 L 8 19 Z',
    detailPath: 'M 28 29 H 36 L 31 43',
  },
  pencil: {
    accent: 'predictions',
    fillPath: 'M 43 10 L 53 20 L 24 49 L 11 52 L 14 39 Z',
    strokePath: 'M 37 53 H 54',
    detailPath: 'M 38 17 L 46 25 M 17 39 L 24 46',
  },
  mail: {
    accent: 'primary',
    fillPath: 'M 13 16 H 51 Q 55 16 55 20 V 45 Q 55 49 51 49 H 13 Q 9 49 9 45 V 20 Q 9 16 13 16 Z',
    detailPath: 'M 15 23 L 32 36 L 49 23',
  },
  offline: {
    accent: 'pools',
    fillPath: 'M 19 48 A 11 11 0 0 1 18 26 A 14.5 14.5 0 0 1 46 28 A 10 10 0 0 1 46 48 Z',
    detailPath: 'M 26 29 L 38 41 M 38 29 L 26 41',
  },
  warning: {
    accent: 'error',
    fillPath: 'M 32 11 L 56 52 H 8 Z',
    detailPath: 'M 32 25 V 38 M 32 45 V 45.5',
  },
};
