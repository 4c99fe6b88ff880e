import { randomInt } from 'node:crypto';

import type { Transaction } from 'firebase-admin/firestore';
import * as z from 'zod';

import { INVITE_CODE_ALPHABET, INVITE_CODE_LENGTH } from '../../../domain/pools/inviteCode';
import { getInviteReference } from './references';

/** `inviteCodes/{code}`. The document id makes each code unique. */
export const inviteSchema = z.object({
  poolId: z.string(),
  /** The users whom the owner removed while this code was current. They cannot rejoin with it. */
  removedUserIds: z.array(z.string()),
});
export type Invite = z.infer<typeof inviteSchema>;

export function buildInvite(poolId: string): Invite {
  return { poolId, removedUserIds: [] };
}

function generateInviteCode(): string {
  return Array.from({ length: INVITE_CODE_LENGTH }, () =>
    INVITE_CODE_ALPHABET.charAt(randomInt(INVITE_CODE_ALPHABET.length)),
  ).join('');
}

/** Reserves an unused code for `poolId`. It reads, so it must precede the transaction's writes. */
export async function reserveInviteCode(transaction: Transaction, poolId: string): Promise<string> {
  let inviteCode = generateInviteCode();
  while ((await transaction.get(getInviteReference(inviteCode))).exists) {
    inviteCode = generateInviteCode();
  }
  transaction.create(getInviteReference(inviteCode), buildInvite(poolId));
  return inviteCode;
}
