import { parse } from 'csv-parse/sync';
import * as z from 'zod';

import type { Score, Side } from '../../domain/tournament/match';

export interface HistoricalResult {
  playedAt: number;
  homeTeamName: string;
  awayTeamName: string;
  hostSide: Side | null;
  score: Score;
}

const goalCountSchema = z.string().regex(/^\d+$/).transform(Number);

const rowSchema = z.object({
  date: z.iso.date(),
  home_team: z.string().min(1),
  away_team: z.string().min(1),
  home_score: goalCountSchema,
  away_score: goalCountSchema,
  neutral: z.stringbool(),
});

/**
 * Returns the results before `endDate` (YYYY-MM-DD), oldest first, from text in the format of
 * `results.csv` in martj42/international_results.
 */
export function parseHistoricalResults(csvText: string, endDate: string): HistoricalResult[] {
  const rows = parse<{ date: string }>(csvText, { columns: true, bom: true });
  return z
    .array(rowSchema)
    .nonempty(`The CSV has no row whose date is before ${endDate}`)
    .parse(rows.filter(({ date }) => date < endDate))
    .map((row): HistoricalResult => ({
      playedAt: Date.parse(row.date),
      homeTeamName: row.home_team,
      awayTeamName: row.away_team,
      hostSide: row.neutral ? null : 'home',
      score: { home: row.home_score, away: row.away_score },
    }))
    .sort((first, second) => first.playedAt - second.playedAt);
}
