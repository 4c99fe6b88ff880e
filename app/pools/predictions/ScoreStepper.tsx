import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Flag } from '../../../components/Flag';
import { IconButton } from '../../../components/IconButton';
import { SPACING } from '../../../constants/theme';
import { MAX_PREDICTED_GOALS } from '../../../domain/pools/prediction';
import { stepScore } from '../../../domain/pools/predictionEditing';
import { getTeamId, type Match, type Score, type Side } from '../../../domain/tournament/match';
import { useIsNarrowLayout } from '../../../hooks/useIsNarrowLayout';
import { useTeamName } from '../../../hooks/useTeamName';

interface ScoreStepperProps {
  match: Match;
  side: Side;
  /** Null until the match is predicted. */
  score: Score | null;
  isDisabled: boolean;
  onChange(score: Score): void;
}

/** One team's name above its predicted goals. */
export function ScoreStepper({
  match,
  side,
  score,
  isDisabled,
  onChange,
}: ScoreStepperProps): ReactElement {
  const { t } = useTranslation();
  const teamId = getTeamId(match, side);
  const team = useTeamName(teamId);
  const isNarrow = useIsNarrowLayout();
  const goals = score?.[side];

  return (
    <View style={styles.stepper}>
      <View style={styles.team}>
        <Flag teamId={teamId} />
        <AppText
          variant={isNarrow ? 'label' : 'rowTitle'}
          numberOfLines={2}
          adjustsFontSizeToFit
          style={styles.teamName}
        >
          {team}
        </AppText>
      </View>
      <View style={styles.controls}>
        <IconButton
          icon="remove"
          label={t('predictions.stepper.decrease', { team })}
          isDisabled={isDisabled || goals === 0}
          onPress={() => onChange(stepScore(score, side, -1))}
        />
        <AppText
          aria-label={`${team}: ${goals ?? t('predictions.stepper.unset')}`}
          variant="score"
          color={goals === undefined ? 'textMuted' : 'textPrimary'}
          align="center"
          maxFontSizeMultiplier={1}
          numberOfLines={1}
          adjustsFontSizeToFit
          style={styles.goals}
        >
          {goals ?? '–'}
        </AppText>
        <IconButton
          icon="add"
          label={t('predictions.stepper.increase', { team })}
          isDisabled={isDisabled || goals === MAX_PREDICTED_GOALS}
          onPress={() => onChange(stepScore(score, side, 1))}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { flex: 1, alignItems: 'center', gap: SPACING.sm },
  team: {
    flexGrow: 1,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
  },
  teamName: { flexShrink: 1 },
  controls: { width: '100%', maxWidth: 136, flexDirection: 'row', alignItems: 'center' },
  goals: { flex: 1 },
});
