import * as z from 'zod';

import { languageSchema } from '../language';
import { documentIdSchema } from '../text';
import { instantSchema } from '../time';
import { formatScore, getRunningScore, type Match } from '../tournament/match';

export const reportKindSchema = z.enum(['PREMATCH', 'SUMMARY']);
export type ReportKind = z.infer<typeof reportKindSchema>;

export const aiReportSchema = z.object({
  id: z.string(),
  matchId: z.string(),
  kind: reportKindSchema,
  language: languageSchema,
  /** Markdown: headings, bold and lists. */
  text: z.string(),
  /** The value of `getSourceKey` when the text was generated. */
  sourceKey: z.string(),
  createdAt: instantSchema,
});
export type AiReport = z.infer<typeof aiReportSchema>;

/** The request of `requestMatchSummary`. */
export const summaryRequestSchema = z.strictObject({
  matchId: documentIdSchema,
  language: languageSchema,
});
export type SummaryRequest = z.infer<typeof summaryRequestSchema>;

export function getReportId(report: Pick<AiReport, 'matchId' | 'kind' | 'language'>): string {
  return `${report.matchId}_${report.kind}_${report.language}`;
}

/**
 * The facts whose correction makes a report obsolete: the teams, and for a summary also the scores
 * and scorers. Installed apps compute it too, so its format is part of the API.
 */
export function getSourceKey(match: Match, kind: ReportKind): string {
  const teamIds = [match.homeTeamId, match.awayTeamId];
  if (kind === 'PREMATCH') return teamIds.join();
  const scores = [getRunningScore(match), match.regulationScore, match.shootoutScore];
  const scorerIds = match.goals.map(({ playerId }) => playerId);
  return [...teamIds, ...scores.map((score) => score && formatScore(score)), ...scorerIds].join();
}
