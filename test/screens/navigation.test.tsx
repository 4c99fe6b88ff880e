import { fireEvent, screen } from '@testing-library/react-native';

import { renderApp } from '../support/renderApp';

it('opens on the Home tab', async () => {
  await renderApp();

  expect(screen.getByRole('tab', { name: 'Home' })).toBeSelected();
});

it('selects a pressed tab', async () => {
  await renderApp();

  fireEvent.press(screen.getByRole('tab', { name: 'Matches' }));

  expect(screen.getByRole('tab', { name: 'Matches' })).toBeSelected();
});

it('opens the tab of a deep link from a closed app', async () => {
  await renderApp({ path: 'standings' });

  expect(screen.getByRole('tab', { name: 'Standings' })).toBeSelected();
});
