export interface TournamentFeed {
  /** Resolves to the current document, which the refresh validates. */
  fetchDocument(): Promise<unknown>;
}
