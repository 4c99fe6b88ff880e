export const premium = {
  title: 'Premium',
  ad: {
    label: 'Ad',
    title: 'Go Premium',
    message: 'Match analysis and no ads',
  },
  status: {
    free: 'Free plan',
    active: 'Active',
    expired: 'Expired',
  },
  headline: {
    free: 'See the game deeper',
    active: 'You’re Premium',
    expired: 'Get Premium back',
  },
  subheading: {
    free: 'Pools and scoring are the same for everyone.',
    active: 'Your plan runs until {{date}}.',
    expired: 'Your plan ended on {{date}}.',
  },
  benefits: {
    freeColumn: 'Free',
    questions: 'Questions a day',
    analysis: 'Pre-match analysis',
    summaries: 'Post-match summaries',
    suggestions: 'AI suggestions',
    noAds: 'No ads',
    limitsLabel: '{{benefit}}: {{free}} on the free plan, {{premium}} with Premium',
    premiumOnlyLabel: '{{benefit}}: only with Premium',
  },
  plans: {
    month: {
      name: 'Monthly',
      renewal: 'Renews every month',
      subscribe: 'Subscribe for {{price}} a month',
    },
    year: {
      name: 'Yearly',
      renewal: 'Renews every year',
      subscribe: 'Subscribe for {{price}} a year',
    },
  },
  plansUnavailable: 'Plans aren’t available',
  signIn: 'Sign in to subscribe',
  restore: 'Restore purchases',
  cancelled: 'Purchase cancelled. You were not charged.',
  unverified: {
    title: 'One step left',
    message:
      'The store has your subscription. Activate it on this account; you won’t be charged again.',
    action: 'Activate Premium',
  },
  activated: 'Welcome to Premium',
  manage: {
    title: 'Manage subscription',
    subtitle: 'Change or cancel in the store',
  },
  renewalTerms: 'Renews until you cancel in your store account.',
  terms: 'Terms',
  privacy: 'Privacy',
};
