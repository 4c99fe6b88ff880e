export const pools = {
  points_one: '{{count}} pt',
  points_other: '{{count}} pts',
  points_zero: '0 pts',
  memberCount_one: '{{count}} member',
  memberCount_other: '{{count}} members',
  ownName: '{{name}} · You',
  offline: {
    title: 'Pools need a connection',
    message: 'Rankings and predictions will be back as soon as you are online.',
  },
  notUpdating: 'Not up to date. Tap to retry.',
  notFound: {
    title: 'Pool not available',
    action: 'See my pools',
  },
  guest: {
    title: 'Beat your friends',
    message: 'Sign in to predict scores and watch the ranking move during the match.',
    pendingInvite: 'Your invite {{code}} is waiting',
  },
  list: {
    title: 'Your pools',
    showAll: 'Show all {{total}} pools',
    emptyTitle: 'Play against your friends',
    emptyMessage:
      'Create a pool and share its code, or join one. Your open predictions come with you.',
    create: 'Create',
    join: 'Join with code',
  },
  scoring: {
    title: 'How scoring works',
    exact: 'Exact score',
    exactExample: 'You say 2–1, it ends 2–1',
    outcome: 'Right outcome',
    outcomeExample: 'You say 2–1, it ends 1–0',
    miss: 'Anything else',
    missExample: 'You say 2–1, it ends 1–1',
    regulationTime: 'Only the 90 minutes and stoppage time count, not extra time or penalties.',
    lock: 'Predictions lock at kickoff. Your friends see them only after that.',
    rescheduling:
      'A postponed match stays open until its new kickoff. A cancelled one doesn’t count.',
    tieBreak: 'Level on points? More exact scores wins, then whoever joined first.',
  },
  name: {
    label: 'Pool name',
    placeholder: 'Family, the office, five-a-side…',
    hint: '{{min}} to {{max}} characters',
    error: 'Use {{min}} to {{max}} characters.',
  },
  create: {
    title: 'Create a pool',
    visibility: 'Visibility',
    private: 'Private',
    privateDescription: 'Only people with the invite code can join, up to {{max}} members.',
    submit: 'Create pool',
  },
  join: {
    title: 'Join a pool',
    hint: 'Type the 6 characters, or paste the whole invite.',
    required: 'Enter the 6-character code.',
    paste: 'Paste invite',
    nothingToPaste: 'Copy an invite or its code first.',
    submit: 'Join pool',
    signIn: 'Sign in to join',
  },
  predictOnce: {
    title: 'Predict once',
    description:
      'Your open predictions are copied to this pool. Points count from the day you join.',
  },
  invite: {
    code: 'Invite code',
    copy: 'Copy invite code {{code}}',
    copied: 'Code copied',
    share: 'Share invite',
    message: 'Join my pool “{{name}}” on Noventa with the code {{code}}:\n{{link}}',
    readyTitle: 'Your pool is ready',
    readyMessage: 'Send the code to your friends. They appear here as soon as they join.',
  },
  leaderboard: {
    provisional: 'If it ends now',
    confirmed: 'Confirmed',
    exact: 'Exact',
    outcome: 'Outcome',
    points: 'Pts',
    row: '{{rank}}, {{name}}, {{points}}, {{exactHits}} exact, {{outcomeHits}} outcome',
    rankUp: 'up {{positions}}',
    rankDown: 'down {{positions}}',
  },
  image: {
    title: 'Share leaderboard',
    share: 'Share image',
  },
  winner: {
    label: 'POOL WINNER',
    totals: '{{points}} · Exact scores: {{exactHits}}',
  },
  finalRank: 'You finished {{rank}} of {{total, number}}',
  global: {
    title: 'Global leaderboard',
    poolName: 'Global pool',
    tagline: 'Take on fans worldwide',
    ownRank: 'You are {{rank}} of {{total, number}}',
    description: 'The top {{size}} fans, updated after each match',
  },
  member: {
    report: 'Report this name',
    hiddenPredictions: 'Other fans’ predictions show only in private pools.',
  },
  settings: {
    title: 'Pool settings',
    rename: 'Save name',
    renamed: 'Pool renamed',
    owner: 'Owner',
    report: 'Report pool name',
  },
  regenerate: {
    action: 'Get a new code',
    title: 'Replace the invite code?',
    message: '{{code}} and the invites you have sent will stop working. Current members stay.',
    confirm: 'Replace code',
  },
  remove: {
    action: 'Remove {{name}}',
    title: 'Remove {{name}}?',
    message:
      'Their points and predictions in this pool will be deleted, and they can’t rejoin with the current code.',
    confirm: 'Remove member',
  },
  leave: {
    action: 'Leave pool',
    title: 'Leave {{name}}?',
    memberMessage:
      'Your points and predictions in this pool will be deleted. Your other pools don’t change.',
    ownerMessage:
      'Your points and predictions in this pool will be deleted, and the member who joined first becomes its owner.',
    lastMemberMessage:
      'You are the only member, so the pool will be deleted with your points and predictions in it.',
    confirm: 'Leave',
    done: 'You left {{name}}',
  },
  delete: {
    action: 'Delete pool',
    title: 'Delete {{name}}?',
    message:
      'The leaderboard and every member’s predictions in this pool will be deleted. This can’t be undone.',
    confirm: 'Delete for everyone',
    done: 'Pool deleted',
  },
};
