import { FakeAssistantModel } from '../../../dev/functions/assistant/FakeAssistantModel';
import { generateAnswer } from '../../../functions/src/assistant/generateAnswer';
import { AFTER_FINAL } from '../../support/assistantQuestions';
import { buildQuestionData } from '../../support/buildQuestionData';

it('lists the requested fact with a notice that it is not a model', async () => {
  const question = {
    question: 'Quem é o técnico do Brasil?',
    matchId: null,
    history: [],
    language: 'pt',
  };
  const data = buildQuestionData(AFTER_FINAL, 'pt', 'UTC');

  const { text } = await generateAnswer(question, data, { model: new FakeAssistantModel() });

  expect(text).toBe(
    '**Brasil**\n- Técnico: **Carlo Ancelotti**\n\nDados consultados, sem um modelo de IA.',
  );
});
