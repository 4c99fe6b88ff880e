import { memo, type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { formatScore, type Match, type Score } from '../../../domain/tournament/match';
import { SuggestionChip } from '../../reports/SuggestionChip';
import { PredictionCardHeader } from './PredictionCardHeader';
import { PredictionConflictSheet } from './PredictionConflictSheet';
import { ScoreStepper } from './ScoreStepper';
import { usePredictionEditor } from './usePredictionEditor';

interface PredictionCardProps {
  match: Match;
  userId: string;
  /** The pools that an edit is saved to. */
  poolIds: readonly string[];
}

/** Steppers that save by themselves. */
export const PredictionCard = memo(function PredictionCard({
  match,
  userId,
  poolIds,
}: PredictionCardProps): ReactElement {
  const { t } = useTranslation();
  const editor = usePredictionEditor(match, userId, poolIds);
  const { score, status, isEditable } = editor;
  const [unconfirmedScore, setUnconfirmedScore] = useState<Score | null>(null);
  const canApplyToAll = isEditable && (status === 'PARTIAL' || status === 'CONFLICTING');

  function changeScore(newScore: Score): void {
    if (editor.hasConflict) setUnconfirmedScore(newScore);
    else editor.setScore(newScore);
  }

  const stepperProps = { match, score, isDisabled: !isEditable, onChange: changeScore };
  return (
    <Card>
      <PredictionCardHeader match={match} status={status} />
      <View style={styles.steppers}>
        <ScoreStepper side="home" {...stepperProps} />
        <AppText
          aria-hidden
          variant="score"
          color="textMuted"
          align="center"
          maxFontSizeMultiplier={1}
          style={styles.separator}
        >
          :
        </AppText>
        <ScoreStepper side="away" {...stepperProps} />
      </View>
      <SuggestionChip match={match} isDisabled={!isEditable} onApply={changeScore} />
      {score && canApplyToAll && (
        <Button
          label={t('predictions.applyToAll', { score: formatScore(score) })}
          variant="secondary"
          onPress={() => changeScore(score)}
        />
      )}
      {isEditable && status === 'FAILED' && (
        <Button
          label={t('predictions.saveAgain')}
          accent="predictions"
          onPress={editor.retrySave}
        />
      )}
      {editor.canRetryLoad && (
        <Button label={t('common.retry')} variant="secondary" onPress={editor.retryLoad} />
      )}
      {isEditable && unconfirmedScore && (
        <PredictionConflictSheet
          scoresByPool={editor.scoresByPool}
          newScore={unconfirmedScore}
          onConfirm={() => editor.setScore(unconfirmedScore)}
          onClose={() => setUnconfirmedScore(null)}
        />
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  steppers: { flexDirection: 'row' },
  separator: { width: 16, alignSelf: 'flex-end' },
});
