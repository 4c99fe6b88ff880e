import type { Match } from '../../../../domain/tournament/match';
import type { PoolStanding } from '../facts/describePools';
import type { FactScope } from '../facts/factScope';
import type { MatchContent } from '../facts/matchContent';

/** Everything that one question's context and tools may read. It holds no user id or address. */
export interface QuestionData {
  scope: FactScope;
  now: number;
  isPremium: boolean;
  getMatchContent(match: Match): Promise<MatchContent>;
  getTitleProbabilities(): Record<string, number>;
  /** The asker's own pools; null for a guest. */
  getPoolStandings(): Promise<PoolStanding[] | null>;
}
