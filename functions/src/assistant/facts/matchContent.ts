import { getFirestore } from 'firebase-admin/firestore';

import { type MatchDetails, matchDetailsSchema } from '../../../../domain/tournament/matchDetails';
import { type MatchEvent, matchEventSchema } from '../../../../domain/tournament/matchEvent';
import { parseDocuments, readDocument } from '../../common/documents';

export interface MatchContent {
  /** In chronological order. */
  events: MatchEvent[];
  details: MatchDetails | null;
}

export async function readMatchContent(matchId: string): Promise<MatchContent> {
  const [eventDocuments, details] = await Promise.all([
    getFirestore().collection('events').where('matchId', '==', matchId).get(),
    readDocument(`matchDetails/${matchId}`, matchDetailsSchema),
  ]);
  const events = parseDocuments(eventDocuments, matchEventSchema);
  return { events: events.sort((first, second) => first.sequence - second.sequence), details };
}
