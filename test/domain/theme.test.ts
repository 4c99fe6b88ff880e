import { ACCENT_FILLS, MEDAL_COLORS, THEMES } from '../../constants/theme';

const MIN_CONTRAST_RATIO = 4.5;
const MIN_GRAPHIC_CONTRAST_RATIO = 3;
const TEXT_COLOR_NAMES = [
  'textPrimary',
  'textSecondary',
  'textMuted',
  ...Object.keys(ACCENT_FILLS),
];

// WCAG 2 relative luminance.
function computeLuminance(hexColor) {
  const [red, green, blue] = [1, 3, 5]
    .map((offset) => parseInt(hexColor.slice(offset, offset + 2), 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function computeContrastRatio(...hexColors) {
  const luminances = hexColors.map(computeLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each(['light', 'dark'])('the %s theme', (scheme) => {
  const { colors } = THEMES[scheme];

  it.each(['background', 'surface', 'surfaceVariant'])(
    'has no low-contrast text on %s',
    (surfaceName) => {
      const lowContrastNames = TEXT_COLOR_NAMES.filter(
        (name) => computeContrastRatio(colors[name], colors[surfaceName]) < MIN_CONTRAST_RATIO,
      );

      expect(lowContrastNames).toEqual([]);
    },
  );

  it.each(['standingsGraphic', 'poolsGraphic'])('keeps %s visible on a card', (name) => {
    const ratio = computeContrastRatio(colors[name], colors.surface);

    expect(ratio).toBeGreaterThanOrEqual(MIN_GRAPHIC_CONTRAST_RATIO);
  });

  it('has no low-contrast label on an accent fill', () => {
    const lowContrastFills = [...Object.values(ACCENT_FILLS), ...MEDAL_COLORS].filter(
      (fill) => computeContrastRatio(colors.onAccent, fill) < MIN_CONTRAST_RATIO,
    );

    expect(lowContrastFills).toEqual([]);
  });
});
