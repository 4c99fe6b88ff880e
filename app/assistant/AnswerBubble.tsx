import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Icon, type IconName } from '../../components/Icon';
import { MarkdownText } from '../../components/MarkdownText';
import { Skeleton } from '../../components/Skeleton';
import { SpringPressable } from '../../components/SpringPressable';
import { type ColorName, MIN_TOUCH_SIZE, SPACING } from '../../constants/theme';
import type { ChatMessage } from '../../domain/assistant/chatMessage';
import { AnswerCardRow } from './AnswerCardRow';

interface CaptionProps {
  icon: IconName;
  text: string;
  color: ColorName;
}

function Caption({ icon, text, color }: CaptionProps): ReactElement {
  return (
    <View style={styles.caption}>
      <Icon name={icon} size={14} color={color} />
      <AppText variant="caption" color={color} style={styles.captionText}>
        {text}
      </AppText>
    </View>
  );
}

interface AnswerBubbleProps {
  message: ChatMessage;
  onReport(message: ChatMessage): void;
}

export const AnswerBubble = memo(function AnswerBubble({
  message,
  onReport,
}: AnswerBubbleProps): ReactElement {
  const { t } = useTranslation();
  const { text, grounding } = message;
  const source = grounding?.source;
  return (
    <Card style={[styles.bubble, styles.bubbleWithFooter]}>
      <MarkdownText text={text} />
      {grounding?.usesForecast && (
        <Caption icon="happy-outline" color="pools" text={t('assistant.answer.forecastNotice')} />
      )}
      {grounding && grounding.cards.length > 0 && (
        <View style={styles.cards}>
          {grounding.cards.map((card) => (
            <AnswerCardRow key={card.id} card={card} />
          ))}
        </View>
      )}
      <View style={styles.footer}>
        <Caption
          icon={source ? 'checkmark-circle' : 'information-circle'}
          color="textMuted"
          text={source ? t(`assistant.answer.sources.${source}`) : t('assistant.answer.noSource')}
        />
        <SpringPressable
          aria-label={t('assistant.answer.report')}
          onPress={() => onReport(message)}
          style={styles.reportButton}
        >
          <Icon name="flag-outline" size={16} color="textMuted" />
        </SpringPressable>
      </View>
    </Card>
  );
});

/** The answer as far as it has arrived, or its skeleton before the first chunk. */
export function StreamingAnswerBubble({ text }: { text: string }): ReactElement {
  const { t } = useTranslation();
  if (text.trim() !== '') {
    return (
      <Card aria-busy style={styles.bubble}>
        <MarkdownText text={text} />
      </Card>
    );
  }
  const label = t('assistant.answer.loading');
  return (
    <Card accessible role="progressbar" aria-label={label} style={styles.bubble}>
      <Caption icon="sparkles" color="assistant" text={label} />
      <Skeleton />
      <Skeleton width="62%" />
    </Card>
  );
}

const styles = StyleSheet.create({
  bubble: { borderBottomLeftRadius: SPACING.xs },
  bubbleWithFooter: { paddingBottom: 0 },
  cards: { gap: SPACING.sm },
  caption: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  captionText: { flexShrink: 1 },
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginTop: -SPACING.md,
    marginRight: -SPACING.md,
  },
  reportButton: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
