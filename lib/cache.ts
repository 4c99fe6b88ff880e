import AsyncStorage from '@react-native-async-storage/async-storage';
import * as z from 'zod';

export interface CacheFormat<Value> {
  /** Increase it when `schema` no longer accepts stored values, and migrate what users entered. */
  version: number;
  schema: z.ZodType<Value>;
}

const KEY_PREFIX = 'noventa.';

/** Returns undefined when the entry is missing, corrupt or of another version. */
export async function readCacheEntry<Value>(
  key: string,
  { version, schema }: CacheFormat<Value>,
): Promise<Value | undefined> {
  try {
    const json = await AsyncStorage.getItem(KEY_PREFIX + key);
    if (json === null) return undefined;
    // The first screen waits for this. Without a JIT, a compiled schema parses several times faster.
    const entrySchema = z.compile(z.object({ version: z.literal(version), value: schema }));
    return entrySchema.parse(JSON.parse(json)).value;
  } catch {
    return undefined;
  }
}

export function writeCacheEntry<Value>(
  key: string,
  { version }: CacheFormat<Value>,
  value: Value,
): Promise<void> {
  return AsyncStorage.setItem(KEY_PREFIX + key, JSON.stringify({ version, value }));
}
