import { findNextMatch, isMatchInPlay, isMatchUpcoming, type Match } from '../tournament/match';
import { listTeamResults } from '../tournament/teamResults';
import type { AnswerCard } from './chatMessage';

export type PromptKey =
  | 'liveMatch'
  | 'matchForecast'
  | 'matchReview'
  | 'matchForm'
  | 'matchFormations'
  | 'matchShots'
  | 'matchPressing'
  | 'teamNextMatch'
  | 'teamScorer'
  | 'teamTitle'
  | 'titleForecast'
  | 'pool'
  | 'topScorer'
  | 'bestDefence'
  | 'fastestPlayer'
  | 'youngestPlayer'
  | 'nextMatches';

export interface SuggestedPrompt {
  key: PromptKey;
  match?: Match;
  teamId?: string;
}

interface PromptContext {
  /** In kickoff order. */
  matches: readonly Match[];
  followedTeamIds: readonly string[];
  hasPrivatePool: boolean;
}

function listMatchPromptKeys(match: Match): PromptKey[] {
  if (isMatchInPlay(match)) return ['liveMatch', 'matchFormations', 'matchShots'];
  if (match.status === 'FINISHED') {
    return ['matchReview', 'matchFormations', 'matchPressing', 'matchShots'];
  }
  const hasTeams = match.homeTeamId !== null && match.awayTeamId !== null;
  return isMatchUpcoming(match) && hasTeams ? ['matchForecast', 'matchForm'] : [];
}

/** The first prompt names the match; the others assume it. */
export function listMatchPrompts(match: Match): SuggestedPrompt[] {
  return listMatchPromptKeys(match).map((key) => ({ key, match }));
}

function listTeamPrompts(matches: readonly Match[], teamId: string): SuggestedPrompt[] {
  const keys: PromptKey[] = findNextMatch(matches, teamId) ? ['teamNextMatch', 'teamTitle'] : [];
  if (listTeamResults(matches, teamId).some(({ goalsFor }) => goalsFor > 0)) {
    keys.push('teamScorer');
  }
  return keys.map((key) => ({ key, teamId }));
}

/** Further questions on the subject of an answer's first card. */
export function listFollowUpPrompts(
  matches: readonly Match[],
  card: AnswerCard | undefined,
): SuggestedPrompt[] {
  if (card?.type === 'TEAM') return listTeamPrompts(matches, card.id);
  const match = matches.find(({ id }) => id === card?.id);
  return match ? listMatchPrompts(match).slice(1) : [];
}

/** Questions that the data can answer at this point of the tournament, most topical first. */
export function listGeneralPrompts({
  matches,
  followedTeamIds,
  hasPrivatePool,
}: PromptContext): SuggestedPrompt[] {
  const liveMatch = matches.find(isMatchInPlay);
  const nextMatch = matches.find(isMatchUpcoming);
  const lastMatch = matches.filter(({ status }) => status === 'FINISHED').at(-1);

  const prompts = [liveMatch ?? lastMatch, nextMatch].flatMap((match) =>
    match ? listMatchPrompts(match).slice(0, 1) : [],
  );
  prompts.push(
    ...followedTeamIds.flatMap((teamId) => listTeamPrompts(matches, teamId)).slice(0, 1),
  );
  if (lastMatch) prompts.push({ key: 'topScorer' });
  if (nextMatch && hasPrivatePool) prompts.push({ key: 'pool' });
  if (nextMatch) prompts.push({ key: 'titleForecast' }, { key: 'nextMatches' });
  if (lastMatch) prompts.push({ key: 'bestDefence' }, { key: 'fastestPlayer' });
  prompts.push({ key: 'youngestPlayer' });
  return prompts;
}
