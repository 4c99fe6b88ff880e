import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useTheme } from '../hooks/useTheme';

export const DIVIDER_HEIGHT = 1;

export function Divider(): ReactElement {
  const { colors } = useTheme();
  return <View style={{ height: DIVIDER_HEIGHT, backgroundColor: colors.surfaceVariant }} />;
}
