import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, Animated, StyleSheet, View } from 'react-native';

import { ACCENT_FILLS, DURATION_MS, RADIUS, SPACING } from '../constants/theme';
import { findNewGoal } from '../domain/matchCentre/newGoal';
import type { Match, MatchGoal } from '../domain/tournament/match';
import { useAnimatedNumber } from '../hooks/useAnimatedNumber';
import { useAppSelector } from '../hooks/useStore';
import { useTeamName } from '../hooks/useTeamName';
import { playSuccessHaptic } from '../lib/device/haptics';
import { formatScorerLines } from '../lib/i18n/goalLabels';
import { selectIsMotionReduced } from '../store/device';
import { AppText } from './AppText';
import { Flag } from './Flag';

function GoalAnnouncement({ goal }: { goal: MatchGoal }): ReactElement {
  const { t } = useTranslation();
  const announcement = t('matches.goalFor', { team: useTeamName(goal.teamId) });
  const scale = useAnimatedNumber(useAppSelector(selectIsMotionReduced) ? 1 : 0.5);

  useEffect(() => {
    playSuccessHaptic();
    AccessibilityInfo.announceForAccessibility(announcement);
    Animated.spring(scale, { toValue: 1, bounciness: 14, useNativeDriver: true }).start();
  }, [announcement, scale]);

  return (
    <View style={[StyleSheet.absoluteFill, styles.overlay]}>
      <Animated.View style={[styles.headline, { transform: [{ scale }] }]}>
        <Flag teamId={goal.teamId} width={48} />
        <AppText variant="score" color="onAccent">
          {t('matches.goalOverlay')}
        </AppText>
      </Animated.View>
      <AppText variant="rowTitle" color="onAccent">
        {formatScorerLines([goal], goal.teamId, t)}
      </AppText>
    </View>
  );
}

/** Covers its parent card for a moment when `match` gains a goal. */
export function GoalOverlay({ match }: { match: Match }): ReactElement | null {
  const isFocused = useIsFocused();
  const previousMatchRef = useRef(match);
  const [goal, setGoal] = useState<MatchGoal | null>(null);

  useEffect(() => {
    const newGoal = findNewGoal(previousMatchRef.current, match);
    previousMatchRef.current = match;
    if (newGoal) setGoal(newGoal);
  }, [match]);

  useEffect(() => {
    if (!goal) return undefined;
    const timeoutId = setTimeout(() => setGoal(null), DURATION_MS.goalOverlay);
    return () => clearTimeout(timeoutId);
  }, [goal]);

  return goal && isFocused ? <GoalAnnouncement key={goal.id} goal={goal} /> : null;
}

const styles = StyleSheet.create({
  overlay: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    borderRadius: RADIUS.card,
    backgroundColor: ACCENT_FILLS.standings,
    pointerEvents: 'none',
  },
  headline: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
});
