export const reports = {
  titles: {
    PREMATCH: 'Pre-match analysis',
    SUMMARY: 'Summary',
  },
  disclaimer: 'For fun, not advice',
  suggestion: {
    title: 'AI suggestion',
    apply: 'Use AI suggestion {{score}} for {{teams}}',
    notice: 'AI suggestions are for fun, not advice.',
    reason: 'Most pool points on average',
    points_zero: 'Earned no points',
    points_one: 'Earned {{count}} point',
    points_other: 'Earned {{count}} points',
  },
  forecast: {
    title: 'Forecast',
    period: '90 minutes',
    pastTitle: 'Pre-match forecast',
  },
  text: {
    titles: {
      PREMATCH: 'What to expect',
      SUMMARY: 'The story of the match',
    },
    author: 'Written by AI',
    source: 'From tournament data. AI can make mistakes.',
    report: 'Report this text',
    generating: 'Writing your summary…',
  },
  figures: {
    title: 'Key figures',
    averages: 'Average per match',
  },
  locked: {
    titles: {
      PREMATCH: 'Know the match before it starts',
      SUMMARY: 'The whole match in a minute',
    },
    messages: {
      PREMATCH: 'Premium adds each side’s chances, a suggested score and the tactics to watch.',
      SUMMARY: 'Premium tells you how it was decided, who stood out and what the numbers say.',
    },
    action: 'See Premium',
  },
  states: {
    TEAMS_UNDECIDED: {
      title: 'Teams not decided yet',
      message: 'The analysis arrives in the 24 hours before kickoff.',
    },
    TOO_EARLY: {
      title: 'Not available yet',
      message: 'The analysis arrives 24 hours before kickoff, with the latest form.',
    },
    PENDING: {
      title: 'Not ready yet',
      message: 'The analysis appears here as soon as it is written.',
    },
    STARTED: {
      title: 'This match has kicked off',
      message: 'The analysis closes at kickoff. A summary follows at full time.',
    },
    UNFINISHED: {
      title: 'Not available yet',
      message: 'The summary arrives a few minutes after full time.',
    },
    CANCELLED: {
      title: 'Match cancelled',
      message: 'A cancelled match has no analysis or summary.',
    },
    OFFLINE: {
      title: 'You’re offline',
      message: 'The text appears here as soon as you are online.',
    },
    FAILED: {
      title: 'No summary yet',
      message: 'We couldn’t write it just now. Please try again.',
    },
  },
  countdown: 'Ready in {{duration}}',
  openMatch: 'Open the match',
};
