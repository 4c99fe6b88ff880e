// PLACEHOLDER: the owner replaces this file.
/** A card with one group's table, live during play. */
export function GroupTable(props: { group: string; highlightedTeamIds?: string[] }): null {
  void props;
  return null;
}
