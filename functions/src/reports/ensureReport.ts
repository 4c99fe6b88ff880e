import { setTimeout } from 'node:timers/promises';

import { getFirestore } from 'firebase-admin/firestore';
import * as z from 'zod';

import { DomainError } from '../../../domain/errors';
import { type AiReport, getReportId, getSourceKey } from '../../../domain/reports/aiReport';
import { instantSchema, SECOND_MS } from '../../../domain/time';
import type { TournamentSnapshot } from '../../../domain/tournament/snapshot';
import type { AssistantModel } from '../assistant/AssistantModel';
import { generateModelText } from '../assistant/generateModelText';
import { encodeDocument, parseDocument } from '../common/documents';
import { buildReportRequest, type ReportSubject } from './reportRequest';

// Exceeds the model's total timeout, so that only a crashed invocation lets its lease expire.
const LEASE_DURATION_MS = 100 * SECOND_MS;
const LEASE_POLL_INTERVAL_MS = SECOND_MS;

const leaseSchema = z.object({ expiresAt: instantSchema });

type LeaseOutcome = 'REPORT_CURRENT' | 'LEASE_ACQUIRED' | 'LEASE_BUSY';

function tryAcquireLease(reportId: string, sourceKey: string): Promise<LeaseOutcome> {
  const firestore = getFirestore();
  const leaseReference = firestore.doc(`reportLeases/${reportId}`);
  return firestore.runTransaction(async (transaction) => {
    const report = await transaction.get(firestore.doc(`aiReports/${reportId}`));
    if (report.get('sourceKey') === sourceKey) return 'REPORT_CURRENT';

    const lease = parseDocument(await transaction.get(leaseReference), leaseSchema);
    if (lease && lease.expiresAt > Date.now()) return 'LEASE_BUSY';
    transaction.set(leaseReference, encodeDocument({ expiresAt: Date.now() + LEASE_DURATION_MS }));
    return 'LEASE_ACQUIRED';
  });
}

/** Waits while another invocation holds the lease, and takes over if that one fails. */
async function waitForLease(reportId: string, sourceKey: string): Promise<LeaseOutcome> {
  const deadline = Date.now() + LEASE_DURATION_MS;
  while (Date.now() < deadline) {
    const outcome = await tryAcquireLease(reportId, sourceKey);
    if (outcome !== 'LEASE_BUSY') return outcome;
    await setTimeout(LEASE_POLL_INTERVAL_MS);
  }
  const message = `reportLeases/${reportId} is still held after ${LEASE_DURATION_MS} ms`;
  throw new DomainError('ASSISTANT_FAILED', message);
}

/** Resolves once a current report is stored. Concurrent calls for one report call the model once. */
export async function ensureReport(
  model: AssistantModel,
  snapshot: TournamentSnapshot,
  subject: ReportSubject,
): Promise<void> {
  const { match, kind, language } = subject;
  const id = getReportId({ matchId: match.id, kind, language });
  const sourceKey = getSourceKey(match, kind);
  if ((await waitForLease(id, sourceKey)) === 'REPORT_CURRENT') return;

  try {
    const text = await generateModelText(model, await buildReportRequest(snapshot, subject));
    const createdAt = Date.now();
    const report: AiReport = { id, matchId: match.id, kind, language, text, sourceKey, createdAt };
    await getFirestore().doc(`aiReports/${id}`).set(encodeDocument(report));
  } finally {
    await getFirestore().doc(`reportLeases/${id}`).delete();
  }
}
