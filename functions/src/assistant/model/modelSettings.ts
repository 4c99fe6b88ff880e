import * as z from 'zod';

export interface ModelSettings {
  baseUrl: string;
  modelName: string;
  apiKey: string | undefined;
  areToolsEnabled: boolean;
}

const LOOPBACK_URL_PATTERN = /^http:\/\/(localhost|127\.0\.0\.1)(:\d+)?(\/|$)/;

/** Secret Manager stores no empty value, so this one stands for a server that needs no key. */
const NO_API_KEY = 'none';

const variablesSchema = z.object({
  ASSISTANT_BASE_URL: z
    .url()
    .refine(
      (url) => url.startsWith('https://') || LOOPBACK_URL_PATTERN.test(url),
      'Expected an HTTPS or loopback URL',
    ),
  ASSISTANT_MODEL: z.string().min(1),
  ASSISTANT_API_KEY: z.string().trim().default(NO_API_KEY),
  ASSISTANT_TOOLS_ENABLED: z.stringbool().default(true),
});

const configuredSettingsSchema = variablesSchema.transform((variables): ModelSettings => ({
  baseUrl: variables.ASSISTANT_BASE_URL,
  modelName: variables.ASSISTANT_MODEL,
  apiKey: variables.ASSISTANT_API_KEY === NO_API_KEY ? undefined : variables.ASSISTANT_API_KEY,
  areToolsEnabled: variables.ASSISTANT_TOOLS_ENABLED,
}));

/** Parses to null when ASSISTANT_BASE_URL is unset. There is no default host. */
export const modelSettingsSchema = z.preprocess(
  (variables: Record<string, unknown>) => (variables.ASSISTANT_BASE_URL ? variables : null),
  configuredSettingsSchema.nullable(),
);
