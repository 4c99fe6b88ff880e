// PLACEHOLDER: the owner replaces this file.
/** Confirms and submits an abuse report. Guests may use it too. */
export function AbuseReportSheet(props: {
  subject: {
    kind: 'DISPLAY_NAME' | 'POOL_NAME' | 'AI_ANSWER' | 'AI_REPORT';
    targetId: string;
    text: string;
  };
  onClose(): void;
}): null {
  void props;
  return null;
}
