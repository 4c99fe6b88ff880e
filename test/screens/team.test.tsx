import { fireEvent, screen } from '@testing-library/react-native';

import scheduleSnapshot from '../../data/snapshots/schedule.json';
import { buildTournamentAt } from '../../dev/replay/buildTournamentAt';
import { renderApp } from '../support/renderApp';

it('says what a team needs from its last group match', async () => {
  await renderApp({ path: 'team/BRA', snapshot: buildTournamentAt('2026-06-24T22:36Z') });

  expect(screen.getByText('A draw with Scotland secures a top-two finish.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Loss: Depends')).toBeOnTheScreen();
});

it('lists the whole squad', async () => {
  await renderApp({ path: 'team/BRA' });

  fireEvent.press(screen.getByRole('tab', { name: 'Squad' }));

  await screen.findByRole('heading', { name: 'Goalkeepers' });
  expect(screen.getAllByLabelText(/Number \d+$/)).toHaveLength(26);
});

it('shows no averages before the first match', async () => {
  await renderApp({ path: 'team/BRA', snapshot: scheduleSnapshot });

  fireEvent.press(screen.getByRole('tab', { name: 'Stats' }));

  expect(await screen.findByRole('heading', { name: 'No stats yet' })).toBeOnTheScreen();
});

it('shows the not-found screen for an unknown id', async () => {
  await renderApp({ path: 'team/constructor' });

  expect(screen.getByRole('heading', { name: 'Nothing here' })).toBeOnTheScreen();
});
