export const favourites = {
  title: 'Favourites',
  follow: 'Follow',
  following: 'Following',
  teams: 'Teams',
  players: 'Players',
  notificationsFor: 'Notifications for {{name}}',
  find: 'Find teams and players',
  emptyTitle: 'No favourites yet',
  emptyMessage: 'Follow a team or a player to see their next match here and hear about every goal.',
  guestTitle: 'Keep your teams close',
  guestMessage: 'Sign in to follow teams and players, and hear about every goal.',
};
