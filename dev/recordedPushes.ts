/** The emulator collection in which the server's fake gateway records the sends to one token. */
export function getRecordedPushesPath(tokenValue: string): string {
  return `devPushTokens/${tokenValue}/recordedPushes`;
}
