import {
  listFollowUpPrompts,
  listGeneralPrompts,
  listMatchPrompts,
} from '../../../domain/assistant/suggestedPrompts';
import { buildContext } from '../../../functions/src/assistant/context/buildContext';
import { createI18n } from '../../../lib/i18n/createI18n';
import { buildMatch } from '../../support/builders';
import { buildQuestionData } from '../../support/buildQuestionData';

const finishedMatch = buildMatch({ status: 'FINISHED', homeGoals: 2, awayGoals: 0 });

function listGeneralKeys(matches, overrides) {
  return listGeneralPrompts({
    matches,
    followedTeamIds: [],
    hasPrivatePool: false,
    ...overrides,
  }).map(({ key }) => key);
}

it('suggests no statistics before the first match', () => {
  expect(listGeneralKeys([buildMatch()])).toEqual([
    'matchForecast',
    'titleForecast',
    'nextMatches',
    'youngestPlayer',
  ]);
});

it('suggests no forecast after the last match', () => {
  expect(listGeneralKeys([finishedMatch])).toEqual([
    'matchReview',
    'topScorer',
    'bestDefence',
    'fastestPlayer',
    'youngestPlayer',
  ]);
});

it('leads with a live match', () => {
  expect(listGeneralKeys([finishedMatch, buildMatch({ status: 'LIVE' })])[0]).toBe('liveMatch');
});

it("suggests a followed team's next match", () => {
  expect(listGeneralKeys([buildMatch()], { followedTeamIds: ['MEX'] })).toContain('teamNextMatch');
});

it('suggests the pool question to a pool member', () => {
  expect(listGeneralKeys([buildMatch()], { hasPrivatePool: true })).toContain('pool');
});

it('suggests nothing on a match with an undecided team', () => {
  expect(listMatchPrompts(buildMatch({ awayTeamId: null }))).toEqual([]);
});

it('follows an answer on a match with its tactics', () => {
  const prompts = listFollowUpPrompts([finishedMatch], { type: 'MATCH', id: 'M001' });

  expect(prompts.map(({ key }) => key)).toEqual(['matchFormations', 'matchPressing', 'matchShots']);
});

describe.each(['en', 'pt', 'es'])('the %s prompt', (language) => {
  const { t } = createI18n(language);
  const data = buildQuestionData('2026-07-13T12:00Z', language, 'UTC');

  it.each([
    ['matchForecast', 'forecast', 'M101'],
    ['matchReview', 'match', 'M097'],
    ['matchPressing', 'match', 'M097'],
    ['teamNextMatch', 'team', null],
    ['teamScorer', 'ranking', null],
    ['teamTitle', 'forecast', null],
    ['titleForecast', 'forecast', null],
    ['pool', 'pool', null],
    ['topScorer', 'ranking', null],
    ['bestDefence', 'ranking', null],
    ['fastestPlayer', 'ranking', null],
    ['youngestPlayer', 'ranking', null],
    ['nextMatches', 'fixtures', null],
  ])('%s retrieves a %s section first', async (key, expectedKind, matchId) => {
    const question = t(`assistant.prompts.${key}`, {
      home: 'France',
      away: 'Spain',
      team: 'Spain',
    });

    const { sections } = await buildContext({ question, matchId, history: [], language }, data);

    expect(sections[0].kind).toBe(expectedKind);
  });
});
