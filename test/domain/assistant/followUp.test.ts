import { askQuestion } from '../../support/assistantQuestions';

function buildHistory(question, answer = 'An answer.') {
  return [
    { role: 'user', text: question, matchId: null },
    { role: 'assistant', text: answer, matchId: null },
  ];
}

it.each([
  [['What was the Norway England score?'], 'Who scored?', ['M099']],
  [['Who scored for Brazil against Scotland?'], 'And against Haiti?', ['M029']],
  [['How did Spain do?'], 'Who did they play in the semi-final?', ['M101']],
  [['Who is top scorer?', '**Kylian Mbappé**, with 10.'], 'How old is he?', ['FRA-10']],
  [['Háblame de Uruguay'], '¿Cuál es su grupo y puesto?', ['URU']],
  [['Tell me about Messi'], 'Tell me about Kane', ['ENG-09']],
  [['Tell me about Messi'], 'How do I bake a cake?', []],
])('after %j, resolves %j to %j', async (exchange, question, expectedIds) => {
  const { cards } = await askQuestion(question, { history: buildHistory(...exchange) });

  expect(cards.map(({ id }) => id)).toEqual(expectedIds);
});

it('keeps a subject over several questions', async () => {
  const history = [...buildHistory('Norway v England?'), ...buildHistory('Who scored?')];

  const { cards } = await askQuestion('Which formations?', { history });

  expect(cards).toEqual([{ type: 'MATCH', id: 'M099' }]);
});

it('keeps the previous subject in the context of an unrecognized question', async () => {
  const { context } = await askQuestion('Really?', {
    history: buildHistory('Tell me about Messi'),
  });

  expect(context).toContain('## Lionel Messi (Argentina)');
});
