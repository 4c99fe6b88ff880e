export interface NetworkMonitor {
  /** Reports the current state, then each change. Returns the unsubscribe function. */
  subscribe(onChange: (isOnline: boolean) => void): () => void;
}
