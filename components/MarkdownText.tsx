import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../constants/theme';
import { type MarkdownBlock, parseMarkdown } from '../domain/assistant/markdown';
import { AppText } from './AppText';

function Block({ block, isFirst }: { block: MarkdownBlock; isFirst: boolean }): ReactElement {
  if (block.type === 'heading') {
    return (
      <AppText role="heading" variant="rowValue" style={!isFirst && styles.laterHeading}>
        {block.spans.map(({ text }) => text).join('')}
      </AppText>
    );
  }

  const spans = block.spans.map(({ text, isBold }, index) =>
    isBold ? (
      <AppText key={index} style={styles.bold}>
        {text}
      </AppText>
    ) : (
      text
    ),
  );
  if (block.type === 'paragraph') return <AppText>{spans}</AppText>;
  return (
    <View style={styles.listItem}>
      <AppText aria-hidden color="assistant" style={styles.bold}>
        {block.marker}
      </AppText>
      <AppText style={styles.listItemText}>{spans}</AppText>
    </View>
  );
}

/** Renders model output, complete or still streaming. */
export function MarkdownText({ text }: { text: string }): ReactElement {
  return (
    <View style={styles.blocks}>
      {parseMarkdown(text).map((block, index) => (
        <Block key={index} block={block} isFirst={index === 0} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  blocks: { gap: SPACING.sm },
  laterHeading: { marginTop: SPACING.sm },
  bold: { fontWeight: '800' },
  listItem: { flexDirection: 'row', gap: SPACING.sm },
  listItemText: { flex: 1 },
});
