import { getFirestore, type Transaction } from 'firebase-admin/firestore';

import { DomainError } from '../../../domain/errors';
import { parseInviteCode } from '../../../domain/pools/inviteCode';
import { MAX_POOL_MEMBER_COUNT, type Pool } from '../../../domain/pools/pool';
import type { JoinPoolRequest, JoinPoolResponse } from '../../../domain/pools/requests';
import { MINUTE_MS } from '../../../domain/time';
import { parseDocument } from '../shared/documents';
import { requireProfile } from '../shared/profile';
import { checkRateLimit, type RateLimit } from '../shared/rateLimit';
import { addMember, assertBelowPoolLimit, readOpenGlobalPredictions } from './addMember';
import { inviteSchema, type Invite } from './invites';
import { requirePrivatePool } from './poolAccess';
import { getInviteReference, getPoolReference } from './references';

const FAILED_CODE_LIMIT: RateLimit = {
  name: 'failedInviteCode',
  maxCount: 10,
  windowMs: 15 * MINUTE_MS,
};

// An invite posted to a group chat makes many joins contend for one pool document.
const MAX_JOIN_ATTEMPT_COUNT = 10;

async function readInvite(transaction: Transaction, code: string): Promise<Invite | null> {
  const inviteCode = parseInviteCode(code);
  if (inviteCode === null) return null;
  return parseDocument(await transaction.get(getInviteReference(inviteCode)), inviteSchema);
}

function assertInviteExists(invite: Invite | null): asserts invite is Invite {
  if (!invite) throw new DomainError('INVITE_CODE_NOT_FOUND', 'code matches no invite');
}

/** Counts an unknown code against the rate limit, in a transaction that commits before it throws. */
async function verifyInviteCode(code: string, userId: string): Promise<void> {
  const invite = await getFirestore().runTransaction(async (transaction) => {
    await requireProfile(userId, transaction);
    const countFailure = await checkRateLimit(transaction, FAILED_CODE_LIMIT, userId);
    const storedInvite = await readInvite(transaction, code);
    if (!storedInvite) countFailure();
    return storedInvite;
  });
  assertInviteExists(invite);
}

function assertPoolAcceptsUser(pool: Pool, invite: Invite, userId: string): void {
  if (invite.removedUserIds.includes(userId)) {
    throw new DomainError('REMOVED_FROM_POOL', `removedUserIds contains ${userId}`);
  }
  if (pool.memberCount >= MAX_POOL_MEMBER_COUNT) {
    throw new DomainError('POOL_FULL', `pools/${pool.id}: memberCount is ${pool.memberCount}`);
  }
}

export async function joinPool(
  { code }: JoinPoolRequest,
  userId: string,
): Promise<JoinPoolResponse> {
  await verifyInviteCode(code, userId);
  const openPredictions = await readOpenGlobalPredictions(userId);

  return getFirestore().runTransaction(
    async (transaction) => {
      const profile = await requireProfile(userId, transaction);
      const invite = await readInvite(transaction, code);
      assertInviteExists(invite);
      const { poolId } = invite;
      if (profile.poolIds.includes(poolId)) return { poolId };

      const pool = await requirePrivatePool(transaction, poolId);
      assertPoolAcceptsUser(pool, invite, userId);
      assertBelowPoolLimit(profile);
      transaction.update(getPoolReference(poolId), { memberCount: pool.memberCount + 1 });
      addMember(transaction, poolId, { profile, openPredictions });
      return { poolId };
    },
    { maxAttempts: MAX_JOIN_ATTEMPT_COUNT },
  );
}
