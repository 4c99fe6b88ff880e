import {
  type DocumentReference,
  type DocumentSnapshot,
  FieldValue,
  getFirestore,
} from 'firebase-admin/firestore';

import { hasActivePremium, type User } from '../../../domain/accounts/user';
import {
  type AssistantQuota,
  FREE_DAILY_QUESTION_LIMIT,
  getQuotaResetTime,
  PREMIUM_DAILY_QUESTION_LIMIT,
} from '../../../domain/assistant/quota';
import { DomainError } from '../../../domain/errors';
import { encodeDocument } from '../common/documents';
import { computeSha256 } from '../common/hash';
import { requireProfile } from '../common/profile';

/** A guest can forge any number of device ids, so guests share a cap per IP address. */
const DAILY_MODEL_CALLS_PER_ADDRESS = 50;
/** A refused question is refunded but still costs tokens, so each account has a cap too. */
const DAILY_MODEL_CALLS_PER_USER = 150;

interface Caller {
  /** Null for a guest. */
  userId: string | null;
  deviceId: string;
  clientAddress: string;
}

/** The counters of one caller on one UTC day. */
interface Counters {
  questions: DocumentReference;
  modelCalls: DocumentReference;
  budget: DocumentReference;
}

interface Reservation extends AssistantQuota {
  profile: User | null;
  counters: Counters;
}

function formatUtcDate(instant: number): string {
  return new Date(instant).toISOString().slice(0, 10);
}

function getSubjectHash({ userId, clientAddress }: Caller): string {
  return computeSha256(userId ?? clientAddress);
}

function getCounters(caller: Caller, date: string): Counters {
  const firestore = getFirestore();
  const ownerId = caller.userId ?? `device-${computeSha256(caller.deviceId)}`;
  return {
    questions: firestore.doc(`aiUsage/${ownerId}_${date}`),
    modelCalls: firestore.doc(`rateLimits/assistant-${date}_${getSubjectHash(caller)}`),
    budget: firestore.doc(`aiBudget/${date}`),
  };
}

function getCount(snapshot: DocumentSnapshot): number {
  return snapshot.get('count') ?? 0;
}

function getRemainingQuestionCount(profile: User | null, usage: DocumentSnapshot): number {
  const limit = hasActivePremium(profile, Date.now())
    ? PREMIUM_DAILY_QUESTION_LIMIT
    : FREE_DAILY_QUESTION_LIMIT;
  return Math.max(0, limit - getCount(usage));
}

export async function readQuota(caller: Caller): Promise<AssistantQuota> {
  const [profile, usage] = await Promise.all([
    caller.userId === null ? null : requireProfile(caller.userId),
    getCounters(caller, formatUtcDate(Date.now())).questions.get(),
  ]);
  return { remainingQuestionCount: getRemainingQuestionCount(profile, usage) };
}

/** Counts one question before the model is called, or throws the code of the limit reached. */
export async function reserveQuestion(caller: Caller, dailyBudget: number): Promise<Reservation> {
  const { userId } = caller;
  const now = Date.now();
  const date = formatUtcDate(now);
  const counters = getCounters(caller, date);
  const maxModelCallCount =
    userId === null ? DAILY_MODEL_CALLS_PER_ADDRESS : DAILY_MODEL_CALLS_PER_USER;

  return getFirestore().runTransaction(async (transaction) => {
    // The profile is read first, so that no read is in flight when its rejection rolls back.
    const profile = userId === null ? null : await requireProfile(userId, transaction);
    const [usage, modelCalls, budget] = await Promise.all([
      transaction.get(counters.questions),
      transaction.get(counters.modelCalls),
      // Locking the budget would serialize all users. Without the lock, only simultaneous
      // requests can exceed it.
      counters.budget.get(),
    ]);
    const remainingQuestionCount = getRemainingQuestionCount(profile, usage);
    if (remainingQuestionCount === 0) {
      throw new DomainError('QUESTION_LIMIT_REACHED', `The question limit of ${date} is reached`);
    }
    if (getCount(modelCalls) >= maxModelCallCount) {
      throw new DomainError('RATE_LIMITED', `maxModelCallCount ${maxModelCallCount} is reached`);
    }
    if (getCount(budget) >= dailyBudget) {
      throw new DomainError('ASSISTANT_UNAVAILABLE', `The question budget of ${date} is reached`);
    }

    const increment = encodeDocument({
      count: FieldValue.increment(1),
      expiresAt: getQuotaResetTime(now),
    });
    transaction.set(counters.questions, { ...increment, userId, date }, { merge: true });
    transaction.set(
      counters.modelCalls,
      { ...increment, subjectHash: getSubjectHash(caller) },
      { merge: true },
    );
    transaction.set(counters.budget, increment, { merge: true });
    return { profile, counters, remainingQuestionCount: remainingQuestionCount - 1 };
  });
}

/** Returns the question to the caller. Once the model has started, its cost stays counted. */
export async function refundQuestion(
  { counters }: Reservation,
  { hasModelStarted }: { hasModelStarted: boolean },
): Promise<void> {
  const references = hasModelStarted
    ? [counters.questions]
    : [counters.questions, counters.modelCalls];
  const decrement = { count: FieldValue.increment(-1) };
  await getFirestore().runTransaction(async (transaction) => {
    // The caller's counters no longer exist if the account was deleted in the meantime.
    const snapshots = await transaction.getAll(...references);
    for (const { exists, ref } of snapshots) if (exists) transaction.update(ref, decrement);
    if (!hasModelStarted) transaction.set(counters.budget, decrement, { merge: true });
  });
}
