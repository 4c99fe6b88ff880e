import * as z from 'zod';

import { isGoalEvent } from '../tournament/matchEvent';
import type { FeedEvent, FeedMatch } from './feedDocument';

const SAME_PLAYER_TOLERANCE_MINUTES = 10;
const OTHER_PLAYER_TOLERANCE_MINUTES = 1;

const eventIdentitySchema = z.object({
  id: z.string(),
  feedEventId: z.string(),
  /** The event type, with all three goal types as GOAL. */
  kind: z.string(),
  teamId: z.string(),
  playerId: z.string().nullable(),
  clockMinute: z.int(),
});
type EventIdentity = z.infer<typeof eventIdentitySchema>;
type EventSignature = Omit<EventIdentity, 'id'>;

/** The current events of one match. `assignedIdCount` also counts the retracted ones. */
export const eventRegistrySchema = z.object({
  assignedIdCount: z.int(),
  identities: z.array(eventIdentitySchema),
});
type EventRegistry = z.infer<typeof eventRegistrySchema>;

interface IdentifiedEvents {
  /** The feed's events in chronological order, each with its stable id as `id`. */
  events: FeedEvent[];
  registry: EventRegistry;
}

function getSignature(event: FeedEvent): EventSignature {
  return {
    feedEventId: event.id,
    kind: isGoalEvent(event) ? 'GOAL' : event.type,
    teamId: event.teamId,
    playerId: event.playerId,
    clockMinute: event.minute + (event.addedMinute ?? 0),
  };
}

function isUnchanged(stored: EventSignature, received: EventSignature): boolean {
  return stored.playerId === received.playerId && stored.clockMinute === received.clockMinute;
}

function isAmended(stored: EventSignature, received: EventSignature): boolean {
  return stored.feedEventId === received.feedEventId;
}

function isReissued(stored: EventSignature, received: EventSignature): boolean {
  const toleranceMinutes =
    stored.playerId === received.playerId
      ? SAME_PLAYER_TOLERANCE_MINUTES
      : OTHER_PLAYER_TOLERANCE_MINUTES;
  return Math.abs(stored.clockMinute - received.clockMinute) <= toleranceMinutes;
}

/** Pairs received and stored events one to one, trying the most certain criterion first. */
function findStoredIds(events: FeedEvent[], identities: EventIdentity[]): Map<string, string> {
  const storedIdsByFeedEventId = new Map<string, string>();
  const unpairedIdentities = new Set(identities);
  for (const isSameEvent of [isUnchanged, isAmended, isReissued]) {
    for (const received of events.map(getSignature)) {
      if (storedIdsByFeedEventId.has(received.feedEventId)) continue;
      const identity = [...unpairedIdentities]
        .filter(({ kind, teamId }) => kind === received.kind && teamId === received.teamId)
        .find((stored) => isSameEvent(stored, received));
      if (!identity) continue;
      storedIdsByFeedEventId.set(received.feedEventId, identity.id);
      unpairedIdentities.delete(identity);
    }
  }
  return storedIdsByFeedEventId;
}

export function compareByMatchClock(
  first: Pick<FeedEvent, 'minute' | 'addedMinute'>,
  second: Pick<FeedEvent, 'minute' | 'addedMinute'>,
): number {
  return first.minute - second.minute || (first.addedMinute ?? 0) - (second.addedMinute ?? 0);
}

/**
 * An amended or reissued event keeps its id. The id of a retracted event is never assigned again,
 * because notifications are deduplicated by it.
 */
export function assignEventIds(match: FeedMatch, registry: EventRegistry): IdentifiedEvents {
  const storedIdsByFeedEventId = findStoredIds(match.events, registry.identities);
  const events: FeedEvent[] = [];
  const identities: EventIdentity[] = [];
  let { assignedIdCount } = registry;
  for (const event of [...match.events].sort(compareByMatchClock)) {
    let id = storedIdsByFeedEventId.get(event.id);
    if (id === undefined) {
      assignedIdCount += 1;
      id = `${match.id}-E${String(assignedIdCount).padStart(2, '0')}`;
    }
    events.push({ ...event, id });
    identities.push({ id, ...getSignature(event) });
  }
  return { events, registry: { assignedIdCount, identities } };
}
