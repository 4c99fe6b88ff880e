import { createOpenAICompatible } from '@ai-sdk/openai-compatible';
import { type LanguageModel, stepCountIs, streamText, tool, type ToolSet } from 'ai';
import { mapValues } from 'es-toolkit';

import type { AssistantModel, ModelRequest, ModelTool } from '../AssistantModel';
import type { ModelSettings } from './modelSettings';
import { formatSystemPrompt, formatUserPrompt } from './prompt';

const MAX_STEP_COUNT = 4;
const MAX_OUTPUT_TOKEN_COUNT = 2000;

function convertTools(tools: Record<string, ModelTool>): ToolSet {
  return mapValues(tools, ({ description, inputSchema, run }) =>
    tool({ description, inputSchema, execute: (input) => run(input) }),
  );
}

/** A model behind the OpenAI chat completions protocol. */
export class OpenAiCompatibleModel implements AssistantModel {
  private readonly model: LanguageModel;
  private readonly areToolsEnabled: boolean;

  constructor({ baseUrl, modelName, apiKey, areToolsEnabled }: ModelSettings) {
    this.model = createOpenAICompatible({ name: 'assistant', baseURL: baseUrl, apiKey })(modelName);
    this.areToolsEnabled = areToolsEnabled;
  }

  async *streamText(request: ModelRequest, signal: AbortSignal): AsyncIterable<string> {
    const { fullStream } = streamText({
      model: this.model,
      system: formatSystemPrompt(request),
      prompt: formatUserPrompt(request),
      tools: this.areToolsEnabled && request.tools ? convertTools(request.tools) : undefined,
      stopWhen: stepCountIs(MAX_STEP_COUNT),
      prepareStep: ({ stepNumber }) =>
        stepNumber === MAX_STEP_COUNT - 1 ? { toolChoice: 'none' } : {},
      maxOutputTokens: MAX_OUTPUT_TOKEN_COUNT,
      // Callers retry: the user for an answer, the scheduler for a report.
      maxRetries: 0,
      abortSignal: signal,
      // The default handler logs the error with the prompt. The loop below throws it instead.
      onError: () => undefined,
    });

    let finishReason = 'missing';
    for await (const part of fullStream) {
      if (part.type === 'error') throw part.error;
      if (part.type === 'start-step') yield '';
      if (part.type === 'text-delta') yield part.text;
      // Separates any text before a tool call from the text after it.
      if (part.type === 'tool-call') yield '\n';
      if (part.type === 'finish') finishReason = part.finishReason;
    }
    // An aborted stream ends without an error, and a refusal ends with `content-filter`.
    if (finishReason !== 'stop') throw new Error(`finishReason is ${finishReason}, expected stop`);
  }
}
