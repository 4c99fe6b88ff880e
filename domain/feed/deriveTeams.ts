import { SIDES } from '../tournament/match';
import { type TeamStats, teamStatsSchema } from '../tournament/matchDetails';
import type { Team } from '../tournament/team';
import type { FeedMatch, FeedTeam } from './feedDocument';

const STATISTIC_NAMES = teamStatsSchema.keyof().options;

function listMatchStats(matches: FeedMatch[], teamId: string): TeamStats[] {
  return matches.flatMap((match) => {
    const teamSide = SIDES.find((side) => match[`${side}TeamId`] === teamId);
    return teamSide && match.teamStats ? [match.teamStats[teamSide]] : [];
  });
}

/** Each mean is over the matches that report the statistic, rounded to two decimals. */
function computeAverageStats(matchStats: TeamStats[]): TeamStats | null {
  if (matchStats.length === 0) return null;
  const averageStats: TeamStats = {};
  for (const statisticName of STATISTIC_NAMES) {
    const values = matchStats.flatMap((stats) => stats[statisticName] ?? []);
    if (values.length === 0) continue;
    const mean = values.reduce((total, value) => total + value) / values.length;
    averageStats[statisticName] = Math.round(mean * 100) / 100;
  }
  return averageStats;
}

export function deriveTeams(
  teams: FeedTeam[],
  finishedMatches: FeedMatch[],
  updatedAt: number,
): Team[] {
  return teams.map(({ name, flagCode, ...team }) => ({
    ...team,
    name: name.en,
    names: name,
    code: team.id,
    flagUrl: `flags/${flagCode}.png`,
    averageStats: computeAverageStats(listMatchStats(finishedMatches, team.id)),
    updatedAt,
  }));
}
