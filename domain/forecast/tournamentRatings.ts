import fittedModel from '../../data/forecast/model.json';
import { compareByKickoff, type Match, SIDES } from '../tournament/match';
import {
  computeGoalRates,
  type GoalRates,
  type RatedFixture,
  type TeamRating,
  updateRatings,
} from './goalsModel';

type RatingsByTeamId = Record<string, TeamRating>;

const COUNTRY_CODES_BY_TEAM_ID: Record<string, string> = fittedModel.countryCodes;

interface TournamentFixture extends RatedFixture {
  homeTeamId: string;
  awayTeamId: string;
}

function getFixture(ratings: RatingsByTeamId, match: Match): TournamentFixture | null {
  const { homeTeamId, awayTeamId, countryCode } = match;
  if (homeTeamId === null || awayTeamId === null) return null;
  const home = ratings[homeTeamId];
  const away = ratings[awayTeamId];
  if (!home || !away) return null;

  const teamIds = { home: homeTeamId, away: awayTeamId };
  const hostSide = SIDES.find((side) => COUNTRY_CODES_BY_TEAM_ID[teamIds[side]] === countryCode);
  return { homeTeamId, awayTeamId, home, away, hostSide: hostSide ?? null };
}

/** Applies the 90-minute results of the FINISHED `matches` to the pre-tournament ratings. */
export function computeRatings(matches: readonly Match[]): RatingsByTeamId {
  const ratings: RatingsByTeamId = { ...fittedModel.ratings };
  const finishedMatches = matches.filter(({ status }) => status === 'FINISHED');
  for (const match of finishedMatches.sort(compareByKickoff)) {
    const fixture = getFixture(ratings, match);
    if (!fixture || !match.regulationScore) continue;
    const updatedRatings = updateRatings(fixture, match.regulationScore, fittedModel.parameters);
    ratings[fixture.homeTeamId] = updatedRatings.home;
    ratings[fixture.awayTeamId] = updatedRatings.away;
  }
  return ratings;
}

/** Returns null when a team of `match` is undecided or has no rating. */
export function computeMatchGoalRates(ratings: RatingsByTeamId, match: Match): GoalRates | null {
  const fixture = getFixture(ratings, match);
  return fixture && computeGoalRates(fixture, fittedModel.parameters);
}
