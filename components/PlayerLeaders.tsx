// PLACEHOLDER: the owner replaces this file.
/** A card with the leading players. */
export function PlayerLeaders(props: {
  statistic: 'goals' | 'assists' | 'minutes' | 'cards';
  rowCount: number;
}): null {
  void props;
  return null;
}
