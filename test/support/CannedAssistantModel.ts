import type { AssistantModel, ModelRequest } from '../../functions/src/assistant/AssistantModel';

/** Streams `text` word by word, and records each request. */
export class CannedAssistantModel implements AssistantModel {
  readonly requests: ModelRequest[] = [];
  text: string;
  /** While set, each request throws it before any output. */
  error: Error | null = null;
  /** Awaited before any output, for example to call a tool or to change data mid-request. */
  onRequest: ((request: ModelRequest) => unknown) | null = null;

  constructor(text = 'A canned answer.') {
    this.text = text;
  }

  async *streamText(request: ModelRequest): AsyncIterable<string> {
    this.requests.push(request);
    await this.onRequest?.(request);
    if (this.error) throw this.error;
    yield* this.text.split(/(?<= )/);
  }
}
