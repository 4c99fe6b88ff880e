import * as z from 'zod';

import { languageSchema } from '../language';
import { matchSchema, scoreSchema, STAGES } from '../tournament/match';
import { matchDetailsSchema } from '../tournament/matchDetails';
import { matchEventSchema } from '../tournament/matchEvent';
import { POSITIONS } from '../tournament/player';

// Ids become Firestore document ids, and `_` separates the parts of a prediction or follow id.
const idSchema = z.string().regex(/^[A-Za-z0-9-]{1,32}$/);
const nameSchema = z.string().min(1).max(100);
const groupSchema = z.string().regex(/^[A-Z]$/);
const slotSchema = z.string().regex(/^([12][A-Z]|3[A-Z]+|[WL]\d+)$/);
const isoInstantSchema = z.iso.datetime({ offset: true });
const minuteSchema = z.int().min(0).max(120);
const addedMinuteSchema = z.int().min(0).max(60);
const optionalScoreSchema = scoreSchema.nullable().default(null);

const feedTeamSchema = z.object({
  id: z.string().regex(/^[A-Z]{3}$/),
  group: groupSchema,
  name: z.record(languageSchema, nameSchema),
  aliases: z.array(nameSchema).default([]),
  flagCode: idSchema,
  colors: z.array(z.string().regex(/^#[0-9a-f]{6}$/i)).min(1),
  confederation: nameSchema,
  worldRanking: z.int().min(1),
  previousWorldRanking: z.int().min(1),
  coach: nameSchema,
});
export type FeedTeam = z.infer<typeof feedTeamSchema>;

const feedPlayerSchema = z.object({
  id: idSchema,
  teamId: idSchema,
  number: z.int().min(1).nullable().default(null),
  name: nameSchema,
  position: z.enum(POSITIONS),
  birthDate: z.iso.date(),
  club: nameSchema,
});
export type FeedPlayer = z.infer<typeof feedPlayerSchema>;

const feedVenueSchema = z.object({
  id: idSchema,
  name: nameSchema,
  city: nameSchema,
  countryCode: z.string().length(2),
});
export type FeedVenue = z.infer<typeof feedVenueSchema>;

const feedEventSchema = z.object({
  id: z.string().min(1).max(64),
  type: matchEventSchema.shape.type,
  minute: minuteSchema,
  addedMinute: addedMinuteSchema.nullable().default(null),
  teamId: idSchema,
  playerId: idSchema.nullable(),
  assistPlayerId: idSchema.nullable().default(null),
  replacedPlayerId: idSchema.nullable().default(null),
  isSecondYellow: z.boolean().default(false),
});
export type FeedEvent = z.infer<typeof feedEventSchema>;

const feedScoreSchema = z.object({
  current: optionalScoreSchema,
  halfTime: optionalScoreSchema,
  regulation: optionalScoreSchema,
  /** Includes `regulation`. */
  extraTime: optionalScoreSchema,
  penalties: optionalScoreSchema,
});

export const feedMatchSchema = z.object({
  id: z.string().regex(/^M\d{3}$/),
  stage: z.enum(STAGES),
  group: groupSchema.nullable().default(null),
  kickoffUtc: isoInstantSchema,
  isKickoffConfirmed: z.boolean().default(true),
  venueId: idSchema,
  homeTeamId: idSchema.nullable().default(null),
  awayTeamId: idSchema.nullable().default(null),
  homeSlot: slotSchema.nullable().default(null),
  awaySlot: slotSchema.nullable().default(null),
  status: matchSchema.shape.status,
  startedAt: isoInstantSchema.nullable().default(null),
  matchPeriod: matchSchema.shape.matchPeriod.default(null),
  minute: minuteSchema.nullable().default(null),
  addedMinute: addedMinuteSchema.nullable().default(null),
  score: feedScoreSchema.prefault({}),
  events: z.array(feedEventSchema).max(100).default([]),
  referee: nameSchema.nullable().default(null),
  attendance: z.int().min(0).nullable().default(null),
  lineups: matchDetailsSchema.shape.lineups.default(null),
  teamStats: matchDetailsSchema.shape.teamStats.default(null),
  playerStats: matchDetailsSchema.shape.playerStats.default([]),
  shots: matchDetailsSchema.shape.shots.default([]),
  shootout: matchDetailsSchema.shape.shootout.default([]),
});
export type FeedMatch = z.infer<typeof feedMatchSchema>;

/** The field types of the format in docs/feed.md. `parseFeedDocument` adds the other checks. */
export const feedDocumentSchema = z.object({
  datasetId: idSchema,
  version: z.int().min(0),
  teams: z.array(feedTeamSchema).min(1),
  players: z.array(feedPlayerSchema),
  venues: z.array(feedVenueSchema).min(1),
  matches: z.array(feedMatchSchema).min(1),
});
export type FeedDocument = z.infer<typeof feedDocumentSchema>;

export interface FeedIssue {
  /** Such as `matches[3].events[0].playerId`. */
  path: string;
  message: string;
}
