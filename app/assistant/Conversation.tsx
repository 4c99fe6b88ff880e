import { useEffect, useMemo, useRef, useState, type ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { AbuseReportSheet } from '../../components/AbuseReportSheet';
import { CONTENT_STYLE } from '../../components/ScrollContent';
import { SPACING } from '../../constants/theme';
import type { ChatMessage } from '../../domain/assistant/chatMessage';
import { useAppSelector } from '../../hooks/useStore';
import {
  selectChatMessages,
  selectIsAnswering,
  selectPendingQuestion,
  selectRemainingQuestionCount,
  type Question,
} from '../../store/assistant';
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
  const [reportedMessage, setReportedMessage] = useState<ChatMessage | null>(null);
  const listRef = useRef<FlatList<ChatMessage>>(null);
  const newestFirstMessages = useMemo(() => [...messages].reverse(), [messages]);

  useEffect(() => {
    if (isAnswering) listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [isAnswering]);

  return (
    <>
      <FlatList
        ref={listRef}
        inverted
        data={newestFirstMessages}
        renderItem={({ item }) =>
          item.role === 'user' ? (
            <QuestionBubble text={item.text} />
          ) : (
            <AnswerBubble message={item} onReport={setReportedMessage} />
          )
        }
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
