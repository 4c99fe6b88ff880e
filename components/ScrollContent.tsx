import type { ComponentPropsWithRef, ReactElement } from 'react';
import { ScrollView, type ViewStyle } from 'react-native';

import { SPACING } from '../constants/theme';

export const CONTENT_STYLE: ViewStyle = {
  flexGrow: 1,
  gap: SPACING.md,
  paddingHorizontal: SPACING.lg,
  paddingBottom: SPACING.lg,
};

export function ScrollContent({
  contentContainerStyle,
  ...scrollViewProps
}: ComponentPropsWithRef<typeof ScrollView>): ReactElement {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[CONTENT_STYLE, contentContainerStyle]}
      {...scrollViewProps}
    />
  );
}
