// PLACEHOLDER: the owner replaces this file.
export function MatchReportScreen(): null {
  return null;
}
