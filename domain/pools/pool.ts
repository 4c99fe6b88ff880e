import * as z from 'zod';

import { createNameSchema } from '../text';
import { instantSchema } from '../time';

export const GLOBAL_POOL_ID = 'global';
export const MAX_POOL_MEMBER_COUNT = 50;
export const MAX_POOLS_PER_USER = 20;
export const MIN_POOL_NAME_LENGTH = 3;
export const MAX_POOL_NAME_LENGTH = 40;

export const poolNameSchema = createNameSchema(MIN_POOL_NAME_LENGTH, MAX_POOL_NAME_LENGTH);

/** A private pool. */
export const poolSchema = z.object({
  id: z.string(),
  name: z.string(),
  ownerId: z.string(),
  inviteCode: z.string(),
  isGlobal: z.boolean(),
  memberCount: z.int(),
  createdAt: instantSchema,
});
export type Pool = z.infer<typeof poolSchema>;
