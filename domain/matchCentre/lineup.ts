import { type Player, POSITIONS } from '../tournament/player';

const MAX_ROW_LENGTH = 5;
const GENERATIONAL_SUFFIX_PATTERN = /^(J[uú]nior|Jr\.?)$/;

/** One row per position from goalkeeper to forwards. A row of more than five is split in two. */
export function arrangeLineupRows(starters: readonly Player[]): Player[][] {
  return POSITIONS.flatMap((position) => {
    const players = starters.filter((player) => player.position === position);
    if (players.length === 0) return [];
    if (players.length <= MAX_ROW_LENGTH) return [players];
    const splitIndex = Math.ceil(players.length / 2);
    return [players.slice(0, splitIndex), players.slice(splitIndex)];
  });
}

/** Drops the first word: `Rodrigo De Paul` is `De Paul`, but `Vinícius Júnior` is `Vinícius`. */
export function shortenPlayerName(name: string): string {
  const [firstWord = name, ...otherWords] = name.split(' ');
  const remainder = otherWords.join(' ');
  return remainder === '' || GENERATIONAL_SUFFIX_PATTERN.test(remainder) ? firstWord : remainder;
}
