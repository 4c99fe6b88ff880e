import type { User } from '../accounts/user';
import { translateCity } from '../cityNames';
import type { Language } from '../language';
import type { Prediction } from '../pools/prediction';
import { isPredictionCounted, scorePrediction } from '../pools/scoring';
import {
  formatScore,
  getRunningScore,
  type Match,
  type MatchGoal,
  type Score,
  type Side,
} from '../tournament/match';
import { formatMatchMinute } from '../tournament/matchEvent';
import type { GoalEvent, NotificationEvent } from './notificationEvent';
import type { PushPayload } from './push';
import { PUSH_TEXTS, type PushText } from './pushText';
import { formatLocalTime } from './reminderSchedule';

/** A match with its teams' names in every language. */
export interface Fixture {
  match: Match;
  teamNames: Record<Side, Record<Language, string>>;
}

interface Recipient {
  language: Language;
  prediction?: Prediction;
}

interface LocalizedFixture {
  match: Match;
  teamNames: Record<Side, string>;
  city: string;
  text: PushText;
}

function localizeFixture({ match, teamNames }: Fixture, language: Language): LocalizedFixture {
  return {
    match,
    teamNames: { home: teamNames.home[language], away: teamNames.away[language] },
    city: translateCity(match.city, language),
    text: PUSH_TEXTS[language],
  };
}

function formatScoreline({ teamNames, text }: LocalizedFixture, score: Score | null): string {
  return `${teamNames.home} ${score ? formatScore(score) : text.versus} ${teamNames.away}`;
}

function formatScorer(goal: MatchGoal, text: PushText): string {
  const scorer = `${goal.playerName} ${formatMatchMinute(goal.minute, goal.addedMinute)}`;
  if (goal.type === 'OWN_GOAL') return `${scorer} (${text.ownGoal})`;
  return goal.type === 'PENALTY_GOAL' ? `${scorer} (${text.penalty})` : scorer;
}

function describeGoal({ type, side, goal }: GoalEvent, fixture: LocalizedFixture): string {
  const { teamNames, text } = fixture;
  if (type === 'goalCancelled') return text.formatCancellation(goal?.playerName ?? teamNames[side]);
  return goal ? formatScorer(goal, text) : text.formatGoalWithoutScorer(teamNames[side]);
}

function describeFirstHalf({ match, text }: LocalizedFixture): string {
  if (match.homeGoals === 0 && match.awayGoals === 0) return text.goallessHalf;
  return match.goals.map((goal) => formatScorer(goal, text)).join(', ');
}

function describeResult({ match, teamNames, text }: LocalizedFixture): string {
  if (match.winnerTeamId === null) return text.draw;
  const winnerName = match.winnerTeamId === match.homeTeamId ? teamNames.home : teamNames.away;
  if (match.shootoutScore) {
    const { home, away } = match.shootoutScore;
    return text.formatShootoutWin(winnerName, `${Math.max(home, away)}–${Math.min(home, away)}`);
  }
  return match.hasExtraTime ? text.formatExtraTimeWin(winnerName) : text.formatWin(winnerName);
}

function describeEvent(event: NotificationEvent, fixture: LocalizedFixture): string {
  switch (event.type) {
    case 'kickoff':
      return `${fixture.match.venue}, ${fixture.city}`;
    case 'goal':
    case 'goalCancelled':
      return describeGoal(event, fixture);
    case 'halfTime':
      return describeFirstHalf(fixture);
    case 'fullTime':
      return describeResult(fixture);
    case 'summary':
      return fixture.text.summaryReady;
  }
}

function describePrediction(
  prediction: Prediction,
  score: Score,
  { match, text }: LocalizedFixture,
): string {
  const predictedScore = formatScore(prediction);
  const formatPoints = (result: Score): string =>
    text.formatPoints(scorePrediction(prediction, result));
  if (match.hasExtraTime && match.regulationScore) {
    return text.formatRegulationPoints(predictedScore, formatPoints(match.regulationScore));
  }
  if (match.status === 'FINISHED' && match.regulationScore) {
    return text.formatFinalPoints(predictedScore, formatPoints(match.regulationScore));
  }
  return text.formatProvisionalPoints(predictedScore, formatPoints(score));
}

function getEventScore(event: NotificationEvent, match: Match): Score | null {
  if (event.type === 'kickoff') return null;
  return 'score' in event ? event.score : getRunningScore(match);
}

export function includesPrediction({ type }: NotificationEvent): boolean {
  return type === 'goal' || type === 'goalCancelled' || type === 'fullTime';
}

export function buildEventPayload(
  event: NotificationEvent,
  fixture: Fixture,
  { language, prediction }: Recipient,
): PushPayload {
  const localizedFixture = localizeFixture(fixture, language);
  const { match, text } = localizedFixture;
  const score = getEventScore(event, match);
  const bodyLines = [describeEvent(event, localizedFixture)];
  if (score && prediction && isPredictionCounted(prediction, match)) {
    bodyLines.push(describePrediction(prediction, score, localizedFixture));
  }
  return {
    eventId: event.id,
    title: `${text[event.type]} ${formatScoreline(localizedFixture, score)}`,
    body: bodyLines.join('\n'),
    target: { screen: event.type === 'summary' ? 'summary' : 'match', matchId: match.id },
  };
}

export function buildReminderPayload(fixture: Fixture, { language, timeZone }: User): PushPayload {
  const localizedFixture = localizeFixture(fixture, language);
  const { match, text } = localizedFixture;
  return {
    eventId: `${match.id}:reminder`,
    title: text.formatReminderTitle(formatScoreline(localizedFixture, null)),
    body: text.formatReminderBody(formatLocalTime(match.kickoffUtc, timeZone)),
    target: { screen: 'predict' },
  };
}
