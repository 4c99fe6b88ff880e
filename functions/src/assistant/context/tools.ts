import { mapValues } from 'es-toolkit';
import * as z from 'zod';

import { findNextMatch, hasTeam, STAGES } from '../../../../domain/tournament/match';
import type { ModelTool } from '../AssistantModel';
import { describeForecast, describeTitleProbabilities } from '../facts/describeForecast';
import { describePlayer } from '../facts/describePlayer';
import { describePools } from '../facts/describePools';
import { describeRanking } from '../facts/describeRanking';
import { describeSquad, describeTeam } from '../facts/describeTeam';
import { type FactSection, formatFactSections } from '../facts/factSection';
import { RANKING_SUBJECTS } from '../facts/rankingCandidates';
import { STATISTICS } from '../facts/statisticLabels';
import { type Entities, recognizeEntities } from '../question/recognizeEntities';
import { describeMatches } from './focusSections';
import type { QuestionData } from './questionData';

const nameSchema = z.string().max(100).describe('A name in English, Portuguese or Spanish');

interface Query {
  description: string;
  inputSchema: z.ZodType;
  listSections(input: unknown, data: QuestionData): FactSection[] | Promise<FactSection[]>;
}

function defineQuery<Input>(
  description: string,
  inputSchema: z.ZodType<Input>,
  listSections: (input: Input, data: QuestionData) => FactSection[] | Promise<FactSection[]>,
): Query {
  return {
    description,
    inputSchema,
    listSections: (input, data) => listSections(inputSchema.parse(input), data),
  };
}

function findEntities({ scope }: QuestionData, name: string): Entities {
  return recognizeEntities(name, scope.snapshot, 'en');
}

/** The error is returned to the model, which can then correct the name. */
function requireTeamId(data: QuestionData, name: string): string {
  const [team] = findEntities(data, name).teams;
  if (!team) throw new Error(`No team in the tournament is named ${JSON.stringify(name)}`);
  return team.id;
}

const QUERIES = {
  getMatch: defineQuery(
    'Events, lineups and statistics of one match. Give the opponent or the stage.',
    z.object({ team: nameSchema, opponent: nameSchema.nullish(), stage: z.enum(STAGES).nullish() }),
    ({ team, opponent, stage }, data) => {
      const teamIds = (opponent ? [team, opponent] : [team]).map((name) =>
        requireTeamId(data, name),
      );
      const matches = data.scope.snapshot.matches
        .filter((match) => teamIds.every((teamId) => hasTeam(match, teamId)))
        .filter((match) => !stage || match.stage === stage);
      return describeMatches(data, matches);
    },
  ),
  getTeam: defineQuery(
    'Results, next match, mean statistics and squad of a team.',
    z.object({ name: nameSchema }),
    ({ name }, data) =>
      findEntities(data, name).teams.flatMap((team) => [
        describeTeam(data.scope, team),
        describeSquad(data.scope, team),
      ]),
  ),
  getPlayer: defineQuery(
    'Profile, totals and appearances of a player.',
    z.object({ name: nameSchema }),
    ({ name }, data) =>
      findEntities(data, name).players.map((player) => describePlayer(data.scope, player)),
  ),
  getRanking: defineQuery(
    'The ten players, teams or matches with the highest or lowest value of a statistic. Teams have goalsFor, and matches have matchGoals and goalMargin.',
    z.object({
      subject: z.enum(RANKING_SUBJECTS),
      statistic: z.enum(STATISTICS),
      order: z.enum(['highest', 'lowest']),
      team: nameSchema.nullish(),
    }),
    ({ team, ...query }, data) =>
      describeRanking(data.scope, {
        ...query,
        teamId: team ? requireTeamId(data, team) : undefined,
      }),
  ),
  getMatchForecast: defineQuery(
    "Win, draw and loss probabilities of a team's next match.",
    z.object({ team: nameSchema }),
    ({ team }, data) => {
      const match = findNextMatch(data.scope.snapshot.matches, requireTeamId(data, team));
      return match
        ? describeForecast(data.scope, match, { hasSuggestedScore: data.isPremium })
        : [];
    },
  ),
  getTitleForecast: defineQuery(
    "Each remaining team's probability of winning the tournament.",
    z.object({}),
    (_input, data) => [describeTitleProbabilities(data.scope, data.getTitleProbabilities())],
  ),
  getMyPools: defineQuery(
    "The asker's rank and the leaders in each of their prediction pools.",
    z.object({}),
    async (_input, data) => describePools(data.scope, await data.getPoolStandings()),
  ),
};

/** The context's query functions as read-only tools. `onResult` receives what each call returns. */
export function createTools(
  data: QuestionData,
  onResult: (sections: FactSection[]) => void,
): Record<string, ModelTool> {
  return mapValues(QUERIES, ({ description, inputSchema, listSections }) => ({
    description,
    inputSchema,
    async run(input: unknown) {
      const sections = (await listSections(input, data)).filter(({ facts }) => facts.length > 0);
      onResult(sections);
      return formatFactSections(sections) || 'No data.';
    },
  }));
}
