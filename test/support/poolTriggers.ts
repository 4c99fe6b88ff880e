import { getFirestore } from 'firebase-admin/firestore';

import { HOUR_MS } from '../../domain/time';
import { seedMatch } from './seed';

/** Runs `write`, and returns the snapshots of `path` that a trigger would receive. */
export async function captureChange(path, write) {
  const reference = getFirestore().doc(path);
  const before = await reference.get();
  await write(reference);
  return { before, after: await reference.get() };
}

/** Stores a match, and returns the event of that write. */
export async function writeMatch(overrides) {
  const { id = 'M001' } = overrides;
  const data = await captureChange(`matches/${id}`, () => seedMatch(overrides));
  return { data, params: { matchId: id } };
}

/** The fields of a match that started two hours ago and finished `home`–`away`. */
export function buildResult(home, away) {
  const startedAt = Date.now() - 2 * HOUR_MS;
  return {
    status: 'FINISHED',
    kickoffUtc: startedAt,
    startedAt,
    homeGoals: home,
    awayGoals: away,
    regulationScore: { home, away },
  };
}
