export const notifications = {
  title: 'Notifications',
  channelName: 'Matches and predictions',
  all: 'All notifications',
  types: {
    kickoff: 'Kickoff',
    goal: 'Goals',
    halfTime: 'Half-time',
    fullTime: 'Full time',
    summary: 'Match summaries',
    reminder: 'Prediction reminders',
  },
  premiumOnly: 'With Premium',
  footnote:
    'Match alerts cover the teams and players you follow. Reminders come once a day at most, and never at night.',
  blocked: 'Notifications blocked – open system settings',
  allow: 'Allow notifications on this phone',
  registrationFailed: 'Notifications aren’t set up yet – try again',
  offline: 'Connect to the internet to change your notifications',
  guest: {
    title: 'Never miss a goal',
    action: 'Sign in for match alerts',
  },
};
