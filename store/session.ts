import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import * as z from 'zod';

import { type User, userSchema } from '../domain/accounts/user';
import { followTargetSchema } from '../domain/follows/follow';
import type { CacheFormat } from '../lib/cache';

const pendingActionSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('follow'), target: followTargetSchema }),
  z.object({ type: z.literal('joinPool'), code: z.string() }),
  z.object({ type: z.literal('createPool') }),
]);
/** The action that a guest started, which resumes after sign-in. */
export type PendingAction = z.infer<typeof pendingActionSchema>;

const emailRequestSchema = z.object({
  email: z.string(),
  verifier: z.string(),
  requestedAt: z.number(),
});
/** The latest sign-in mail. It is persisted, since the app can be closed while the mail is read. */
export type EmailRequest = z.infer<typeof emailRequestSchema>;

const sessionSchema = z.object({
  /** Null for a guest. */
  profile: userSchema.nullable(),
  pendingAction: pendingActionSchema.nullable(),
  emailRequest: emailRequestSchema.nullable().default(null),
});
type SessionState = z.infer<typeof sessionSchema>;

export const sessionCacheFormat: CacheFormat<SessionState> = { version: 1, schema: sessionSchema };

const initialState: SessionState = { profile: null, pendingAction: null, emailRequest: null };

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    setProfile(state, { payload }: PayloadAction<User>) {
      state.profile = payload;
      state.emailRequest = null;
    },
    setPendingAction(state, { payload }: PayloadAction<PendingAction | null>) {
      state.pendingAction = payload;
    },
    /** Replaces an abandoned pending action. An invite is kept, since its link may be gone. */
    beginSignIn(state, { payload }: PayloadAction<PendingAction | undefined>) {
      const pendingInvite = state.pendingAction?.type === 'joinPool' ? state.pendingAction : null;
      state.pendingAction = payload ?? pendingInvite;
    },
    setEmailRequest(state, { payload }: PayloadAction<EmailRequest | null>) {
      state.emailRequest = payload;
    },
    /** Dispatched when a signed-in user signs out. Every slice with user data resets on it. */
    clearSession: () => initialState,
  },
  selectors: {
    selectProfile: (state) => state.profile,
    selectUserId: (state) => state.profile?.id ?? null,
    selectPendingAction: (state) => state.pendingAction,
    selectEmailRequest: (state) => state.emailRequest,
  },
});

export const { setProfile, setPendingAction, beginSignIn, setEmailRequest, clearSession } =
  sessionSlice.actions;
export const { selectProfile, selectUserId, selectPendingAction, selectEmailRequest } =
  sessionSlice.selectors;
