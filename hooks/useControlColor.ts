import { createContext, useContext } from 'react';

import { useTheme } from './useTheme';

/** True inside a card, sheet or dialog. */
export const IsOnSurfaceContext = createContext(false);

/** The background of a neutral control, which must differ from the colour behind it. */
export function useControlColor(): string {
  const { colors } = useTheme();
  return useContext(IsOnSurfaceContext) ? colors.surfaceVariant : colors.surface;
}
