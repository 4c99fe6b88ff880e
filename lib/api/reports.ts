import { doc } from 'firebase/firestore';

import { type AiReport, aiReportSchema, type SummaryRequest } from '../../domain/reports/aiReport';
import { callFunction } from './callFunction';
import type { FirebaseClient } from './client';
import { type Observer, subscribeToDocumentByQuery, type Unsubscribe } from './subscriptions';

export function subscribeToReport(
  { firestore }: FirebaseClient,
  reportId: string,
  observer: Observer<AiReport | null>,
): Unsubscribe {
  return subscribeToDocumentByQuery(
    doc(firestore, 'aiReports', reportId),
    aiReportSchema,
    observer,
  );
}

/** Resolves once the summary of the current result is stored. */
export async function requestMatchSummary(
  firebase: FirebaseClient,
  request: SummaryRequest,
): Promise<void> {
  await callFunction(firebase, 'requestMatchSummary', request);
}
