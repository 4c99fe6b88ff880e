/** The server's `PushGateway`, which records each accepted send. */
export class RecordingPushGateway {
  sends = [];
  /** Overrides the outcome for a token value. An Error is thrown as a transient failure. */
  outcomesByToken = new Map();

  async send(token, payload) {
    const outcome = this.outcomesByToken.get(token.value) ?? 'sent';
    if (outcome instanceof Error) throw outcome;
    if (outcome === 'sent') this.sends.push({ token, payload });
    return outcome;
  }

  listTokenValues() {
    return this.sends.map(({ token }) => token.value);
  }

  listTitles() {
    return this.sends.map(({ payload }) => payload.title);
  }
}
