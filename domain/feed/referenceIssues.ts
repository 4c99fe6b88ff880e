import { SIDES } from '../tournament/match';
import type { FeedDocument, FeedIssue, FeedMatch } from './feedDocument';

interface Reference {
  path: string;
  id: string | null;
}

function listDuplicateIds(path: string, items: readonly { id: string }[]): FeedIssue[] {
  const seenIds = new Set<string>();
  const issues: FeedIssue[] = [];
  for (const [index, { id }] of items.entries()) {
    if (seenIds.has(id)) {
      issues.push({ path: `${path}[${index}].id`, message: `Duplicate id ${id}` });
    }
    seenIds.add(id);
  }
  return issues;
}

function listUnresolvedReferences(
  references: Reference[],
  targets: readonly { id: string }[],
  targetDescription: string,
): FeedIssue[] {
  const targetIds = new Set(targets.map(({ id }) => id));
  return references
    .filter(({ id }) => id !== null && !targetIds.has(id))
    .map(({ path, id }) => ({ path, message: `${id} is not ${targetDescription}` }));
}

function listReferences<FieldName extends string>(
  path: string,
  items: readonly Record<NoInfer<FieldName>, string | null>[],
  fieldName: FieldName,
): Reference[] {
  return items.map((item, index) => ({
    path: `${path}[${index}].${fieldName}`,
    id: item[fieldName],
  }));
}

function listLineupReferences({ lineups }: FeedMatch): Reference[] {
  if (lineups === null) return [];
  return SIDES.flatMap((side) => {
    const { captainId, starterIds, substituteIds } = lineups[side];
    const path = `lineups.${side}`;
    return [
      { path: `${path}.captainId`, id: captainId },
      ...starterIds.map((id, index) => ({ path: `${path}.starterIds[${index}]`, id })),
      ...substituteIds.map((id, index) => ({ path: `${path}.substituteIds[${index}]`, id })),
    ];
  });
}

function listPlayerReferences(match: FeedMatch): Reference[] {
  return [
    ...listReferences('events', match.events, 'playerId'),
    ...listReferences('events', match.events, 'assistPlayerId'),
    ...listReferences('events', match.events, 'replacedPlayerId'),
    ...listReferences('playerStats', match.playerStats, 'playerId'),
    ...listReferences('shots', match.shots, 'playerId'),
    ...listReferences('shootout', match.shootout, 'playerId'),
    ...listLineupReferences(match),
  ];
}

function listTeamReferences(match: FeedMatch): Reference[] {
  return [
    ...listReferences('events', match.events, 'teamId'),
    ...listReferences('shots', match.shots, 'teamId'),
    ...listReferences('shootout', match.shootout, 'teamId'),
  ];
}

/** Checks every id that one match refers to. Paths are relative to the match. */
export function listMatchReferenceIssues(match: FeedMatch, document: FeedDocument): FeedIssue[] {
  const sides = SIDES.map((side) => ({ path: `${side}TeamId`, id: match[`${side}TeamId`] }));
  const venue = { path: 'venueId', id: match.venueId };
  const sideTeamIds = sides.map(({ id }) => id);
  const eligibleTeams = document.teams.filter(({ group }) => !match.group || group === match.group);
  const eligibleTeamDescription = match.group ? `a team of group ${match.group}` : 'in teams';
  const teams = document.teams.filter(({ id }) => sideTeamIds.includes(id));
  const players = document.players.filter(({ teamId }) => sideTeamIds.includes(teamId));
  return [
    ...listDuplicateIds('events', match.events),
    ...listUnresolvedReferences([venue], document.venues, 'in venues'),
    ...listUnresolvedReferences(sides, eligibleTeams, eligibleTeamDescription),
    ...listUnresolvedReferences(listTeamReferences(match), teams, 'a team of this match'),
    ...listUnresolvedReferences(listPlayerReferences(match), players, 'a player of either team'),
  ];
}

export function listDocumentReferenceIssues(document: FeedDocument): FeedIssue[] {
  const { teams, players, venues, matches } = document;
  return [
    ...listDuplicateIds('teams', teams),
    ...listDuplicateIds('players', players),
    ...listDuplicateIds('venues', venues),
    ...listDuplicateIds('matches', matches),
    ...listUnresolvedReferences(listReferences('players', players, 'teamId'), teams, 'in teams'),
  ];
}
