import * as z from 'zod';

const requiredValueSchema = z.string().trim().min(1);

const appConfigSchema = z.object({
  EXPO_PUBLIC_FIREBASE_API_KEY: requiredValueSchema,
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: requiredValueSchema,
  EXPO_PUBLIC_FIREBASE_APP_ID: requiredValueSchema,
  EXPO_PUBLIC_BASE_URL: requiredValueSchema
    .startsWith('https://')
    .transform((url) => url.replace(/\/+$/, '')),
  EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID: z.string().optional(),
  EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID: z.string().optional(),
});
type AppConfig = z.infer<typeof appConfigSchema>;

/** Throws an error that names each missing or invalid variable. */
export function parseAppConfig(variables: Record<keyof AppConfig, string | undefined>): AppConfig {
  const result = appConfigSchema.safeParse(variables);
  if (result.success) return result.data;
  throw new Error(`Invalid app configuration:\n${z.prettifyError(result.error)}`);
}
