import { deburr } from 'es-toolkit';

const separators = /[\s!-/:-@[-`{-~\u200b-\u206f\u2212]+/;

const wordsOf = (text: string): string[] =>
  deburr(text.normalize('NFKC'))
    .toLowerCase()
    .split(separators)
    .filter(Boolean);

/** Text less its case, accents, spaces and punctuation. */
const foldText = (text: string): string => wordsOf(text).join('');

/**
 * A test of whether each word of a query is in one of some texts, so that "e12" finds "E-12"
 * and "jose" finds "José". An empty query matches everything.
 */
export function searchMatcher(query: string) {
  const words = wordsOf(query);
  return (...texts: (string | null | undefined)[]): boolean => {
    if (words.length === 0) {
      return true;
    }
    const folded = texts.map(text => foldText(text ?? ''));
    return words.every(word => folded.some(text => text.includes(word)));
  };
}

const collator = new Intl.Collator(undefined, { numeric: true });

/** In the order that people expect: case aside, and "E-2" before "E-12". */
export const sortByName = <Item>(
  items: Item[],
  nameOf: (item: Item) => string,
): Item[] => [...items].sort((a, b) => collator.compare(nameOf(a), nameOf(b)));
