import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import scheduleSnapshot from '../../data/snapshots/schedule.json';
import { buildTournamentAt } from '../../dev/replay/buildTournamentAt';
import { getBracketTransform, openBracket } from '../support/bracket';
import { renderApp } from '../support/renderApp';
import { seedDocument, seedUser } from '../support/seed';

const LIGHT_STANDINGS_COLOR = '#3f6212';

const liveSnapshot = buildTournamentAt('2026-06-24T22:36:00Z');

function pressButton(name) {
  fireEvent.press(screen.getByRole('button', { name }));
}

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

    pressButton('Best thirds');

    expect(await screen.findByLabelText(/^Senegal, 8th, .* Round of 32$/)).toBeOnTheScreen();
    expect(screen.getByLabelText(/^Iran, 9th, .* Points 3$/)).toBeOnTheScreen();
  });
});

describe('Bracket', () => {
  it('names the origin of an undecided slot', async () => {
    await renderApp({ path: 'standings?view=bracket', snapshot: scheduleSnapshot });

    await openBracket();

    expect(screen.getByLabelText(/^Match 79,/)).toHaveTextContent(/TBDWinner Group A/);
  });

  it('keeps shoot-out kicks out of the score', async () => {
    await renderApp({ path: 'standings?view=bracket' });

    await openBracket();

    expect(screen.getByLabelText(/^Match 74,/)).toHaveTextContent(/PensGER1\(3\)PAR1\(4\)$/);
  });

  it('opens Match Detail from a slot', async () => {
    await renderApp({ path: 'standings?view=bracket' });
    await openBracket();

    pressButton(/^Match 74,/);

    expect(await screen.findByText('3–4 on penalties')).toBeOnTheScreen();
  });

  it('stops a pan at the edge of the tree', async () => {
    await renderApp({ path: 'standings?view=bracket', snapshot: scheduleSnapshot });
    await openBracket();

    fireGestureHandler(getByGestureTestId('bracketPan'), [
      { state: State.BEGAN },
      { state: State.ACTIVE, translationX: 0, translationY: 0 },
      { state: State.ACTIVE, translationX: -5000, translationY: 5000, velocityX: 0 },
    ]);

    await waitFor(() => {
      expect(getBracketTransform()).toEqual({ translateX: -567, translateY: 0, scale: 1 });
    });
  });

  it('zooms in from the zoom button', async () => {
    await renderApp({ path: 'standings?view=bracket', snapshot: scheduleSnapshot });
    await openBracket();

    pressButton('Zoom in');

    await waitFor(() => expect(getBracketTransform().scale).toBe(1.4));
  });

  it('moves to the round of a pressed chip', async () => {
    await renderApp({ path: 'standings?view=bracket', snapshot: scheduleSnapshot });
    await openBracket();

    pressButton('Last 16');

    await waitFor(() => expect(getBracketTransform().translateX).toBe(-233));
  });

  it('outlines a match of a followed team', async () => {
    const user = await seedUser();
    const target = { targetType: 'TEAM', targetId: 'PAR', teamId: 'PAR' };
    await seedDocument('follows/user-1_PAR', { ...target, userId: user.id, notify: true });
    await renderApp({ path: 'standings?view=bracket', user });

    await openBracket();

    await waitFor(() => {
      expect(screen.getByLabelText(/^Match 89,/)).toHaveStyle({
        borderColor: LIGHT_STANDINGS_COLOR,
      });
    });
  });

  it('lists the matches of a round for a screen reader', async () => {
    await renderApp({ path: 'standings?view=bracket', snapshot: scheduleSnapshot });

    pressButton('Show as a list');

    expect(await screen.findAllByRole('button', { name: /Round of 32$/ })).toHaveLength(16);
  });
});

describe('Players', () => {
  it('shows the leaders of the selected statistic', async () => {
    await renderApp({ path: 'standings?view=players' });

    pressButton('Assists');

    expect(await screen.findByLabelText('1, Michael Olise, France, 7 assists')).toBeOnTheScreen();
  });

  it('shows an empty state before the first match', async () => {
    await renderApp({ path: 'standings?view=players', snapshot: scheduleSnapshot });

    expect(screen.getByRole('heading', { name: 'No leaders yet' })).toBeOnTheScreen();
  });
});

describe('Team', () => {
  it('says what a team needs from its last group match', async () => {
    await renderApp({ path: 'team/BRA', snapshot: liveSnapshot });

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
});

describe('Player', () => {
  it('shows the official totals', async () => {
    await renderApp({ path: 'player/NOR-09' });

    expect(screen.getByLabelText('Goals: 7')).toBeOnTheScreen();
    expect(screen.getByLabelText('Minutes: 465')).toBeOnTheScreen();
  });

  it('logs a match from the side of the player’s team', async () => {
    await renderApp({ path: 'player/NOR-09' });

    expect(screen.getByLabelText(/^Win against Brazil, 2–1, 90 minutes/)).toBeOnTheScreen();
  });
});

describe('Search', () => {
  it('opens a player that was found offline', async () => {
    await renderApp({ path: 'search', isOnline: false });

    fireEvent.changeText(screen.getByRole('searchbox'), 'odegaard');
    fireEvent.press(await screen.findByRole('button', { name: /^Martin Ødegaard/ }));

    expect(await screen.findByRole('heading', { name: 'Martin Ødegaard' })).toBeOnTheScreen();
  });

  it('shows a team in the app’s language for a query in another language', async () => {
    await renderApp({ path: 'search', settings: { language: 'es' } });

    fireEvent.changeText(screen.getByRole('searchbox'), 'holland');

    expect(await screen.findByRole('button', { name: /^Países Bajos, / })).toBeOnTheScreen();
  });

  it('returns to the list of teams from a query without results', async () => {
    await renderApp({ path: 'search' });
    fireEvent.changeText(screen.getByRole('searchbox'), 'atlantis');

    fireEvent.press(await screen.findByRole('button', { name: 'Browse all teams' }));

    expect(await screen.findByLabelText('Mexico')).toBeOnTheScreen();
  });
});
