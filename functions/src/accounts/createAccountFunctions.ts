import type { SecretParam } from 'firebase-functions/params';
import { onTaskDispatched, type TaskQueueOptions } from 'firebase-functions/tasks';
import * as z from 'zod';

import {
  requestSignInLinkSchema,
  verifySignInLinkSchema,
} from '../../../domain/accounts/emailSignIn';
import { ensureProfileRequestSchema } from '../../../domain/accounts/ensureProfileRequest';
import { documentIdSchema } from '../../../domain/text';
import {
  createAuthenticatedCallable,
  createPublicCallable,
  emptyRequestSchema,
} from '../common/callable';
import type { FunctionGroup } from '../common/functionGroup';
import { TASK_OPTIONS, type TaskQueue } from '../common/taskQueue';
import { createPagesFunction, type PageServices } from '../pages/createPagesFunction';
import { completeAccountDeletion, deleteMyData } from './accountDeletion';
import { type EmailSignInServices, requestSignInLink, verifySignInLink } from './emailSignIn';
import { ensureProfile } from './ensureProfile';

export interface AccountServices extends EmailSignInServices, PageServices {
  taskQueue: TaskQueue;
  /** The secrets that `mailer` reads. */
  accountSecrets: SecretParam[];
}

const deletionTaskSchema = z.object({ userId: documentIdSchema });

// Hourly retries outlast the 31 days for which Cloud Tasks keeps a task.
const DELETION_TASK_OPTIONS: TaskQueueOptions = {
  ...TASK_OPTIONS,
  retryConfig: { maxAttempts: 1000, minBackoffSeconds: 5, maxBackoffSeconds: 3600 },
};

export function createAccountFunctions(services: AccountServices): FunctionGroup {
  return {
    ensureProfile: createAuthenticatedCallable(ensureProfileRequestSchema, ensureProfile),
    requestSignInLink: createPublicCallable(
      requestSignInLinkSchema,
      (request, { clientAddress }) => requestSignInLink(request, clientAddress, services),
      { secrets: services.accountSecrets },
    ),
    verifySignInLink: createPublicCallable(verifySignInLinkSchema, verifySignInLink),
    deleteMyData: createAuthenticatedCallable(emptyRequestSchema, (_request, userId) =>
      deleteMyData(userId, services.taskQueue),
    ),
    completeAccountDeletion: onTaskDispatched<unknown>(DELETION_TASK_OPTIONS, ({ data }) =>
      completeAccountDeletion(deletionTaskSchema.parse(data).userId),
    ),
    pages: createPagesFunction(services),
  };
}
