export const moderation = {
  titles: {
    DISPLAY_NAME: 'Report this name?',
    POOL_NAME: 'Report this pool name?',
    AI_ANSWER: 'Report this answer?',
    AI_REPORT: 'Report this text?',
  },
  message: 'Tell us if it is offensive, harmful or misleading. Other fans can’t see your report.',
  submit: 'Send report',
  submitted: 'Thanks. Your report was sent.',
};
