import { fireEvent, screen } from '@testing-library/react-native';

import scheduleSnapshot from '../../data/snapshots/schedule.json';
import { buildTournamentAt } from '../../dev/replay/buildTournamentAt';
import { renderApp } from '../support/renderApp';

const liveSnapshot = buildTournamentAt('2026-06-24T22:36:00Z');

describe('Groups', () => {
  it('shows every column of a row with its qualification zone', async () => {
    await renderApp({ path: 'standings' });

    expect(screen.getByLabelText(/^Canada/)).toHaveAccessibleName(
      'Canada, 2nd, Played 3, Won 1, Drawn 1, Lost 1, Goals for 8, Goals against 3, Goal difference +5, Points 4, Round of 32',
    );
  });

  it('opens Team from a row', async () => {
    await renderApp({ path: 'standings' });

    fireEvent.press(screen.getByLabelText(/^Canada/));

    expect(await screen.findByRole('heading', { name: 'Canada' })).toBeOnTheScreen();
  });

  it('opens Team once for a double tap', async () => {
    await renderApp({ path: 'standings' });
    const row = screen.getByLabelText(/^Canada/);

    fireEvent.press(row);
    fireEvent.press(row);

    expect(screen.getAllByText('2nd in Group B', { includeHiddenElements: true })).toHaveLength(1);
  });

  it('counts a match in play in a table that is labelled live', async () => {
    await renderApp({ path: 'standings', snapshot: liveSnapshot });

    expect(screen.getByText('LIVE · As it stands')).toBeOnTheScreen();
    expect(screen.getByLabelText(/^Brazil, 1st, Played 3, .* Points 7/)).toBeOnTheScreen();
  });

  it('starts at the group that is in play', async () => {
    await renderApp({ path: 'standings', snapshot: liveSnapshot });

    expect(screen.getByLabelText('Group C')).toBeSelected();
  });

  it('marks the best eight third-placed teams as qualifying', async () => {
    await renderApp({ path: 'standings' });

    fireEvent.press(screen.getByRole('button', { name: 'Best thirds' }));

    expect(await screen.findByLabelText(/^Senegal, 8th, .* Round of 32$/)).toBeOnTheScreen();
    expect(screen.getByLabelText(/^Iran, 9th, .* Points 3$/)).toBeOnTheScreen();
  });
});

describe('Players', () => {
  it('shows the leaders of the selected statistic', async () => {
    await renderApp({ path: 'standings?view=players' });

    fireEvent.press(screen.getByRole('button', { name: 'Assists' }));

    expect(await screen.findByLabelText('1, Michael Olise, France, 7 assists')).toBeOnTheScreen();
  });

  it('shows an empty state before the first match', async () => {
    await renderApp({ path: 'standings?view=players', snapshot: scheduleSnapshot });

    expect(screen.getByRole('heading', { name: 'No leaders yet' })).toBeOnTheScreen();
  });
});
