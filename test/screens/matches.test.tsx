import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { renderApp } from '../support/renderApp';

function selectFilter(chipName, optionName) {
  fireEvent.press(screen.getByRole('button', { name: chipName }));
  fireEvent.press(screen.getByRole('radio', { name: optionName }));
}

beforeEach(() => renderApp({ path: 'matches' }));

it('opens at the day of the final after the tournament', () => {
  expect(screen.getByRole('button', { name: 'Sunday 19 July' })).toBeSelected();
});

it('names the round of a finished knockout day', () => {
  expect(screen.getByText('Final')).toBeOnTheScreen();
});

it('selects a pressed date', () => {
  fireEvent.press(screen.getByRole('button', { name: 'Thursday 11 June' }));

  expect(screen.getByRole('button', { name: 'Thursday 11 June' })).toBeSelected();
});

it('returns to the current day when its tab is pressed again', async () => {
  fireEvent.press(screen.getByRole('button', { name: 'Thursday 11 June' }));

  fireEvent.press(screen.getByRole('tab', { name: 'Matches' }));

  await waitFor(() => expect(screen.getByLabelText('Sunday 19 July')).toBeSelected());
});

it('filters by stage', () => {
  selectFilter('Stage', 'Third place');

  expect(screen.getByRole('button', { name: /^France 4, England 6/ })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Spain 1, Argentina 0/ })).toBeNull();
});

it('filters by group', () => {
  selectFilter('Group', 'Group B');

  expect(screen.getByRole('button', { name: /^Switzerland 2, Canada 1/ })).toBeOnTheScreen();
});

it('shows the earlier days of a list that is too short to scroll', () => {
  selectFilter('Group', 'Group B');

  expect(screen.getAllByRole('button', { name: /, Group B$/ })).toHaveLength(6);
});

it('restores the list when filters without a match are cleared', () => {
  selectFilter('Stage', 'Final');
  selectFilter('Group', 'Group B');

  fireEvent.press(screen.getByRole('button', { name: 'Clear filters' }));

  expect(screen.getByRole('button', { name: /^Spain 1, Argentina 0/ })).toBeOnTheScreen();
});

it('explains the Following filter to a user without follows', () => {
  fireEvent.press(screen.getByRole('button', { name: 'Following' }));

  expect(screen.getByText('No teams followed yet')).toBeOnTheScreen();
});
