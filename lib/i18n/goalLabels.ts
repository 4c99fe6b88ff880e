import type { TFunction } from 'i18next';

import { groupBy } from '../../domain/collections';
import { shortenPlayerName } from '../../domain/matchCentre/lineup';
import type { MatchGoal } from '../../domain/tournament/match';
import { formatMatchMinute } from '../../domain/tournament/matchEvent';

function formatGoalMinute(goal: MatchGoal, t: TFunction): string {
  const minute = formatMatchMinute(goal.minute, goal.addedMinute);
  if (goal.type === 'OWN_GOAL') return t('matches.ownGoalMinute', { minute });
  if (goal.type === 'PENALTY_GOAL') return t('matches.penaltyMinute', { minute });
  return minute;
}

/** One line per scorer of the team: `Mbappé 12', 64' (pen)`. */
export function formatScorerLines(
  goals: readonly MatchGoal[],
  teamId: string | null,
  t: TFunction,
): string[] {
  const teamGoals = goals.filter((goal) => goal.teamId === teamId);
  return [...groupBy(teamGoals, ({ playerName }) => playerName)].map(
    ([playerName, playerGoals]) => {
      const minutes = playerGoals.map((goal) => formatGoalMinute(goal, t));
      return `${shortenPlayerName(playerName)} ${minutes.join(', ')}`;
    },
  );
}
