import { createContext, useContext } from 'react';

import { THEMES, type Theme } from '../constants/theme';

export const ThemeContext = createContext<Theme>(THEMES.dark);

export function useTheme(): Theme {
  return useContext(ThemeContext);
}
