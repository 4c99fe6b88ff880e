import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../constants/theme';
import { getTeamId, isMatchInPlay, type Match, type Side, SIDES } from '../domain/tournament/match';
import { useScoreText } from '../hooks/useScoreText';
import { useTeamName } from '../hooks/useTeamName';
import { formatScorerLines } from '../lib/i18n/goalLabels';
import { formatLongStatus, formatSlotLabel } from '../lib/i18n/matchLabels';
import { AppText } from './AppText';
import { Flag } from './Flag';
import { KickoffDay } from './KickoffDay';
import { LiveIndicator } from './LiveIndicator';
import { SpringPressable } from './SpringPressable';

interface ScoreboardProps {
  match: Match;
  /** Shows the status or the day of kickoff under the score. Defaults to true. */
  hasStatus?: boolean;
  onTeamPress?(teamId: string): void;
}

function TeamColumn({ match, side, onTeamPress }: ScoreboardProps & { side: Side }): ReactElement {
  const { t } = useTranslation();
  const teamId = getTeamId(match, side);
  const teamName = useTeamName(teamId);
  const slot = side === 'home' ? match.homeSlot : match.awaySlot;
  const content = (
    <>
      <Flag teamId={teamId} width={56} />
      <AppText variant="rowTitle" align="center" numberOfLines={2} adjustsFontSizeToFit>
        {teamName}
      </AppText>
      {teamId === null && slot !== null && (
        <AppText variant="caption" color="textMuted" align="center">
          {formatSlotLabel(slot, t)}
        </AppText>
      )}
    </>
  );
  if (teamId === null || !onTeamPress) return <View style={styles.team}>{content}</View>;
  return (
    <SpringPressable aria-label={teamName} onPress={() => onTeamPress(teamId)} style={styles.team}>
      {content}
    </SpringPressable>
  );
}

function StatusCaption({ match }: { match: Match }): ReactElement {
  const { t } = useTranslation();
  const status = formatLongStatus(match, t);
  if (status !== null && isMatchInPlay(match)) return <LiveIndicator label={status} />;
  return (
    <AppText variant="caption" color="textMuted" align="center">
      {status ?? <KickoffDay kickoffUtc={match.kickoffUtc} />}
    </AppText>
  );
}

function ScorerColumns({ match }: { match: Match }): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.scorers}>
      {SIDES.map((side) => (
        <AppText
          key={side}
          variant="caption"
          color="textMuted"
          align="center"
          style={styles.scorerColumn}
        >
          {formatScorerLines(match.goals, getTeamId(match, side), t).join('\n')}
        </AppText>
      ))}
    </View>
  );
}

/** Both teams around a large score or kickoff time, with the scorers below. */
export function Scoreboard({
  match,
  hasStatus = true,
  onTeamPress,
}: ScoreboardProps): ReactElement {
  const scoreText = useScoreText(match);
  return (
    <View style={styles.scoreboard}>
      <View style={styles.teams}>
        <TeamColumn match={match} side="home" onTeamPress={onTeamPress} />
        <View style={styles.result}>
          <AppText variant="score" numberOfLines={1} adjustsFontSizeToFit>
            {scoreText}
          </AppText>
          {hasStatus && <StatusCaption match={match} />}
        </View>
        <TeamColumn match={match} side="away" onTeamPress={onTeamPress} />
      </View>
      {match.goals.length > 0 && <ScorerColumns match={match} />}
    </View>
  );
}

const styles = StyleSheet.create({
  scoreboard: { gap: SPACING.xs, marginHorizontal: -SPACING.sm },
  teams: { flexDirection: 'row' },
  team: { width: '33%', alignItems: 'center', gap: 6 },
  result: { flex: 1, alignItems: 'center', gap: SPACING.xxs },
  scorers: { flexDirection: 'row', justifyContent: 'space-between' },
  scorerColumn: { minWidth: '33%', maxWidth: '50%', paddingHorizontal: SPACING.sm },
});
