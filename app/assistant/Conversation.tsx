import { type ReactElement, useEffect, useMemo, useRef, useState } from 'react';
import {
  FlatList,
  type LayoutChangeEvent,
  type ListRenderItemInfo,
  StyleSheet,
  View,
} from 'react-native';

import { AbuseReportSheet } from '../../components/AbuseReportSheet';
import { CONTENT_STYLE } from '../../components/ScrollContent';
import { SPACING } from '../../constants/theme';
import type { ChatMessage } from '../../domain/assistant/chatMessage';
import { useAppSelector } from '../../hooks/useStore';
import {
  type Question,
  selectChatMessages,
  selectIsAnswering,
  selectPendingQuestion,
  selectRemainingQuestionCount,
} from '../../store/assistant';
import { selectIsMotionReduced } from '../../store/device';
import { AnswerBubble } from './AnswerBubble';
import { LimitCard } from './LimitCard';
import { PendingExchange } from './PendingExchange';
import { QuestionBubble } from './QuestionBubble';

interface ConversationProps {
  streamedText: string;
  onRetry(question: Question): void;
}

/** The list is inverted, so its end stays in view while an answer grows or the keyboard opens. */
export function Conversation({ streamedText, onRetry }: ConversationProps): ReactElement {
  const messages = useAppSelector(selectChatMessages);
  const pendingQuestion = useAppSelector(selectPendingQuestion);
  const isAnswering = useAppSelector(selectIsAnswering);
  const isLimitReached = useAppSelector(selectRemainingQuestionCount) === 0;
  const isMotionReduced = useAppSelector(selectIsMotionReduced);
  const [reportedMessage, setReportedMessage] = useState<ChatMessage | null>(null);
  const listRef = useRef<FlatList<ChatMessage>>(null);
  const listHeightRef = useRef(Infinity);
  const newestFirstMessages = useMemo(() => [...messages].reverse(), [messages]);

  useEffect(() => {
    if (isAnswering) listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [isAnswering]);

  // The first lines hold the answer itself, and a long answer would leave them above the screen.
  function scrollToAnswerStart({ nativeEvent }: LayoutChangeEvent): void {
    const offset = nativeEvent.layout.height + SPACING.md - listHeightRef.current;
    if (offset > 0) listRef.current?.scrollToOffset({ offset, animated: !isMotionReduced });
  }

  function renderMessage({ item, index }: ListRenderItemInfo<ChatMessage>): ReactElement {
    if (item.role === 'user') return <QuestionBubble text={item.text} />;
    const isLastContent = index === 0 && pendingQuestion === null && !isLimitReached;
    return (
      <View onLayout={isLastContent ? scrollToAnswerStart : undefined}>
        <AnswerBubble message={item} onReport={setReportedMessage} />
      </View>
    );
  }

  return (
    <>
      <FlatList
        ref={listRef}
        inverted
        data={newestFirstMessages}
        renderItem={renderMessage}
        onLayout={({ nativeEvent }) => {
          listHeightRef.current = nativeEvent.layout.height;
        }}
        ListHeaderComponent={
          <View style={styles.pending}>
            {pendingQuestion && (
              <PendingExchange
                questionText={pendingQuestion.text}
                streamedText={streamedText}
                errorCode={pendingQuestion.errorCode}
                onRetry={() => onRetry(pendingQuestion)}
              />
            )}
            {isLimitReached && !isAnswering && <LimitCard />}
          </View>
        }
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[CONTENT_STYLE, styles.content]}
      />
      {reportedMessage && (
        <AbuseReportSheet
          subject={{ kind: 'AI_ANSWER', targetId: reportedMessage.id, text: reportedMessage.text }}
          onClose={() => setReportedMessage(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: 'flex-end', paddingBottom: 0 },
  pending: { gap: SPACING.md },
});
