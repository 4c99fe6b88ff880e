import { hasTeam, type Match, type Stage } from '../tournament/match';

export interface MatchFilter {
  stage: Stage | null;
  group: string | null;
  isFollowedOnly: boolean;
}

export const EMPTY_MATCH_FILTER: MatchFilter = { stage: null, group: null, isFollowedOnly: false };

export function filterMatches(
  matches: readonly Match[],
  filter: MatchFilter,
  followedTeamIds: readonly string[],
): Match[] {
  return matches.filter((match) => {
    if (filter.stage !== null && match.stage !== filter.stage) return false;
    if (filter.group !== null && match.group !== filter.group) return false;
    return !filter.isFollowedOnly || followedTeamIds.some((teamId) => hasTeam(match, teamId));
  });
}
