import { createContext, useContext } from 'react';

import { type Theme, THEMES } from '../constants/theme';

export const ThemeContext = createContext<Theme>(THEMES.dark);

export function useTheme(): Theme {
  return useContext(ThemeContext);
}
