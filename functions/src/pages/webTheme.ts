import { THEMES } from '../../../constants/theme';

export const LIGHT_COLORS = THEMES.light.colors;
export const DARK_COLORS = THEMES.dark.colors;

export const FONT_FAMILY =
  "-apple-system, BlinkMacSystemFont, 'Segoe UI', Roboto, Helvetica, Arial, sans-serif";
