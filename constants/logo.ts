/** "90" inside a three-quarter ring, as strokes in a 100 × 100 view box. */
export const LOGO_GEOMETRY = {
  trackPath: 'M 50 6 A 44 44 0 0 1 50 94 A 44 44 0 0 1 50 6',
  arcPath: 'M 50 6 A 44 44 0 1 1 6 50',
  digitsPath:
    'M 44.5 45 A 8 8 0 0 0 28.5 45 A 8 8 0 0 0 44.5 45 V 53 Q 44.5 63 33 63 ' +
    'M 55.5 45 A 8 8 0 0 1 71.5 45 V 55 A 8 8 0 0 1 55.5 55 Z',
  ringWidth: 10,
  digitWidth: 7,
};
