import { normalizeSearchText } from '../text';
import type { Player } from '../tournament/player';
import type { Team } from '../tournament/team';

// Indexed text has a space before and after each word, so that `includes` can test word boundaries.
interface SearchEntry<Item> {
  item: Item;
  nameText: string;
  /** Each name without its spaces, so that `heungmin` finds `Heung-min`. */
  joinedNameText: string;
  /** The names and, for a player, the team's names and the club. */
  fullText: string;
}

interface SearchIndex {
  teams: SearchEntry<Team>[];
  players: SearchEntry<Player>[];
}

interface SearchResults {
  teams: Team[];
  players: Player[];
}

type EntryMatcher = (entry: SearchEntry<unknown>) => boolean;

/** A shorter query inside a word matches too many names to be useful. */
const MIN_SUBSTRING_LENGTH = 4;

function listTeamNames({ names, aliases, code }: Team): string[] {
  return [...Object.values(names), ...aliases, code].map(normalizeSearchText);
}

function createEntry<Item>(item: Item, names: string[], keywords: string[]): SearchEntry<Item> {
  return {
    item,
    nameText: ` ${names.join(' ')} `,
    joinedNameText: names.map((name) => name.replaceAll(' ', '')).join(' '),
    fullText: ` ${[...names, ...keywords].join(' ')} `,
  };
}

/** Normalizes every name once. The order of the entries breaks ties between equal matches. */
export function buildSearchIndex(teams: readonly Team[], players: readonly Player[]): SearchIndex {
  const namesByTeamId = new Map(teams.map((team) => [team.id, listTeamNames(team)]));
  const getTeamNames = (teamId: string): string[] => namesByTeamId.get(teamId) ?? [];
  return {
    teams: [...teams]
      .sort((first, second) => first.worldRanking - second.worldRanking)
      .map((team) => createEntry(team, getTeamNames(team.id), [])),
    players: [...players]
      .sort((first, second) => second.goals - first.goals || second.minutes - first.minutes)
      .map((player) => {
        const keywords = [...getTeamNames(player.teamId), normalizeSearchText(player.club)];
        return createEntry(player, [normalizeSearchText(player.name)], keywords);
      }),
  };
}

/** Returns the ways in which an entry can match `words`, most relevant first. */
function createMatchers(words: string[]): EntryMatcher[] {
  const wholeWords = words.map((word) => ` ${word} `);
  const prefixes = words.map((word) => ` ${word}`);
  const substring = words.join('');
  return [
    ({ nameText }) => wholeWords.every((word) => nameText.includes(word)),
    ({ nameText }) => prefixes.every((prefix) => nameText.includes(prefix)),
    ({ joinedNameText }) =>
      substring.length >= MIN_SUBSTRING_LENGTH && joinedNameText.includes(substring),
    ({ fullText }) => prefixes.every((prefix) => fullText.includes(prefix)),
  ];
}

function findItems<Item>(entries: SearchEntry<Item>[], matchers: EntryMatcher[]): Item[] {
  const matchingEntries = new Set(matchers.flatMap((matcher) => entries.filter(matcher)));
  return [...matchingEntries].map(({ item }) => item);
}

/** Ignores case, accents and word order. Results are ordered by relevance. */
export function querySearchIndex(index: SearchIndex, query: string): SearchResults {
  const normalizedQuery = normalizeSearchText(query);
  if (normalizedQuery === '') return { teams: [], players: [] };
  const matchers = createMatchers(normalizedQuery.split(' '));
  return { teams: findItems(index.teams, matchers), players: findItems(index.players, matchers) };
}
