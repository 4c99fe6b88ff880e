import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { SPACING } from '../../constants/theme';
import type { ErrorCode } from '../../domain/errors';
import { useErrorAnnouncement } from '../../hooks/useErrorAnnouncement';
import { useAppSelector } from '../../hooks/useStore';
import { selectRemainingQuestionCount } from '../../store/assistant';
import { selectIsOnline } from '../../store/device';
import { StreamingAnswerBubble } from './AnswerBubble';
import { QuestionBubble } from './QuestionBubble';

interface FailureProps {
  errorCode: ErrorCode;
  onRetry(): void;
}

function Failure({ errorCode, onRetry }: FailureProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useAppSelector(selectIsOnline);
  const hasQuestionsLeft = useAppSelector(selectRemainingQuestionCount) !== 0;
  const message = t(`errors.${errorCode}`);
  useErrorAnnouncement(message);

  const retryButton = (
    <Button
      label={t('common.retry')}
      icon="refresh"
      accent="assistant"
      isDisabled={!isOnline}
      onPress={onRetry}
    />
  );

  // A blocked question can be sent after an upgrade or on the next day.
  if (errorCode === 'QUESTION_LIMIT_REACHED') {
    return (
      <>
        <AppText role="alert" variant="caption" color="error" align="right" style={styles.notSent}>
          {t('assistant.limit.notSent')}
        </AppText>
        {hasQuestionsLeft && retryButton}
      </>
    );
  }
  return (
    <Card>
      <View accessible role="alert" aria-live="polite" style={styles.failure}>
        <IconTile icon="alert-circle" accent="error" size={40} />
        <AppText style={styles.failureText}>{message}</AppText>
      </View>
      {retryButton}
    </Card>
  );
}

interface PendingExchangeProps {
  questionText: string;
  streamedText: string;
  errorCode: ErrorCode | null;
  onRetry(): void;
}

/** The question that is being answered, or that failed. */
export function PendingExchange({
  questionText,
  streamedText,
  errorCode,
  onRetry,
}: PendingExchangeProps): ReactElement {
  return (
    <>
      <QuestionBubble text={questionText} />
      {errorCode === null ? (
        <StreamingAnswerBubble text={streamedText} />
      ) : (
        <Failure errorCode={errorCode} onRetry={onRetry} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  notSent: { marginTop: -SPACING.sm },
  failure: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  failureText: { flex: 1 },
});
