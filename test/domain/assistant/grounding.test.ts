import {
  AFTER_GROUPS,
  askQuestion,
  BEFORE_SEMI_FINALS,
  LIVE_GROUP_MATCHES,
} from '../../support/assistantQuestions';

describe('cards', () => {
  it.each([
    ['How did Paraguay knock Germany out?', {}, ['M074']],
    ['Who scored in the final?', {}, ['M104']],
    ['Who won the title?', {}, ['M104']],
    ['Germany’s second game', {}, ['M033']],
    ['Who scored in the 7-1?', {}, ['M010']],
    ['Who had more shots?', { matchId: 'M093' }, ['M093']],
    ['When do Brazil play?', { instant: AFTER_GROUPS }, ['BRA', 'M076']],
    ['What is the score?', { instant: LIVE_GROUP_MATCHES }, ['M049', 'M050']],
    ['Messi or Haaland?', {}, ['ARG-10', 'NOR-09']],
    ['Who has the most assists?', {}, ['FRA-11', 'FRA-10', 'ARG-10']],
    ['How do I bake a cake?', {}, []],
  ])('follow the subject of %j', async (question, options, expectedIds) => {
    const { cards } = await askQuestion(question, options);

    expect(cards.map(({ id }) => id)).toEqual(expectedIds);
  });
});

describe('usesForecast', () => {
  const instant = BEFORE_SEMI_FINALS;
  const toolCall = { name: 'getMatchForecast', input: { team: 'Spain' } };

  it.each([
    ['Who will win France v Spain?', true],
    ['Can England beat Argentina?', true],
    ['Is this England’s year?', true],
    ['Is this Brazil’s year?', false],
    ['How did Norway lose to England?', false],
    ['When is France v Spain?', false],
    ['Who had the better chances in Brazil v Norway?', false],
  ])('for %j is %s', async (question, expectedFlag) => {
    const { usesForecast } = await askQuestion(question, { instant });

    expect(usesForecast).toBe(expectedFlag);
  });

  it('is true for an answer that got its forecast from a tool', async () => {
    const { usesForecast } = await askQuestion('Hello', { instant, toolCall });

    expect(usesForecast).toBe(true);
  });
});
