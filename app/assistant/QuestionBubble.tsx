import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { ACCENT_FILLS, RADIUS, SPACING } from '../../constants/theme';

export function QuestionBubble({ text }: { text: string }): ReactElement {
  return (
    <View style={styles.bubble}>
      <AppText selectable variant="rowTitle" color="onAccent">
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  bubble: {
    maxWidth: '82%',
    alignSelf: 'flex-end',
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.card,
    borderBottomRightRadius: SPACING.xs,
    backgroundColor: ACCENT_FILLS.assistant,
  },
});
