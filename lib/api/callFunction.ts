import { httpsCallable } from 'firebase/functions';

import type { FirebaseClient } from './client';

export async function callFunction<Result>(
  { functions }: FirebaseClient,
  functionName: string,
  request: object = {},
): Promise<Result> {
  const { data } = await httpsCallable<object, Result>(functions, functionName)(request);
  return data;
}
