import { normalizeSearchText } from '../../../../domain/text';

const MAX_PHRASE_WORD_COUNT = 5;
const MIN_COLLAPSED_WORD_LENGTH = 4;

/** Values by phrase key. */
export type PhraseIndex<Value> = Map<string, Value[]>;

/** Doubled letters are the commonest misspelling of names. Short words would collide: soon, Son. */
function collapseDoubledLetters(word: string): string {
  const collapsedWord = word.replace(/([a-z])\1+/g, '$1');
  return collapsedWord.length >= MIN_COLLAPSED_WORD_LENGTH ? collapsedWord : word;
}

/** `Mbappé`, `mbappe` and `mbape` have the same key. */
export function createPhraseKey(text: string): string {
  return normalizeSearchText(text).split(' ').map(collapseDoubledLetters).join(' ');
}

export function createPhraseIndex<Value>(
  entries: [key: string, value: Value][],
): PhraseIndex<Value> {
  const index: PhraseIndex<Value> = new Map();
  for (const [key, value] of entries) index.set(key, [...(index.get(key) ?? []), value]);
  return index;
}

/** A final `s` is dropped when the phrase is unknown with it, for plurals and possessives. */
function findLongestKey(words: string[], index: PhraseIndex<unknown>): string | undefined {
  for (let wordCount = words.length; wordCount > 0; wordCount -= 1) {
    const phrase = words.slice(0, wordCount).join(' ');
    const key = [phrase, phrase.replace(/s$/, '')].find((candidate) => index.has(candidate));
    if (key) return key;
  }
  return undefined;
}

/** Returns the keys in `text` from left to right. A phrase hides the shorter ones inside it. */
export function findPhraseKeys(text: string, index: PhraseIndex<unknown>): string[] {
  const words = createPhraseKey(text).split(' ');
  const keys: string[] = [];
  let start = 0;
  while (start < words.length) {
    const key = findLongestKey(words.slice(start, start + MAX_PHRASE_WORD_COUNT), index);
    if (key) keys.push(key);
    start += key ? key.split(' ').length : 1;
  }
  return keys;
}

/** `keywords` maps each value to comma-separated phrases. The result finds the values in a text. */
export function createKeywordFinder<Value extends string>(
  keywords: Record<Value, string[]>,
): (text: string) => Value[] {
  const index = createPhraseIndex(
    (Object.keys(keywords) as Value[]).flatMap((value) =>
      keywords[value]
        .flatMap((phrases) => phrases.split(','))
        .map((phrase): [string, Value] => [createPhraseKey(phrase), value]),
    ),
  );
  return (text) => [...new Set(findPhraseKeys(text, index).flatMap((key) => index.get(key) ?? []))];
}
