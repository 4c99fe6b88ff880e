import { screen } from '@testing-library/react-native';

import { findButton } from '../support/buttons';
import { seedPredictions } from '../support/poolDocuments';
import {
  buildLiveScore,
  renderAppWithMatches,
  seedSundayLeague,
  setMembershipPoints,
  waitForTournamentSync,
} from '../support/poolScreens';
import { buildResult } from '../support/poolTriggers';
import { seedMatch } from '../support/seed';

let member;

beforeEach(async () => {
  ({ member } = await seedSundayLeague());
  await seedPredictions([
    { userId: 'user-1', home: 2, away: 1 },
    { userId: 'user-2', home: 1, away: 1 },
  ]);
});

function openAsMember(path, match = {}) {
  return renderAppWithMatches({ path, user: member, matches: [match] });
}

describe('the Pools tab of Match Detail', () => {
  it('hides friends’ predictions before kickoff', async () => {
    await openAsMember('match/M001?tab=pools');

    await screen.findByLabelText('Mexico: 2');
    expect(screen.queryByText('Marta')).toBeNull();
  });

  it('reveals friends’ predictions when the match starts', async () => {
    await openAsMember('match/M001?tab=pools');
    await waitForTournamentSync();

    await seedMatch(buildLiveScore(0, 0));

    expect(await findButton('Marta, 1–1, 1 pt')).toBeOnTheScreen();
  });
});

describe('Home', () => {
  it('shows what the prediction for a live match is worth', async () => {
    await openAsMember('', buildLiveScore(2, 1));

    expect(
      await findButton('You said 2–1, 3 pts if it ends now, Sunday League, 1st'),
    ).toBeOnTheScreen();
  });

  it('shows the final rank after the final', async () => {
    await setMembershipPoints('pool-1_user-1', { M001: 3 });
    const final = { ...buildResult(2, 1), stage: 'FINAL', group: null, winnerTeamId: 'MEX' };

    await openAsMember('', final);

    expect(await findButton('You finished 1st of 2, Sunday League · 3 pts')).toBeOnTheScreen();
  });
});
