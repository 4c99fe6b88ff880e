import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import scheduleSnapshot from '../../data/snapshots/schedule.json';
import { getBracketTransform, openBracket } from '../support/bracket';
import { seedFollow } from '../support/notificationFixtures';
import { renderApp } from '../support/renderApp';
import { seedUser } from '../support/seed';

const LIGHT_STANDINGS_COLOR = '#3f6212';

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

  fireEvent.press(screen.getByRole('button', { name: /^Match 74,/ }));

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

  fireEvent.press(screen.getByRole('button', { name: 'Zoom in' }));

  await waitFor(() => expect(getBracketTransform().scale).toBe(1.4));
});

it('moves to the round of a pressed chip', async () => {
  await renderApp({ path: 'standings?view=bracket', snapshot: scheduleSnapshot });
  await openBracket();

  fireEvent.press(screen.getByRole('button', { name: 'Last 16' }));

  await waitFor(() => expect(getBracketTransform().translateX).toBe(-233));
});

it('outlines a match of a followed team', async () => {
  const user = await seedUser();
  await seedFollow(user.id, { targetId: 'PAR', teamId: 'PAR' });
  await renderApp({ path: 'standings?view=bracket', user });

  await openBracket();

  await waitFor(() => {
    expect(screen.getByLabelText(/^Match 89,/)).toHaveStyle({
      borderColor: LIGHT_STANDINGS_COLOR,
    });
  });
});

it('reads the origins of undecided sides in the list', async () => {
  await renderApp({ path: 'standings?view=bracket', snapshot: scheduleSnapshot });

  fireEvent.press(screen.getByRole('button', { name: 'Show as a list' }));

  expect(await screen.findByLabelText(/^Runner-up Group A v Runner-up Group B/)).toBeOnTheScreen();
});

it('lists the matches of a round for a screen reader', async () => {
  await renderApp({ path: 'standings?view=bracket', snapshot: scheduleSnapshot });

  fireEvent.press(screen.getByRole('button', { name: 'Show as a list' }));

  expect(await screen.findAllByRole('button', { name: /Round of 32$/ })).toHaveLength(16);
});
