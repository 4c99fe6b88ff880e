import { random, retry } from 'es-toolkit';
import { getFirestore, GrpcStatus, type Transaction } from 'firebase-admin/firestore';

import { DomainError } from '../../../domain/errors';
import { parseInviteCode } from '../../../domain/pools/inviteCode';
import { MAX_POOL_MEMBER_COUNT, type Pool, poolSchema } from '../../../domain/pools/pool';
import type { Prediction } from '../../../domain/pools/prediction';
import type { JoinPoolRequest, JoinPoolResponse } from '../../../domain/pools/requests';
import { MINUTE_MS } from '../../../domain/time';
import { parseDocument } from '../common/documents';
import { requireProfile } from '../common/profile';
import { checkRateLimit, type RateLimit } from '../common/rateLimit';
import { addMember, assertBelowPoolLimit, readOpenGlobalPredictions } from './addMember';
import { type Invite, inviteSchema } from './invites';
import { getInviteReference, getPoolReference } from './references';

const FAILED_CODE_LIMIT: RateLimit = {
  name: 'failedInviteCode',
  maxCount: 10,
  windowMs: 15 * MINUTE_MS,
};

// Each conflict means that another join has succeeded, and a pool has room for only so many.
const MAX_CONFLICT_RETRY_COUNT = MAX_POOL_MEMBER_COUNT;
const RETRY_DELAY_STEP_MS = 200;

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

/**
 * An invite posted to a group chat sends many joins to one pool document. Read locks on it would
 * deadlock them, so it is read without a lock and written with a `lastUpdateTime` precondition.
 */
function commitJoin(
  code: string,
  userId: string,
  openPredictions: Prediction[],
): Promise<JoinPoolResponse> {
  return getFirestore().runTransaction(async (transaction) => {
    const profile = await requireProfile(userId, transaction);
    const invite = await readInvite(transaction, code);
    assertInviteExists(invite);
    const { poolId } = invite;
    if (profile.poolIds.includes(poolId)) return { poolId };

    const poolSnapshot = await getPoolReference(poolId).get();
    const pool = parseDocument(poolSnapshot, poolSchema);
    if (!pool) throw new DomainError('POOL_NOT_FOUND', `pools/${poolId} does not exist`);
    assertPoolAcceptsUser(pool, invite, userId);
    assertBelowPoolLimit(profile);

    transaction.update(
      poolSnapshot.ref,
      { memberCount: pool.memberCount + 1 },
      { lastUpdateTime: poolSnapshot.updateTime },
    );
    addMember(transaction, poolId, { profile, openPredictions });
    return { poolId };
  });
}

function isPreconditionFailure(error: unknown): boolean {
  return (
    typeof error === 'object' &&
    error !== null &&
    'code' in error &&
    error.code === GrpcStatus.FAILED_PRECONDITION
  );
}

export async function joinPool(
  { code }: JoinPoolRequest,
  userId: string,
): Promise<JoinPoolResponse> {
  await verifyInviteCode(code, userId);
  const openPredictions = await readOpenGlobalPredictions(userId);
  return retry(() => commitJoin(code, userId, openPredictions), {
    shouldRetry: isPreconditionFailure,
    retries: MAX_CONFLICT_RETRY_COUNT,
    delay: (attemptIndex) => random((attemptIndex + 1) * RETRY_DELAY_STEP_MS),
  });
}
