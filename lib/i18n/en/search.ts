export const search = {
  label: 'Search teams and players',
  placeholder: 'Team, player or club',
  clear: 'Clear search',
  teams: 'Teams',
  players: 'Players',
  topScorers: 'Top scorers',
  truncated: 'Showing {{visibleCount}} of {{totalCount}} players. Keep typing to narrow it down.',
  emptyTitle: 'No results',
  emptyMessage: 'Nothing matches “{{query}}”. Check the spelling, or try a surname or a country.',
  browse: 'Browse all teams',
};
