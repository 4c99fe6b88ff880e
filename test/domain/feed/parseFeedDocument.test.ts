import { parseFeedDocument } from '../../../domain/feed/parseFeedDocument';
import {
  buildFeedDocument,
  buildFeedEvent,
  buildFinishedFields,
  buildLiveFields,
} from '../../support/tournamentFeed';

const ONE_NIL = { home: 1, away: 0 };
const NIL_NIL = { home: 0, away: 0 };

describe('parseFeedDocument', () => {
  it.each([
    ['status: Invalid option', { status: 'PAUSED' }],
    ['kickoffUtc: Invalid ISO datetime', { kickoffUtc: '11 June' }],
    ['id: Invalid string', { id: 'M001/events' }],
    ['score.current.home: Too small', { score: { current: { home: -1, away: 0 } } }],
    ['venueId: lisbon is not in venues', { venueId: 'lisbon' }],
    ['homeTeamId: BRA is not a team of group A', { homeTeamId: 'BRA' }],
    ['awayTeamId: Must differ from homeTeamId', { awayTeamId: 'MEX' }],
    ['group: Required when stage is GROUP', { group: null }],
    ['homeSlot: Required when stage is R32', { stage: 'R32' }],
    ['startedAt: Required when status is LIVE', buildLiveFields([], { startedAt: null })],
    ['score.regulation: Required when status is FINISHED', buildFinishedFields({ score: {} })],
    [
      'score.regulation: Must include score.halfTime',
      buildFinishedFields({ score: { halfTime: ONE_NIL, regulation: NIL_NIL } }),
    ],
    [
      'score.extraTime: Must include score.regulation',
      buildFinishedFields({ score: { regulation: ONE_NIL, extraTime: NIL_NIL } }),
    ],
    [
      'score.penalties: Requires a level knockout match',
      buildFinishedFields({ score: { regulation: NIL_NIL, penalties: ONE_NIL } }),
    ],
    [
      'events: Must not hold more goals than the score',
      buildLiveFields([buildFeedEvent()], { score: { current: NIL_NIL } }),
    ],
    ['events[1].id: Duplicate id a', buildLiveFields([buildFeedEvent(), buildFeedEvent()])],
    [
      'events[0].teamId: KOR is not a team of this match',
      buildLiveFields([buildFeedEvent({ teamId: 'KOR' })]),
    ],
    [
      'events[0].playerId: MEX-99 is not a player of either team',
      buildLiveFields([buildFeedEvent({ playerId: 'MEX-99' })]),
    ],
    [
      'events[0].playerId: Required when type is GOAL',
      buildLiveFields([buildFeedEvent({ playerId: null })]),
    ],
    [
      'events[0].replacedPlayerId: Required when type is SUB',
      buildLiveFields([buildFeedEvent({ type: 'SUB' })]),
    ],
  ])('rejects a match with "%s"', (expectedIssue, matchFields) => {
    const document = buildFeedDocument(matchFields);

    expect(() => parseFeedDocument(document)).toThrow(`matches[0].${expectedIssue}`);
  });

  it('rejects a duplicate match id', () => {
    const document = buildFeedDocument({ id: 'M002' });

    expect(() => parseFeedDocument(document)).toThrow('matches[1].id: Duplicate id M002');
  });

  it('rejects a player of an unknown team', () => {
    const document = buildFeedDocument();
    const players = [{ ...document.players[0], teamId: 'ITA' }];

    expect(() => parseFeedDocument({ ...document, players })).toThrow(
      'players[0].teamId: ITA is not in teams',
    );
  });

  it('rejects a document that is not an object', () => {
    expect(() => parseFeedDocument(null)).toThrow('document: Invalid input');
  });

  it('accepts a score that is reported before its goal event', () => {
    const document = buildFeedDocument(buildLiveFields([], { score: { current: ONE_NIL } }));

    expect(parseFeedDocument(document).matches[0].score.current).toEqual({ home: 1, away: 0 });
  });
});
