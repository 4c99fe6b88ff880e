import type { Middleware } from '@reduxjs/toolkit';

import { type CacheFormat, readCacheEntry, writeCacheEntry } from '../lib/cache';
import { assistantCacheFormat } from './assistant';
import { followsCacheFormat } from './follows';
import { matchContentCacheFormat } from './matchContent';
import { notificationsCacheFormat } from './notifications';
import { poolsCacheFormat } from './pools';
import { predictionDraftsCacheFormat } from './predictionDrafts';
import type { RootState } from './rootReducer';
import { sessionCacheFormat } from './session';
import { settingsCacheFormat } from './settings';
import { syncCacheFormat } from './sync';
import {
  matchCollection,
  playerCollection,
  standingCollection,
  teamCollection,
} from './tournament';

const PERSISTED_SLICES: [keyof RootState, CacheFormat<unknown>][] = [
  ['assistant', assistantCacheFormat],
  ['follows', followsCacheFormat],
  ['matchContent', matchContentCacheFormat],
  ['matches', matchCollection.cacheFormat],
  ['notifications', notificationsCacheFormat],
  ['players', playerCollection.cacheFormat],
  ['pools', poolsCacheFormat],
  ['predictionDrafts', predictionDraftsCacheFormat],
  ['session', sessionCacheFormat],
  ['settings', settingsCacheFormat],
  ['standings', standingCollection.cacheFormat],
  ['sync', syncCacheFormat],
  ['teams', teamCollection.cacheFormat],
];

export async function readPersistedState(): Promise<Partial<RootState>> {
  const entries = await Promise.all(
    PERSISTED_SLICES.map(async ([name, format]) => [name, await readCacheEntry(name, format)]),
  );
  return Object.fromEntries(entries.filter(([, sliceState]) => sliceState !== undefined));
}

/** Writes each persisted slice to the device when an action changes it. */
export const persistenceMiddleware: Middleware<object, RootState> =
  (store) => (next) => (action) => {
    const previousState = store.getState();
    const result = next(action);
    const state = store.getState();
    for (const [name, format] of PERSISTED_SLICES) {
      if (state[name] === previousState[name]) continue;
      writeCacheEntry(name, format, state[name]).catch((error: unknown) => {
        console.warn(`Failed to persist the ${name} slice`, error);
      });
    }
    return result;
  };
