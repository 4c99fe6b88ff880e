import { FakeAssistantModel } from '../../../dev/functions/assistant/FakeAssistantModel';
import { formatFactSections } from '../../../functions/src/assistant/facts/factSection';
import { generateAnswer } from '../../../functions/src/assistant/generateAnswer';
import { buildQuestionData } from '../../support/buildQuestionData';
import { CannedAssistantModel } from '../../support/CannedAssistantModel';

const BEFORE_KICKOFF = '2026-06-11T16:00Z';
const LIVE_GROUP_MATCHES = '2026-06-24T22:36Z';
const AFTER_GROUPS = '2026-06-28T12:00Z';
const BEFORE_SEMI_FINALS = '2026-07-13T12:00Z';
const AFTER_FINAL = '2026-07-20T12:00Z';

/** Returns the answer's grounding, the model's context, and the output of any `toolCall`. */
async function askQuestion(text, options = {}) {
  const { instant = AFTER_FINAL, language = 'en', timeZone = 'America/Sao_Paulo' } = options;
  const { history = [], matchId = null, isPremium = false, toolCall } = options;
  const model = new CannedAssistantModel();
  let toolOutput;
  model.onRequest = async ({ tools }) => {
    if (toolCall) toolOutput = await tools[toolCall.name].run(toolCall.input);
  };
  const data = { ...buildQuestionData(instant, language, timeZone), isPremium };
  const { grounding } = await generateAnswer({ question: text, matchId, history, language }, data, {
    model,
  });
  const sections = model.requests[0].facts;
  return { ...grounding, sections, context: formatFactSections(sections), toolOutput };
}

function buildHistory(question, answer = 'An answer.') {
  return [
    { role: 'user', text: question, matchId: null },
    { role: 'assistant', text: answer, matchId: null },
  ];
}

describe('context', () => {
  it("gives a team's next match in the asker's time zone", async () => {
    const { context } = await askQuestion('When do Brazil play?', { instant: AFTER_GROUPS });

    expect(context).toMatch(/Next match: Brazil v Japan, Mon,? 29 June 14:00/);
  });

  it('gives an eliminated team its last result instead of a next match', async () => {
    const { sections } = await askQuestion('When do Brazil play?');

    expect(sections[0].facts.slice(0, 3).map(({ value }) => value)).toEqual([
      'Eliminated (Round of 16)',
      'none scheduled',
      'lost 1–2 to Norway',
    ]);
  });

  it('gives a title probability only to the semi-finalists', async () => {
    const { sections } = await askQuestion('Who will win?', { instant: BEFORE_SEMI_FINALS });

    expect(sections[0].facts.map(({ label }) => label).sort()).toEqual([
      'Argentina',
      'England',
      'France',
      'Spain',
    ]);
  });

  it.each([
    ['the current time', '28 June 2026 09:00 (America/Sao_Paulo)'],
    ['results', 'Mexico 2–0 South Africa'],
    ['fixtures', '14:00 Brazil v Japan (match 76, Houston)'],
    ['undecided fixtures', 'winner of 101 v winner of 102'],
    ['standings', '## Group B\n1. Switzerland: 7 pts'],
  ])('always has %s', async (_description, expectedText) => {
    const { context } = await askQuestion('Hello', { instant: AFTER_GROUPS });

    expect(context).toContain(expectedText);
  });

  it('falls back to UTC for an unknown time zone', async () => {
    const { context } = await askQuestion('Hello', { timeZone: 'Mars/Olympus' });

    expect(context).toContain('20 July 2026 12:00 (UTC)');
  });

  it.each([
    '## Germany 1–1 Paraguay (3–4 on penalties)\nWinner: Paraguay',
    "Julio Enciso 42' (Paraguay, assist Matías Galarza)",
    'Formations: Germany 4-2-3-1',
    'High press: Germany 6%',
    'Passes: Germany 834',
    'Shoot-out, Germany: Kai Havertz missed',
  ])('describes a named match with %j', async (expectedText) => {
    const { context } = await askQuestion('How did Paraguay knock Germany out?');

    expect(context).toContain(expectedText);
  });

  it("is written in the asker's language", async () => {
    const { context } = await askQuestion('Como foi o Brasil?', { language: 'pt' });

    expect(context).toContain('perdeu por 1–2 para Noruega');
  });

  it('has the leaders of every statistic for a question without a subject', async () => {
    const { context } = await askQuestion('Who is the provider-in-chief?');

    expect(context).toContain('Assists: Michael Olise (France) 7');
  });

  it("has a named team's squad without a keyword for it", async () => {
    const { context } = await askQuestion('Who stands between the sticks for Germany?');

    expect(context).toContain('Goalkeeper: Manuel Neuer');
  });

  it("has the lineups of a named team's earlier matches", async () => {
    const { context } = await askQuestion('How did Norway set up at the beginning?');

    expect(context).toContain('Starting lineup, Iraq:');
  });

  it('describes each match once', async () => {
    const { sections } = await askQuestion('How did Uruguay do?');

    const matchSections = sections.filter(({ kind }) => kind === 'match');
    expect(matchSections.map(({ cards }) => cards[0].id)).toEqual(['M066', 'M013', 'M037']);
  });

  it('has both teams of the attached match', async () => {
    const { sections } = await askQuestion('Who coaches them?', { matchId: 'M091' });

    const teamSections = sections.filter(({ kind }) => kind === 'team');
    expect(teamSections.map(({ title }) => title).sort()).toEqual(['Brazil', 'Norway']);
  });

  it('has the team that an everyday word may name', async () => {
    const { context } = await askQuestion('goleiros da seleção', { language: 'pt' });

    expect(context).toContain('Goleiro: Alisson');
  });

  it('names no top scorer before the first goal', async () => {
    const { sections } = await askQuestion('Who is top scorer?', { instant: BEFORE_KICKOFF });

    expect(sections[0].facts).toEqual([{ label: 'Goals', value: 'none so far' }]);
  });
});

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

describe('follow-up questions', () => {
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
});

describe('forecasts', () => {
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
  ])('for %j, usesForecast is %s', async (question, expectedFlag) => {
    const { usesForecast } = await askQuestion(question, { instant });

    expect(usesForecast).toBe(expectedFlag);
  });

  it('flags an answer that got its forecast from a tool', async () => {
    const { usesForecast } = await askQuestion('Hello', { instant, toolCall });

    expect(usesForecast).toBe(true);
  });

  it.each([true, false])(
    'has a suggested score in the context only for Premium (%s)',
    async (isPremium) => {
      const { context } = await askQuestion('Predict France v Spain', { instant, isPremium });

      expect(context.includes('Suggested score')).toBe(isPremium);
    },
  );

  it.each([true, false])(
    'has a suggested score in the tool only for Premium (%s)',
    async (isPremium) => {
      const { toolOutput } = await askQuestion('Hello', { instant, isPremium, toolCall });

      expect(toolOutput.includes('Suggested score')).toBe(isPremium);
    },
  );
});

describe('tools', () => {
  it.each([
    ['getMatch', { team: 'Alemanha', opponent: 'Paraguay' }, 'Possession: Germany 76%'],
    ['getMatch', { team: 'Spain', stage: 'FINAL' }, "Ferran Torres 106'"],
    ['getMatch', { team: 'Brazil', opponent: 'Spain' }, 'No data.'],
    ['getTeam', { name: 'Brazil' }, 'Coach: Carlo Ancelotti'],
    ['getPlayer', { name: 'Haaland' }, 'Minutes played: 465'],
    [
      'getRanking',
      { subject: 'players', statistic: 'assists', order: 'highest' },
      'Michael Olise (France): 7',
    ],
    [
      'getRanking',
      { subject: 'players', statistic: 'goals', order: 'highest', team: 'Norway' },
      'first)\nErling Haaland: 7',
    ],
    [
      'getRanking',
      { subject: 'matches', statistic: 'matchGoals', order: 'highest' },
      'France 4–6 England: 10',
    ],
    ['getTitleForecast', {}, 'Spain: 100%'],
    ['getMyPools', {}, 'sign in to play in pools'],
  ])('%s answers %j', async (name, input, expectedText) => {
    const { toolOutput } = await askQuestion('Hello', { toolCall: { name, input } });

    expect(toolOutput).toContain(expectedText);
  });

  it('names a team that is not in the tournament', async () => {
    const toolCall = { name: 'getMatch', input: { team: 'Italy' } };

    await expect(askQuestion('Hello', { toolCall })).rejects.toMatchObject({
      cause: { message: 'No team in the tournament is named "Italy"' },
    });
  });

  it("adds the card of a tool's result", async () => {
    const { cards } = await askQuestion('Hello', {
      toolCall: { name: 'getPlayer', input: { name: 'Olise' } },
    });

    expect(cards).toEqual([{ type: 'PLAYER', id: 'FRA-11' }]);
  });
});

describe('FakeAssistantModel', () => {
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
});
