import { onDocumentUpdated, onDocumentWritten } from 'firebase-functions/firestore';
import { onTaskDispatched } from 'firebase-functions/tasks';

import {
  createPoolRequestSchema,
  joinPoolRequestSchema,
  poolRequestSchema,
  removeMemberRequestSchema,
} from '../../../domain/pools/requests';
import { hasResultChanged } from '../../../domain/pools/scoring';
import { matchSchema } from '../../../domain/tournament/match';
import { createAuthenticatedCallable, emptyRequestSchema } from '../common/callable';
import { parseDocument } from '../common/documents';
import type { FunctionGroup } from '../common/functionGroup';
import { PAGE_INSTANCE_OPTIONS, TASK_OPTIONS, type TaskQueue } from '../common/taskQueue';
import { copyDisplayNameToMemberships } from './accountLifecycle';
import { createPool } from './createPool';
import { getGlobalRank } from './getGlobalRank';
import { joinPool } from './joinPool';
import { leavePool } from './leavePool';
import { deletePool, regenerateInviteCode, removeMember } from './ownerActions';
import { enqueueScoringPages, predictionScanSchema, scoreMatch } from './scoreMatch';
import { scorePredictionPage, scoringPageSchema } from './scorePredictionPage';

export interface PoolServices {
  taskQueue: TaskQueue;
}

/** Bounds the write rate of a large scoring job, at up to 500 writes per page. */
export const MAX_CONCURRENT_PAGE_COUNT = 20;

export function createPoolFunctions({ taskQueue }: PoolServices): FunctionGroup {
  return {
    createPool: createAuthenticatedCallable(createPoolRequestSchema, createPool),
    joinPool: createAuthenticatedCallable(joinPoolRequestSchema, joinPool),
    leavePool: createAuthenticatedCallable(poolRequestSchema, leavePool),
    removeMember: createAuthenticatedCallable(removeMemberRequestSchema, removeMember),
    regenerateInviteCode: createAuthenticatedCallable(poolRequestSchema, regenerateInviteCode),
    deletePool: createAuthenticatedCallable(poolRequestSchema, deletePool),
    getGlobalRank: createAuthenticatedCallable(emptyRequestSchema, (_request, userId) =>
      getGlobalRank(userId),
    ),

    onDisplayNameChanged: onDocumentUpdated(
      { document: 'users/{userId}', retry: true },
      async ({ data, params }) => {
        if (data?.before.get('displayName') === data?.after.get('displayName')) return;
        await copyDisplayNameToMemberships(params.userId);
      },
    ),

    onMatchFinished: onDocumentWritten(
      { ...PAGE_INSTANCE_OPTIONS, document: 'matches/{matchId}', retry: true },
      async ({ data, params }) => {
        if (!data) return;
        const before = parseDocument(data.before, matchSchema);
        const after = parseDocument(data.after, matchSchema);
        if (hasResultChanged(before, after)) await scoreMatch(taskQueue, params.matchId);
      },
    ),
    enqueueScoringPages: onTaskDispatched(TASK_OPTIONS, ({ data }) =>
      enqueueScoringPages(taskQueue, predictionScanSchema.parse(data)),
    ),
    scorePredictionPage: onTaskDispatched(
      {
        ...TASK_OPTIONS,
        ...PAGE_INSTANCE_OPTIONS,
        rateLimits: { maxConcurrentDispatches: MAX_CONCURRENT_PAGE_COUNT },
      },
      ({ data }) => scorePredictionPage(scoringPageSchema.parse(data)),
    ),
  };
}
