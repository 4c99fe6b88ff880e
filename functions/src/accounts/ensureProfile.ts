import { randomInt } from 'node:crypto';

import { getFirestore } from 'firebase-admin/firestore';

import type { EnsureProfileRequest } from '../../../domain/accounts/ensureProfileRequest';
import type { User } from '../../../domain/accounts/user';
import { DomainError } from '../../../domain/errors';
import type { Language } from '../../../domain/language';
import { GLOBAL_POOL_ID } from '../../../domain/pools/pool';
import { encodeDocument } from '../common/documents';
import { addGlobalMembership } from '../pools/accountLifecycle';
import { findAuthUser } from './authUsers';

const GENERATED_NAME_PREFIXES: Record<Language, string> = { en: 'Fan', pt: 'Fã', es: 'Hincha' };

export function buildProfile(
  userId: string,
  { language, theme, timeZone }: EnsureProfileRequest,
): User {
  return {
    id: userId,
    // The name is public on the global leaderboard, so it reveals nothing about the account.
    displayName: `${GENERATED_NAME_PREFIXES[language]} ${randomInt(1000, 10_000)}`,
    language,
    theme: theme ?? 'auto',
    timeZone: timeZone ?? 'UTC',
    isPremium: false,
    premiumUntil: null,
    pushToken: null,
    pushPlatform: null,
    notificationsOn: true,
    notificationTypes: {
      kickoff: true,
      goal: true,
      halfTime: true,
      fullTime: true,
      summary: true,
      reminder: true,
    },
    poolIds: [GLOBAL_POOL_ID],
    createdAt: Date.now(),
  };
}

/** Creates the caller's profile and global membership unless they exist. */
export function ensureProfile(request: EnsureProfileRequest, userId: string): Promise<void> {
  const reference = getFirestore().doc(`users/${userId}`);
  return getFirestore().runTransaction(async (transaction) => {
    if ((await transaction.get(reference)).exists) return;

    // `closeAccount` deletes the Auth user before the profile. Reading them in the opposite order
    // means that a deleted profile is never taken for a new one.
    const authUser = await findAuthUser(userId);
    if (!authUser || authUser.disabled) {
      throw new DomainError('UNAUTHENTICATED', `Auth user ${userId} is deleted or disabled`);
    }

    const profile = buildProfile(userId, request);
    transaction.create(reference, encodeDocument(profile));
    addGlobalMembership(transaction, profile);
  });
}
