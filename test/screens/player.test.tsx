import { screen } from '@testing-library/react-native';

import scheduleSnapshot from '../../data/snapshots/schedule.json';
import { renderApp } from '../support/renderApp';

it('shows the official totals', async () => {
  await renderApp({ path: 'player/NOR-09' });

  expect(screen.getByLabelText('Goals: 7')).toBeOnTheScreen();
  expect(screen.getByLabelText('Minutes: 465')).toBeOnTheScreen();
});

it('logs a match from the side of the player’s team', async () => {
  await renderApp({ path: 'player/NOR-09' });

  expect(screen.getByLabelText(/^Win against Brazil, 2–1, 90 minutes/)).toBeOnTheScreen();
});

it('shows the next match of the player’s team', async () => {
  await renderApp({ path: 'player/FRA-10', snapshot: scheduleSnapshot });

  expect(screen.getByRole('button', { name: /^France v Senegal/ })).toBeOnTheScreen();
});
