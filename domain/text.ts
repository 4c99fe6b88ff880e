import * as z from 'zod';

// Unicode has no canonical decomposition for these letters, so NFD leaves them unchanged.
const ASCII_REPLACEMENTS: Record<string, string> = {
  ø: 'o',
  æ: 'ae',
  œ: 'oe',
  ß: 'ss',
  đ: 'd',
  ð: 'd',
  ł: 'l',
  ı: 'i',
};

/** Lowercases `text`, removes accents and apostrophes, and reduces other punctuation to spaces. */
export function normalizeSearchText(text: string): string {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(/\p{M}|['’]/gu, '')
    .replace(/[øæœßđðłı]/g, (letter) => ASCII_REPLACEMENTS[letter] ?? letter)
    .replace(/[^\p{L}\p{N}]+/gu, ' ')
    .trim();
}

/** Counts code points, as zod's `max` does, so that no surrogate pair is split. */
export function truncateText(text: string, maxLength: number): string {
  return [...text].slice(0, maxLength).join('');
}

/** Composes accents, collapses whitespace, and removes zero-width and bidirectional controls. */
function normalizeName(name: string): string {
  return name
    .normalize('NFC')
    .replace(/[\u200b\u200e\u200f\u202a-\u202e\u2060-\u2069]/g, '')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim();
}

/** A user-entered name whose length is checked after normalization. */
export function createNameSchema(minLength: number, maxLength: number): z.ZodString {
  return z.string().overwrite(normalizeName).min(minLength).max(maxLength);
}

/** An identifier from a request that is safe to use as one segment of a Firestore path. */
export const documentIdSchema = z.string().regex(/^[A-Za-z0-9][\w-]{0,199}$/);
