import * as z from 'zod';

import { documentIdSchema } from '../text';
import { poolNameSchema } from './pool';

/** Long enough for a whole pasted invite. */
export const MAX_INVITE_TEXT_LENGTH = 1000;

export const createPoolRequestSchema = z.strictObject({ name: poolNameSchema });
export type CreatePoolRequest = z.infer<typeof createPoolRequestSchema>;

export interface CreatePoolResponse {
  poolId: string;
  inviteCode: string;
}

/** The server reads `code` with `parseInviteCode`. A malformed one is INVITE_CODE_NOT_FOUND. */
export const joinPoolRequestSchema = z.strictObject({
  code: z.string().min(1).max(MAX_INVITE_TEXT_LENGTH),
});
export type JoinPoolRequest = z.infer<typeof joinPoolRequestSchema>;

export interface JoinPoolResponse {
  poolId: string;
}

/** The request of `leavePool`, `regenerateInviteCode` and `deletePool`. */
export const poolRequestSchema = z.strictObject({ poolId: documentIdSchema });
export type PoolRequest = z.infer<typeof poolRequestSchema>;

export const removeMemberRequestSchema = z.strictObject({
  poolId: documentIdSchema,
  userId: documentIdSchema,
});
export type RemoveMemberRequest = z.infer<typeof removeMemberRequestSchema>;

export interface RegenerateInviteCodeResponse {
  inviteCode: string;
}

/** The response of `getGlobalRank`, which takes no parameters. */
export interface GlobalRankResponse {
  rank: number;
  memberCount: number;
}
