export const settings = {
  title: 'Settings',
  guestSubtitle: 'Follow teams and play in pools',
  favourites: 'Favourites',
  theme: 'Theme',
  themes: {
    auto: 'Automatic',
    light: 'Light',
    dark: 'Dark',
  },
  language: 'Language',
  account: {
    title: 'Account',
    offline: 'Changing your account needs a connection',
    joined: 'Joined {{date}}',
  },
  name: {
    label: 'Display name',
    hint: 'Shown in your pools and on the global leaderboard.',
    invalid: 'Use {{min}} to {{max}} characters.',
    done: 'Name saved',
  },
  signOut: {
    action: 'Sign out',
    title: 'Sign out?',
    message:
      'Your pools, favourites and chat leave this phone. They’ll be back when you sign in again.',
    confirm: 'Yes, sign out',
    done: 'You’re signed out',
  },
  deletion: {
    action: 'Delete my data',
    title: 'Delete your data?',
    message:
      'Your profile, favourites, predictions, points, pool memberships and chat history will be deleted for good. Each pool you own passes to its longest-standing member.',
    subscriptionWarning: 'A Premium subscription continues until you cancel it in your app store.',
    appleNotice:
      'Apple will ask you to confirm, so that Noventa can be disconnected from your Apple Account.',
    confirm: 'Delete everything',
    done: 'Your account has been deleted',
  },
  about: {
    title: 'About Noventa',
    version: 'Version {{version}}',
    unofficialNotice:
      'Noventa is an unofficial fan app. It is not affiliated with or endorsed by the tournament’s organisers or any team.',
    legal: 'Legal',
    credits: 'Data credits',
  },
  legalPages: {
    privacy: 'Privacy policy',
    terms: 'Terms of use',
    'delete-data': 'How to delete your data',
  },
  credits: {
    results: 'Fixtures, results, squads, lineups, events and venues',
    statistics: 'Assists, possession, corners, fouls and offsides',
    analytics:
      'Expected goals, shots, passes, phases of play and player statistics, selected and restructured from the World Cup 2026 Analytics Platform, which is based on the organisers’ public post-match reports',
    teams: 'Rankings, colours, translated names, coaches and formations',
    thirdPlaces: 'Knockout pairings of third-placed teams',
    history: 'Past international results behind the forecasts',
    flags: 'Flags',
  },
};
