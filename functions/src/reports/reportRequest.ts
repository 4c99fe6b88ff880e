import type { Language } from '../../../domain/language';
import type { ReportKind } from '../../../domain/reports/aiReport';
import { hasTeam, type Match } from '../../../domain/tournament/match';
import type { TournamentSnapshot } from '../../../domain/tournament/snapshot';
import type { Team } from '../../../domain/tournament/team';
import type { ModelRequest } from '../assistant/AssistantModel';
import { describeForecast } from '../assistant/facts/describeForecast';
import { describeMatch } from '../assistant/facts/describeMatch';
import { describeTeam } from '../assistant/facts/describeTeam';
import { createFactScope } from '../assistant/facts/factScope';
import { readMatchContent } from '../assistant/facts/matchContent';

export interface ReportSubject {
  match: Match;
  kind: ReportKind;
  language: Language;
}

const INSTRUCTIONS = `You are the football analyst of the Noventa app, writing for fans on a phone.
- Use only the data below. Never invent a figure, quote, injury, suspension or lineup, and omit a
  section that the data cannot support.
- Support each tactical claim with a figure, and say what that figure means on the pitch.
- Readers are in many time zones and read later: state no date or time, and no "today" or "tomorrow".
- Give no betting advice.
- Write 180 to 250 words. Open with one bold sentence, without a title. Then write the requested
  sections, each with a translated "##" heading and two or three sentences.`;

const PROMPTS: Record<ReportKind, string> = {
  PREMATCH: `Write the pre-match analysis of the first match in the data, in these sections:
what is at stake; the tactical battle; players to watch; the verdict, consistent with the forecast.`,
  SUMMARY: `Write the post-match summary of the first match in the data, in these sections:
how it unfolded; the tactics that decided it; who stood out; what it means for both teams.`,
};

/** Omits a team that has played since `match`, since its current facts postdate the report. */
function listDescribedTeams({ teams, matches }: TournamentSnapshot, match: Match): Team[] {
  const laterMatches = matches.filter(
    ({ kickoffUtc, startedAt }) => startedAt !== null && kickoffUtc > match.kickoffUtc,
  );
  return [match.homeTeamId, match.awayTeamId]
    .flatMap((teamId) => teams.find(({ id }) => id === teamId) ?? [])
    .filter((team) => !laterMatches.some((laterMatch) => hasTeam(laterMatch, team.id)));
}

export async function buildReportRequest(
  snapshot: TournamentSnapshot,
  { match, kind, language }: ReportSubject,
): Promise<ModelRequest> {
  const scope = createFactScope(snapshot, language);
  return {
    instructions: INSTRUCTIONS,
    facts: [
      describeMatch(scope, match, await readMatchContent(match.id)),
      ...describeForecast(scope, match, { hasSuggestedScore: kind === 'PREMATCH' }),
      ...listDescribedTeams(snapshot, match).map((team) => describeTeam(scope, team)),
    ],
    messages: [{ role: 'user', text: PROMPTS[kind] }],
    language,
  };
}
