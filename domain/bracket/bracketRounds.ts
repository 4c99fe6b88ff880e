import type { Match, Stage } from '../tournament/match';
import { getMatchNumber, parseSlot } from './slot';

export interface BracketRound {
  stage: Stage;
  /** The winners of matches `2i` and `2i + 1` meet in match `i` of the next round. */
  matches: Match[];
}

/** Returns the rounds that lead to the final, first round first, without the third-place match. */
export function buildBracketRounds(matches: readonly Match[]): BracketRound[] {
  const matchesByNumber = new Map(matches.map((match) => [getMatchNumber(match.id), match]));

  function listSourceMatches({ homeSlot, awaySlot }: Match): Match[] {
    return [parseSlot(homeSlot), parseSlot(awaySlot)]
      .map((slot) => (slot?.kind === 'WINNER' ? matchesByNumber.get(slot.matchNumber) : undefined))
      .filter((match) => match !== undefined);
  }

  const rounds: BracketRound[] = [];
  let roundMatches = matches.filter((match) => match.stage === 'FINAL');
  while (roundMatches[0]) {
    rounds.unshift({ stage: roundMatches[0].stage, matches: roundMatches });
    roundMatches = roundMatches.flatMap(listSourceMatches);
    // Each match is visited once, so the loop ends even if the feed's slots form a cycle.
    for (const { id } of roundMatches) matchesByNumber.delete(getMatchNumber(id));
  }
  return rounds;
}

export function isRoundComplete({ matches }: BracketRound): boolean {
  return matches.every((match) => match.status === 'FINISHED');
}
