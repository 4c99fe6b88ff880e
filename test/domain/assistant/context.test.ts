import {
  AFTER_GROUPS,
  askQuestion,
  BEFORE_KICKOFF,
  BEFORE_SEMI_FINALS,
} from '../../support/assistantQuestions';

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

it("names a host city in the asker's language", async () => {
  const { context } = await askQuestion('¿Dónde?', { language: 'es', matchId: 'M001' });

  expect(context).toContain('Estadio: Estadio Azteca, Ciudad de México');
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

it.each([true, false])(
  'has a suggested score in the context only for Premium (%s)',
  async (isPremium) => {
    const { context } = await askQuestion('Predict France v Spain', {
      instant: BEFORE_SEMI_FINALS,
      isPremium,
    });

    expect(context.includes('Suggested score')).toBe(isPremium);
  },
);
