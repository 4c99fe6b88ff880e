import { askQuestion, BEFORE_SEMI_FINALS } from '../../support/assistantQuestions';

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

it.each([true, false])(
  'has a suggested score in the tool only for Premium (%s)',
  async (isPremium) => {
    const toolCall = { name: 'getMatchForecast', input: { team: 'Spain' } };
    const options = { instant: BEFORE_SEMI_FINALS, isPremium, toolCall };

    const { toolOutput } = await askQuestion('Hello', options);

    expect(toolOutput.includes('Suggested score')).toBe(isPremium);
  },
);
