import { DomainError } from '../../../../domain/errors';
import type { AssistantModel } from '../AssistantModel';
import type { ModelSettings } from './modelSettings';

/** Reads the settings and loads the client library on first use, outside other functions' start. */
export function createConfiguredModel(readSettings: () => ModelSettings | null): AssistantModel {
  return {
    async *streamText(request, signal) {
      const settings = readSettings();
      if (!settings) throw new DomainError('ASSISTANT_UNAVAILABLE', 'ASSISTANT_BASE_URL is unset');
      const { OpenAiCompatibleModel } = await import('./OpenAiCompatibleModel');
      yield* new OpenAiCompatibleModel(settings).streamText(request, signal);
    },
  };
}
