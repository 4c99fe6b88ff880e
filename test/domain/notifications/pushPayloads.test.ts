import { createStatusEvent } from '../../../domain/notifications/notificationEvent';
import {
  buildEventPayload,
  buildReminderPayload,
} from '../../../domain/notifications/pushPayloads';
import { buildMatch, buildUser } from '../../support/builders';
import { buildGoal, buildLiveMatch, TEAM_NAMES } from '../../support/notificationFixtures';
import { getFinalMatch } from '../../support/realMatches';

const LIVE_FIXTURE = { match: buildLiveMatch([buildGoal()]), teamNames: TEAM_NAMES };
const FINISHED_FIXTURE = { match: getFinalMatch('M001'), teamNames: TEAM_NAMES };
const GOAL_EVENT = {
  id: 'M001:goal:goal-1',
  type: 'goal',
  side: 'home',
  goal: buildGoal(),
  score: { home: 1, away: 0 },
};
const FULL_TIME_EVENT = createStatusEvent('M001', 'fullTime');

function buildRecipient(home, away, updatedAt = 0) {
  return { language: 'en', prediction: { home, away, updatedAt } };
}

it.each([
  ['en', 'Goal! Mexico 1–0 South Africa'],
  ['pt', 'Gol! México 1–0 África do Sul'],
  ['es', '¡Gol! México 1–0 Sudáfrica'],
])('titles a goal in %s', (language, expectedTitle) => {
  expect(buildEventPayload(GOAL_EVENT, LIVE_FIXTURE, { language }).title).toBe(expectedTitle);
});

it.each([
  ['kickoff', 'Kickoff: Mexico v South Africa', 'Estadio Azteca, Mexico City'],
  ['halfTime', 'Half-time: Mexico 1–0 South Africa', "Julián Quiñones 9'"],
])('describes %s', (type, title, body) => {
  const event = createStatusEvent('M001', type);

  expect(buildEventPayload(event, LIVE_FIXTURE, { language: 'en' })).toMatchObject({ title, body });
});

it('translates the city of a kickoff', () => {
  const event = createStatusEvent('M001', 'kickoff');

  const { body } = buildEventPayload(event, LIVE_FIXTURE, { language: 'es' });

  expect(body).toBe('Estadio Azteca, Ciudad de México');
});

it.each([
  ["Julián Quiñones 9' (penalty)", { goal: buildGoal({ type: 'PENALTY_GOAL' }) }],
  ["Julián Quiñones 9' (own goal)", { goal: buildGoal({ type: 'OWN_GOAL' }) }],
  ['Mexico score.', { goal: null }],
  ['The goal by Julián Quiñones does not count.', { type: 'goalCancelled' }],
])('describes a change of score as "%s"', (expectedBody, overrides) => {
  const event = { ...GOAL_EVENT, ...overrides };

  expect(buildEventPayload(event, LIVE_FIXTURE, { language: 'en' }).body).toBe(expectedBody);
});

it.each([
  [1, 0, 'Your 1–0 is worth 3 points if it ends now.'],
  [2, 1, 'Your 2–1 is worth 1 point if it ends now.'],
  [0, 0, 'Your 0–0 is worth 0 points if it ends now.'],
])('states what a %i–%i prediction is worth after a goal', (home, away, expectedLine) => {
  const { body } = buildEventPayload(GOAL_EVENT, LIVE_FIXTURE, buildRecipient(home, away));

  expect(body).toBe(`Julián Quiñones 9'\n${expectedLine}`);
});

it('omits a prediction that was written after startedAt', () => {
  const { body } = buildEventPayload(GOAL_EVENT, LIVE_FIXTURE, buildRecipient(1, 0, Date.now()));

  expect(body).toBe("Julián Quiñones 9'");
});

it('states the points earned at full time', () => {
  const { body } = buildEventPayload(FULL_TIME_EVENT, FINISHED_FIXTURE, buildRecipient(2, 0));

  expect(body).toBe('Mexico win.\nYour 2–0 earned 3 points.');
});

it('values a prediction for M082 on the 90-minute score', () => {
  const teamNames = { home: { en: 'Belgium' }, away: { en: 'Senegal' } };
  const fixture = { match: getFinalMatch('M082'), teamNames };

  expect(buildEventPayload(FULL_TIME_EVENT, fixture, buildRecipient(2, 2))).toMatchObject({
    title: 'Full time: Belgium 3–2 Senegal',
    body: 'Belgium win after extra time.\nYour 2–2 earned 3 points on the 90-minute score.',
  });
});

it('reports the shoot-out of M074 apart from its score', () => {
  const teamNames = { home: { en: 'Germany' }, away: { en: 'Paraguay' } };
  const fixture = { match: getFinalMatch('M074'), teamNames };

  expect(buildEventPayload(FULL_TIME_EVENT, fixture, { language: 'en' })).toMatchObject({
    title: 'Full time: Germany 1–1 Paraguay',
    body: 'Paraguay win 4–3 on penalties.',
  });
});

it('gives the lock time of a reminder in the time zone of the user', () => {
  const match = buildMatch({ kickoffUtc: Date.parse('2026-06-11T19:00Z') });
  const user = buildUser({ timeZone: 'America/Sao_Paulo' });

  expect(buildReminderPayload({ match, teamNames: TEAM_NAMES }, user)).toEqual({
    eventId: 'M001:reminder',
    title: 'Predict Mexico v South Africa',
    body: 'It locks at 16:00, and you haven’t picked a score.',
    target: { screen: 'predict' },
  });
});
