import { memoize, orderBy, uniq } from 'es-toolkit';

import nicknames from '../../../../data/assistant/nicknames.json';
import type { Language } from '../../../../domain/language';
import type { Player } from '../../../../domain/tournament/player';
import type { TournamentSnapshot } from '../../../../domain/tournament/snapshot';
import type { Team } from '../../../../domain/tournament/team';
import { memoizeBySnapshot } from '../memoizeBySnapshot';
import { COMMON_WORD_KEYS } from './commonWords';
import { createPhraseIndex, createPhraseKey, findPhraseKeys, type PhraseIndex } from './phrases';

const NICKNAMES_BY_ID: Record<string, string[]> = nicknames;
const MIN_NAME_LENGTH = 3;
const MAX_PLAYERS_PER_NAME = 2;

export interface Entities {
  teams: Team[];
  players: Player[];
}

type Entity = Team | Player;

function isPlayer(entity: Entity): entity is Player {
  return 'teamId' in entity;
}

function isTeam(entity: Entity): entity is Team {
  return !isPlayer(entity);
}

/** The first name and every ending: `virgil`, `virgil van dijk`, `van dijk` and `dijk`. */
const listPersonKeys = memoize((name: string): string[] => {
  const words = createPhraseKey(name).split(' ');
  const endings = words.map((_word, index) => words.slice(index).join(' '));
  return uniq([...words.slice(0, 1), ...endings]).filter((key) => key.length >= MIN_NAME_LENGTH);
});

function listEntityKeys(entity: Entity): string[] {
  const nicknameKeys = (NICKNAMES_BY_ID[entity.id] ?? []).map(createPhraseKey);
  if (isPlayer(entity)) return [...listPersonKeys(entity.name), ...nicknameKeys];
  return [
    ...[...Object.values(entity.names), ...entity.aliases].map(createPhraseKey),
    ...nicknameKeys,
  ];
}

function createNameIndex({ teams, players }: TournamentSnapshot): PhraseIndex<Entity> {
  const index = createPhraseIndex(
    [...teams, ...players].flatMap((entity) =>
      listEntityKeys(entity).map((key): [string, Entity] => [key, entity]),
    ),
  );
  // A coach stands for the team, unless a player has the same name.
  for (const team of teams) {
    const coachKeys = team.coach.split('/').flatMap((coach) => listPersonKeys(coach));
    for (const key of coachKeys) if (!index.has(key)) index.set(key, [team]);
  }
  return index;
}

const getNameIndex = memoizeBySnapshot(createNameIndex);

function listNameKeys(text: string, index: PhraseIndex<Entity>, language: Language): string[] {
  const capitalizedWords = text.match(/(?<=[\p{L},] )\p{Lu}\p{Ll}+/gu) ?? [];
  const capitalizedKeys = capitalizedWords.map(createPhraseKey);
  // Without its accent, the Portuguese verb "irá" is the country "Irã".
  const unambiguousText = text.replace(/\birá(?!\p{L})/giu, '');
  return findPhraseKeys(unambiguousText, index).filter(
    (key) =>
      !COMMON_WORD_KEYS[language].has(key) || capitalizedKeys.some((word) => key.endsWith(word)),
  );
}

/** Codes such as CAN, MAR and POR are words too, so they count only as capitals amid lower case. */
function findTeamsByCode(text: string, teams: Team[]): Team[] {
  if (text === text.toUpperCase()) return [];
  const codes: string[] = text.match(/\b[A-Z]{3}\b/g) ?? [];
  return codes.flatMap((code) => teams.filter((team) => team.code === code));
}

/** Of players who share a name, prefers those of the named teams, and then the most prominent. */
function selectPlayers(candidates: Player[], namedTeams: Team[]): Player[] {
  const namedTeamPlayers = candidates.filter(({ teamId }) =>
    namedTeams.some(({ id }) => id === teamId),
  );
  const players = namedTeamPlayers.length > 0 ? namedTeamPlayers : candidates;
  return orderBy(players, ['goals', 'minutes'], ['desc', 'desc']).slice(0, MAX_PLAYERS_PER_NAME);
}

/** Finds the teams and players that `text` names in English, Portuguese or Spanish. */
export function recognizeEntities(
  text: string,
  snapshot: TournamentSnapshot,
  language: Language,
): Entities {
  const index = getNameIndex(snapshot);
  const candidateLists = listNameKeys(text, index, language).map((key) => index.get(key) ?? []);
  const teams = uniq([
    ...findTeamsByCode(text, snapshot.teams),
    ...candidateLists.flat().filter(isTeam),
  ]);
  const players = candidateLists
    .filter((candidates) => !candidates.some(isTeam))
    .flatMap((candidates) => selectPlayers(candidates.filter(isPlayer), teams));
  return { teams, players: uniq(players) };
}

/** The teams that an everyday word of `text` may name, such as "seleção" for Brazil. */
export function findAmbiguousTeams(
  text: string,
  snapshot: TournamentSnapshot,
  language: Language,
): Team[] {
  const index = getNameIndex(snapshot);
  const keys = findPhraseKeys(text, index).filter((key) => COMMON_WORD_KEYS[language].has(key));
  return uniq(keys.flatMap((key) => index.get(key) ?? []).filter(isTeam));
}
