import { DomainError } from '../../../domain/errors';
import { SECOND_MS } from '../../../domain/time';
import type { AssistantModel, ModelRequest } from './AssistantModel';

const CHUNK_TIMEOUT_MS = 20 * SECOND_MS;
const TOTAL_TIMEOUT_MS = 90 * SECOND_MS;

function convertModelError(error: unknown): DomainError {
  if (error instanceof DomainError) return error;
  return new DomainError('ASSISTANT_FAILED', 'The model returned no complete output', {
    cause: error,
  });
}

/**
 * Returns the model's complete output, and passes each chunk to `onChunk` on arrival. Rejects with
 * ASSISTANT_UNAVAILABLE when no model is configured, and with ASSISTANT_FAILED for any other
 * failure, a timeout and empty output included.
 */
export async function generateModelText(
  model: AssistantModel,
  request: ModelRequest,
  onChunk?: (chunk: string) => void,
): Promise<string> {
  const controller = new AbortController();
  const startTimeout = (timeoutMs: number): ReturnType<typeof setTimeout> =>
    setTimeout(() => controller.abort(new Error(`Timeout after ${timeoutMs} ms`)), timeoutMs);
  const totalTimeoutId = startTimeout(TOTAL_TIMEOUT_MS);
  let chunkTimeoutId = startTimeout(CHUNK_TIMEOUT_MS);

  try {
    let text = '';
    for await (const chunk of model.streamText(request, controller.signal)) {
      if (chunk !== '') {
        clearTimeout(chunkTimeoutId);
        chunkTimeoutId = startTimeout(CHUNK_TIMEOUT_MS);
      }
      text += chunk;
      onChunk?.(chunk);
    }
    if (text.trim() === '') throw new Error('The output is empty');
    return text.trim();
  } catch (error) {
    throw convertModelError(controller.signal.reason ?? error);
  } finally {
    clearTimeout(chunkTimeoutId);
    clearTimeout(totalTimeoutId);
    controller.abort();
  }
}
