export const accounts = {
  onboarding: {
    tagline: 'Every match, every prediction, every friend.',
    skip: 'Skip',
  },
  features: {
    live: {
      title: 'Follow it live',
      subtitle: 'Goals, lineups and tables as they happen',
    },
    pools: {
      title: 'Beat your friends',
      subtitle: 'Predict once, play in all your pools',
    },
    assistant: {
      title: 'Ask anything',
      subtitle: 'Answers from real tournament data',
    },
    follows: {
      title: 'Never miss a goal',
      subtitle: 'Alerts for your teams and players',
    },
    ranking: {
      title: 'Take on the world',
      subtitle: 'Climb the global leaderboard',
    },
  },
  prompts: {
    general: {
      title: 'Sign in to Noventa',
      message: 'It’s free, and there is no password to remember.',
    },
    follow: {
      title: 'Sign in to follow',
      message: 'We’ll add them to your favourites right after.',
    },
    joinPool: {
      title: 'Sign in to join the pool',
      message: 'Your invite is saved, and opens right after.',
    },
    createPool: {
      title: 'Sign in to create a pool',
      message: 'Then name it and invite your friends.',
    },
  },
  options: {
    email: 'Continue with email',
    provider: 'Continue with {{provider}}',
    offline: 'Signing in needs a connection',
    legalNotice:
      'By continuing you accept the <terms>Terms of use</terms> and the <privacy>Privacy policy</privacy>.',
  },
  address: {
    title: 'What’s your email?',
    message: 'We’ll send you a link and a code, so you won’t need a password.',
    label: 'Email address',
    hint: 'Other fans never see it.',
    invalid: 'Enter a valid email address.',
    submit: 'Send link',
  },
  code: {
    title: 'Check your email',
    message: 'Open the link on this phone, or enter the code below.',
    label: '6-digit code',
    hint: 'No email yet? Look in your spam folder.',
    change: 'Change',
    changeAddress: 'Sent to {{email}}. Change address',
    unusableTitle: 'Let’s try again',
  },
  resend: {
    submit: 'Send a new email',
    countdown: 'Send again in {{seconds}} s',
    done: 'New email sent',
  },
  link: {
    progress: 'Signing you in…',
  },
  signedIn: {
    title: 'You’re signed in',
    message: 'You’re playing as {{name}}.',
    action: 'Continue',
  },
};
