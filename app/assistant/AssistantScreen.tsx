import { nanoid } from '@reduxjs/toolkit';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, Keyboard } from 'react-native';

import { Banner } from '../../components/Banner';
import { TabHeader } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import {
  type Question,
  recordConsent,
  selectChatMessages,
  selectHasConsented,
  selectIsAnswering,
  selectPendingQuestion,
  selectRemainingQuestionCount,
} from '../../store/assistant';
import { sendQuestion } from '../../store/assistantRequests';
import { selectIsOnline } from '../../store/device';
import type { TabScreenProps } from '../navigation/routes';
import { ClearConversationButton } from './ClearConversationButton';
import { ConsentSheet } from './ConsentSheet';
import { Conversation } from './Conversation';
import { AttachedMatchChip, SuggestionChips } from './PromptChips';
import { QuestionInput } from './QuestionInput';
import { QuotaBadge } from './QuotaBadge';
import { useAssistantSync } from './useAssistantSync';
import { useAttachedMatch } from './useAttachedMatch';
import { useSuggestions } from './useSuggestions';
import { Welcome } from './Welcome';

export function AssistantScreen(screenProps: TabScreenProps<'Assistant'>): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isOnline = useAppSelector(selectIsOnline);
  const isAnswering = useAppSelector(selectIsAnswering);
  const hasConsented = useAppSelector(selectHasConsented);
  const isLimitReached = useAppSelector(selectRemainingQuestionCount) === 0;
  const hasConversation = useAppSelector(
    (state) => selectChatMessages(state).length > 0 || selectPendingQuestion(state) !== null,
  );
  const [draftText, setDraftText] = useState('');
  const [draftKey, setDraftKey] = useState(0);
  const [streamedText, setStreamedText] = useState('');
  const [questionAwaitingConsent, setQuestionAwaitingConsent] = useState<Question | null>(null);
  const history = useAssistantSync();
  const { attachedMatch, detachMatch } = useAttachedMatch(screenProps);
  const allSuggestions = useSuggestions(attachedMatch);
  const suggestions = isOnline && !isAnswering && !isLimitReached ? allSuggestions : [];

  // iOS applies a pending autocorrection when the keyboard closes, which would put the sent text
  // back. A new key replaces the native input, so that its late change event is dropped.
  function clearDraft(): void {
    setDraftText('');
    setDraftKey((key) => key + 1);
  }

  function streamAnswer(question: Question): void {
    if (question.text === draftText.trim()) clearDraft();
    setStreamedText('');
    detachMatch();
    void dispatch(
      sendQuestion(question, {
        onChunk: (chunk) => setStreamedText((text) => text + chunk),
        onAnswer: () => AccessibilityInfo.announceForAccessibility(t('assistant.answer.ready')),
      }),
    );
  }

  function submitQuestion({ text, matchId }: Omit<Question, 'id'>): void {
    Keyboard.dismiss();
    const question = { id: nanoid(), text, matchId };
    if (hasConsented) streamAnswer(question);
    else setQuestionAwaitingConsent(question);
  }

  function acceptConsent(question: Question): void {
    dispatch(recordConsent());
    setQuestionAwaitingConsent(null);
    streamAnswer(question);
  }

  const header = (
    <>
      <TabHeader
        title={t('common.tabs.Assistant')}
        action={
          <>
            <QuotaBadge />
            {hasConversation && <ClearConversationButton />}
          </>
        }
      />
      {!isOnline && <Banner icon="cloud-offline-outline" message={t('assistant.offline')} />}
      {isOnline && history.errorCode !== null && (
        <Banner icon="refresh" message={t('assistant.historyFailed')} onPress={history.retry} />
      )}
    </>
  );
  const footer = (
    <>
      {hasConversation && <SuggestionChips suggestions={suggestions} onSelect={submitQuestion} />}
      {attachedMatch && <AttachedMatchChip match={attachedMatch} onRemove={detachMatch} />}
      <QuestionInput
        inputKey={draftKey}
        text={draftText}
        onChangeText={setDraftText}
        onSubmit={() =>
          submitQuestion({ text: draftText.trim(), matchId: attachedMatch?.id ?? null })
        }
      />
    </>
  );

  return (
    <Screen header={header} footer={footer}>
      {hasConversation || isLimitReached ? (
        <Conversation streamedText={streamedText} onRetry={streamAnswer} />
      ) : (
        <Welcome
          attachedMatch={attachedMatch}
          suggestions={suggestions}
          onSelect={submitQuestion}
        />
      )}
      {questionAwaitingConsent && (
        <ConsentSheet
          onAgree={() => acceptConsent(questionAwaitingConsent)}
          onClose={() => setQuestionAwaitingConsent(null)}
        />
      )}
    </Screen>
  );
}
