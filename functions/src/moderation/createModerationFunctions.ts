import { abuseReportRequestSchema } from '../../../domain/moderation/abuseReport';
import { createPublicCallable } from '../common/callable';
import type { FunctionGroup } from '../common/functionGroup';
import { submitAbuseReport } from './submitAbuseReport';

export function createModerationFunctions(): FunctionGroup {
  return { submitAbuseReport: createPublicCallable(abuseReportRequestSchema, submitAbuseReport) };
}
