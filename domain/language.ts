import * as z from 'zod';

export const LANGUAGES = ['en', 'pt', 'es'] as const;
export const languageSchema = z.enum(LANGUAGES);
export type Language = z.infer<typeof languageSchema>;
