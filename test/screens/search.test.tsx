import { fireEvent, screen } from '@testing-library/react-native';

import { renderApp } from '../support/renderApp';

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
