import { buildTournamentAt } from '../../../dev/replay/buildTournamentAt';
import { detectNotificationEvents } from '../../../domain/notifications/notificationEvent';
import { MINUTE_MS } from '../../../domain/time';
import { formatScore } from '../../../domain/tournament/match';
import { buildMatch } from '../../support/builders';
import { buildGoal, buildLiveMatch } from '../../support/notificationFixtures';

const FIRST_GOAL = buildGoal();
const SECOND_GOAL = buildGoal({ id: 'goal-2', minute: 11 });
const AWAY_GOAL = buildGoal({ id: 'goal-3', minute: 5, teamId: 'RSA' });

function describeEvents(before, after) {
  return detectNotificationEvents(before, after).map(({ type, score }) =>
    score ? `${type} ${formatScore(score)}` : type,
  );
}

it.each([
  {
    change: 'the start of play',
    before: buildMatch(),
    after: buildLiveMatch(),
    expected: ['kickoff'],
  },
  {
    change: 'a goal',
    before: buildLiveMatch(),
    after: buildLiveMatch([FIRST_GOAL]),
    expected: ['goal 1–0'],
  },
  {
    change: 'a goal in the first update',
    before: buildMatch(),
    after: buildLiveMatch([FIRST_GOAL]),
    expected: ['kickoff', 'goal 1–0'],
  },
  {
    change: 'two goals by one scorer',
    before: buildLiveMatch(),
    after: buildLiveMatch([FIRST_GOAL, SECOND_GOAL]),
    expected: ['goal 1–0', 'goal 2–0'],
  },
  {
    change: 'an away goal followed by a home goal',
    before: buildLiveMatch(),
    after: buildLiveMatch([AWAY_GOAL, FIRST_GOAL]),
    expected: ['goal 0–1', 'goal 1–1'],
  },
  {
    change: 'a score without its scorer',
    before: buildLiveMatch(),
    after: buildLiveMatch([], { homeGoals: 1 }),
    expected: ['goal 1–0'],
  },
  {
    change: 'a cancelled goal',
    before: buildLiveMatch([FIRST_GOAL]),
    after: buildLiveMatch(),
    expected: ['goalCancelled 0–0'],
  },
  {
    change: 'a cancellation together with a goal by the opponent',
    before: buildLiveMatch([FIRST_GOAL]),
    after: buildLiveMatch([AWAY_GOAL]),
    expected: ['goalCancelled 0–0', 'goal 0–1'],
  },
  {
    change: 'the interval',
    before: buildLiveMatch(),
    after: buildLiveMatch([], { status: 'HALFTIME' }),
    expected: ['halfTime'],
  },
  {
    change: 'a goal in the last update',
    before: buildLiveMatch(),
    after: buildLiveMatch([FIRST_GOAL], { status: 'FINISHED' }),
    expected: ['goal 1–0', 'fullTime'],
  },
  {
    change: 'a jump from SCHEDULED to FINISHED',
    before: buildMatch(),
    after: buildLiveMatch([FIRST_GOAL], { status: 'FINISHED' }),
    expected: ['fullTime'],
  },
])('detects $expected for $change', ({ before, after, expected }) => {
  expect(describeEvents(before, after)).toEqual(expected);
});

it.each([
  ['a new minute', buildLiveMatch([FIRST_GOAL]), buildLiveMatch([FIRST_GOAL], { minute: 31 })],
  ['the second half', buildLiveMatch([], { status: 'HALFTIME' }), buildLiveMatch()],
  [
    'a scorer that follows the score',
    buildLiveMatch([], { homeGoals: 1 }),
    buildLiveMatch([FIRST_GOAL]),
  ],
  ['a goal reissued under another id', buildLiveMatch([FIRST_GOAL]), buildLiveMatch([SECOND_GOAL])],
  [
    'a score that becomes null',
    buildLiveMatch([FIRST_GOAL]),
    buildLiveMatch([], { homeGoals: null, awayGoals: null }),
  ],
  [
    'a suspended match that resumes',
    buildLiveMatch([FIRST_GOAL], { status: 'POSTPONED', homeGoals: null, awayGoals: null }),
    buildLiveMatch([FIRST_GOAL]),
  ],
  ['a CANCELLED match', buildLiveMatch([FIRST_GOAL]), buildLiveMatch([], { status: 'CANCELLED' })],
  [
    'a backfilled match',
    buildMatch(),
    buildLiveMatch([FIRST_GOAL], { status: 'FINISHED', isBackfilled: true }),
  ],
])('detects nothing for %s', (_change, before, after) => {
  expect(describeEvents(before, after)).toEqual([]);
});

it('names the cancelled goal when a later goal of the same team stands', () => {
  const before = buildLiveMatch([FIRST_GOAL, SECOND_GOAL]);

  const [event] = detectNotificationEvents(before, buildLiveMatch([SECOND_GOAL]));

  expect(event.goal.id).toBe('goal-1');
});

it('does not credit a new goal to the late-reported scorer of the previous one', () => {
  const before = buildLiveMatch([], { homeGoals: 1 });

  const [event] = detectNotificationEvents(before, buildLiveMatch([FIRST_GOAL], { homeGoals: 2 }));

  expect(event.goal).toBeNull();
});

it('detects two goals through M074, whose shoot-out kicks are not goals', () => {
  const firstInstant = Date.parse('2026-06-29T20:25Z');
  const states = Array.from({ length: 20 }, (_, index) => {
    const isoInstant = new Date(firstInstant + index * 10 * MINUTE_MS).toISOString();
    return buildTournamentAt(isoInstant).matches.find(({ id }) => id === 'M074');
  });

  const events = states.slice(1).flatMap((after, index) => describeEvents(states[index], after));

  expect(events).toEqual(['kickoff', 'goal 0–1', 'halfTime', 'goal 1–1', 'fullTime']);
});
