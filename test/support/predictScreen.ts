import { fireEvent, screen } from '@testing-library/react-native';

import { pressButton } from './buttons';
import { seedPredictions } from './poolDocuments';
import { readFields } from './seed';

export const ADD_HOME_GOAL = 'Add a goal for Mexico';

/** Stores 2–1 in the global pool, and `poolOverrides` of it in Sunday League. */
export function seedOwnPredictions(poolOverrides = {}) {
  return seedPredictions([{ poolId: 'global' }, { poolId: 'pool-1', ...poolOverrides }]);
}

export async function readStoredScore(poolId) {
  const prediction = await readFields(`predictions/${poolId}_M001_user-1`);
  return prediction && `${prediction.home}–${prediction.away}`;
}

export async function readStoredScores() {
  return { global: await readStoredScore('global'), pool: await readStoredScore('pool-1') };
}

export async function choosePool(name) {
  await pressButton(/^Pool: /);
  fireEvent.press(await screen.findByRole('radio', { name }));
}
