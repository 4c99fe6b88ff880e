import { deriveTournament } from '../../../domain/feed/deriveTournament';
import {
  buildFeedEvent,
  buildLiveFields,
  buildParsedFeedDocument,
  KICKOFF,
} from '../../support/tournamentFeed';

const GOAL = buildFeedEvent();

/** Derives one feed document per list of goals, and returns the events of the last one. */
function deriveEventsAfter(...goalLists) {
  let derived = { historiesByMatchId: {} };
  for (const goals of goalLists) {
    const document = buildParsedFeedDocument(buildLiveFields(goals));
    derived = deriveTournament(document, derived.historiesByMatchId, KICKOFF);
  }
  return derived.tournament.events;
}

describe('event ids', () => {
  it.each([
    ['the minute is amended', { minute: 25 }],
    ['the scorer is amended', { playerId: 'MEX-10' }],
    ['it is amended to an own goal', { type: 'OWN_GOAL', playerId: 'RSA-02' }],
    ['it is reissued under another id and minute', { id: 'b', minute: 11 }],
    ['it is reissued under another id and scorer', { id: 'b', playerId: 'MEX-10' }],
  ])('keeps the id of a goal when %s', (_change, fields) => {
    const events = deriveEventsAfter([GOAL], [buildFeedEvent(fields)]);

    expect(events).toMatchObject([{ ...fields, id: 'M001-E01' }]);
  });

  it('removes a retracted goal', () => {
    expect(deriveEventsAfter([GOAL], [])).toEqual([]);
  });

  it('assigns a new id after a cancelled goal even when the feed reuses its own', () => {
    const events = deriveEventsAfter([GOAL], [], [buildFeedEvent({ minute: 11 })]);

    expect(events).toMatchObject([{ id: 'M001-E02' }]);
  });

  it('assigns a new id to a later goal that replaces a cancelled one in the same document', () => {
    const events = deriveEventsAfter([GOAL], [buildFeedEvent({ id: 'b', minute: 28 })]);

    expect(events).toMatchObject([{ id: 'M001-E02' }]);
  });

  it('assigns separate ids to two goals by one scorer in one minute', () => {
    const events = deriveEventsAfter([GOAL], [GOAL, buildFeedEvent({ id: 'b' })]);

    expect(events).toMatchObject([{ id: 'M001-E01' }, { id: 'M001-E02' }]);
  });

  it('keeps the id of the remaining goal when the feed renumbers after a retraction', () => {
    const secondGoal = buildFeedEvent({ id: 'b', minute: 20, playerId: 'MEX-10' });

    const events = deriveEventsAfter([GOAL, secondGoal], [{ ...secondGoal, id: 'a' }]);

    expect(events).toMatchObject([{ id: 'M001-E02' }]);
  });

  it('orders an event that is reported late by its minute', () => {
    const earlierGoal = buildFeedEvent({ id: 'b', minute: 2 });

    expect(deriveEventsAfter([GOAL], [GOAL, earlierGoal])).toMatchObject([
      { id: 'M001-E02', sequence: 0 },
      { id: 'M001-E01', sequence: 1 },
    ]);
  });
});
