import { deriveTournament } from '../../../domain/feed/deriveTournament';
import { HOUR_MS, MINUTE_MS } from '../../../domain/time';
import {
  buildFeedEvent,
  buildFinishedFields,
  buildLiveFields,
  buildParsedFeedDocument,
  KICKOFF,
} from '../../support/tournamentFeed';

const LINEUPS = {
  home: {
    formation: '4-3-3',
    captainId: 'MEX-09',
    starterIds: ['MEX-09'],
    substituteIds: ['MEX-10'],
  },
  away: { formation: '4-3-3', captainId: 'RSA-02', starterIds: ['RSA-02'], substituteIds: [] },
};

/** Derives one feed document per state of M001 at `now`, and returns the last tournament. */
function deriveTournamentAfter(matchStates, now = KICKOFF + 2 * HOUR_MS) {
  let derived = { historiesByMatchId: {} };
  for (const matchFields of matchStates) {
    derived = deriveTournament(
      buildParsedFeedDocument(matchFields),
      derived.historiesByMatchId,
      now,
    );
  }
  return derived.tournament;
}

function deriveFinishedMatchWith(eventFields) {
  const events = eventFields.map((fields, index) => buildFeedEvent({ id: `e${index}`, ...fields }));
  return deriveTournamentAfter([buildFinishedFields({ lineups: LINEUPS, events })]);
}

function findPlayer({ players }, playerId) {
  return players.find(({ id }) => id === playerId);
}

function buildSubstitution(minute, playerId, replacedPlayerId) {
  return { type: 'SUB', minute, playerId, replacedPlayerId };
}

describe('derived match', () => {
  it('has null goals while it is LIVE without a reported score', () => {
    const [match] = deriveTournamentAfter([buildLiveFields([], { score: {} })]).matches;

    expect(match).toMatchObject({ status: 'LIVE', homeGoals: null, awayGoals: null });
  });

  it('has a winner after a decided group match', () => {
    expect(deriveTournamentAfter([buildFinishedFields()]).matches[0].winnerTeamId).toBe('MEX');
  });

  it('has no winner while a team leads', () => {
    expect(
      deriveTournamentAfter([buildLiveFields([buildFeedEvent()])]).matches[0].winnerTeamId,
    ).toBeNull();
  });

  it('starts at the actual kickoff when the feed jumps from SCHEDULED to FINISHED', () => {
    expect(deriveTournamentAfter([{}, buildFinishedFields()]).matches[0].startedAt).toBe(KICKOFF);
  });

  it('starts at the actual kickoff when that precedes the scheduled one', () => {
    const live = buildLiveFields([], { startedAt: '2026-06-11T18:45:00Z' });

    expect(deriveTournamentAfter([{}, live]).matches[0].startedAt).toBe(KICKOFF - 15 * MINUTE_MS);
  });

  it.each(['SCHEDULED', 'POSTPONED', 'CANCELLED'])(
    'keeps startedAt when a started match becomes %s',
    (status) => {
      expect(deriveTournamentAfter([buildLiveFields(), { status }]).matches[0].startedAt).toBe(
        KICKOFF,
      );
    },
  );

  it.each([
    { firstState: { status: 'SCHEDULED' }, hourCount: 7, expected: true },
    { firstState: { status: 'SCHEDULED' }, hourCount: 6, expected: false },
    { firstState: buildLiveFields(), hourCount: 7, expected: false },
  ])(
    'has isBackfilled $expected when it goes from $firstState.status to FINISHED after $hourCount hours',
    ({ firstState, hourCount, expected }) => {
      const { matches } = deriveTournamentAfter(
        [firstState, buildFinishedFields()],
        KICKOFF + hourCount * HOUR_MS,
      );

      expect(matches[0].isBackfilled).toBe(expected);
    },
  );

  it.each([
    ['a yellow card', -1, [{ type: 'YELLOW' }]],
    ['a second yellow card', -3, [{ type: 'YELLOW' }, { type: 'RED', isSecondYellow: true }]],
    ['a direct red card', -4, [{ type: 'RED' }]],
    ['a direct red card after a yellow one', -5, [{ type: 'YELLOW' }, { type: 'RED' }]],
    [
      'two staff cards',
      -2,
      [
        { type: 'YELLOW', playerId: null },
        { type: 'YELLOW', playerId: null },
      ],
    ],
  ])('scores the conduct of %s as %i', (_cards, expectedScore, cards) => {
    const [match] = deriveFinishedMatchWith(cards).matches;

    expect(match.conductScore).toEqual({ home: expectedScore, away: 0 });
  });
});

describe('derived player', () => {
  it.each([
    ['plays the whole match', 90, []],
    ['is replaced in minute 63', 63, [buildSubstitution(63, 'MEX-10', 'MEX-09')]],
    ['is replaced at half-time', 45, [buildSubstitution(46, 'MEX-10', 'MEX-09')]],
    ['is sent off in minute 20', 20, [{ type: 'RED', minute: 20 }]],
    [
      'is sent off on the bench',
      60,
      [buildSubstitution(60, 'MEX-10', 'MEX-09'), { type: 'RED', minute: 80 }],
    ],
  ])('who starts and %s has %i minutes', (_situation, expectedMinutes, events) => {
    expect(findPlayer(deriveFinishedMatchWith(events), 'MEX-09').minutes).toBe(expectedMinutes);
  });

  it('counts the minutes between entry and exit for a replaced substitute', () => {
    const tournament = deriveFinishedMatchWith([
      buildSubstitution(30, 'MEX-10', 'MEX-09'),
      buildSubstitution(70, 'MEX-11', 'MEX-10'),
    ]);

    expect(findPlayer(tournament, 'MEX-10').minutes).toBe(40);
  });

  it('logs a booking on the bench without minutes', () => {
    const tournament = deriveFinishedMatchWith([{ type: 'YELLOW', playerId: 'MEX-10' }]);

    expect(findPlayer(tournament, 'MEX-10').matchLog).toEqual([
      { matchId: 'M001', goals: 0, assists: 0, minutes: 0, yellow: 1, red: 0 },
    ]);
  });

  it('does not count an own goal', () => {
    const tournament = deriveFinishedMatchWith([{ type: 'OWN_GOAL', playerId: 'RSA-02' }]);

    expect(findPlayer(tournament, 'RSA-02').goals).toBe(0);
  });

  it('does not count a goal before full time', () => {
    expect(
      findPlayer(deriveTournamentAfter([buildLiveFields([buildFeedEvent()])]), 'MEX-09').goals,
    ).toBe(0);
  });
});

describe('derived team', () => {
  it('has no average for a statistic that the feed does not report', () => {
    const teamStats = { home: { shots: 12 }, away: {} };

    const { teams } = deriveTournamentAfter([buildFinishedFields({ teamStats })]);

    expect(teams.find(({ id }) => id === 'MEX').averageStats).toEqual({ shots: 12 });
  });
});
