import { getFirestore } from 'firebase-admin/firestore';

import type { AbuseReportRequest } from '../../../domain/moderation/abuseReport';
import { DAY_MS, HOUR_MS } from '../../../domain/time';
import type { CallContext } from '../common/callable';
import { encodeDocument } from '../common/documents';
import { requireProfile } from '../common/profile';
import { checkRateLimit, type RateLimit } from '../common/rateLimit';

const ABUSE_REPORT_LIMIT: RateLimit = { name: 'abuseReport', maxCount: 20, windowMs: HOUR_MS };
const RETENTION_MS = 90 * DAY_MS;

export function submitAbuseReport(
  request: AbuseReportRequest,
  { userId, clientAddress }: CallContext,
): Promise<void> {
  const firestore = getFirestore();
  const reportedUserId = request.kind === 'DISPLAY_NAME' ? request.targetId : null;

  return firestore.runTransaction(async (transaction) => {
    if (userId !== null) await requireProfile(userId, transaction);
    const countReport = await checkRateLimit(
      transaction,
      ABUSE_REPORT_LIMIT,
      userId ?? clientAddress,
    );
    if (reportedUserId !== null) {
      // A report about a deleted account would store its id and name again.
      const reportedProfile = await transaction.get(firestore.doc(`users/${reportedUserId}`));
      if (!reportedProfile.exists) return;
    }

    const createdAt = Date.now();
    const expiresAt = createdAt + RETENTION_MS;
    const report = { ...request, userId, reportedUserId, createdAt, expiresAt };
    countReport();
    transaction.create(firestore.collection('abuseReports').doc(), encodeDocument(report));
  });
}
