import type { SecretParam } from 'firebase-functions/params';
import type * as z from 'zod';

import type { Language } from '../../../domain/language';
import type { FactSection } from './facts/factSection';

export interface ModelTool {
  description: string;
  inputSchema: z.ZodType;
  run(input: unknown): Promise<string>;
}

export interface ModelRequest {
  /** The system prompt. It must contain no text that a user wrote. */
  instructions: string;
  /** The data that follows the instructions, most relevant first. */
  facts: FactSection[];
  /** The conversation. The last message has the role `user`. */
  messages: { role: 'user' | 'assistant'; text: string }[];
  /** The language of the output. */
  language: Language;
  tools?: Record<string, ModelTool>;
}

export interface AssistantModel {
  /**
   * Yields the output in chunks. An empty chunk means that the model is running, and so costs
   * tokens, but has no text yet. Throws when the model refuses, fails or does not finish.
   */
  streamText(request: ModelRequest, signal: AbortSignal): AsyncIterable<string>;
}

/** The services of every function that calls the model. */
export interface AssistantModelServices {
  assistantModel: AssistantModel;
  assistantSecrets: SecretParam[];
}
