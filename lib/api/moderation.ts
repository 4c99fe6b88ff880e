import type { AbuseReportRequest } from '../../domain/moderation/abuseReport';
import { callFunction } from './callFunction';
import type { FirebaseClient } from './client';

export async function submitAbuseReport(
  firebase: FirebaseClient,
  request: AbuseReportRequest,
): Promise<void> {
  await callFunction(firebase, 'submitAbuseReport', request);
}
