import { deburr } from 'es-toolkit';

const separators = /[\s!-/:-@[-`{-~\u200b-\u206f\u2212]+/;

const splitWords = (text: string): string[] =>
  deburr(text.normalize('NFKC'))
    .toLowerCase()
    .split(separators)
    .filter(Boolean);

/** Removes case, accents, spaces and punctuation. */
const normalizeText = (text: string): string => splitWords(text).join('');

/**
 * A test of whether each word of a query is in one of some texts, so that "e12" finds "E-12"
 * and "jose" finds "José". An empty query matches everything.
 */
export function searchMatcher(query: string) {
  const words = splitWords(query);
  return (...texts: (string | null | undefined)[]): boolean => {
    if (words.length === 0) {
      return true;
    }
    const normalizedTexts = texts.map(text => normalizeText(text ?? ''));
    return words.every(word =>
      normalizedTexts.some(text => text.includes(word)),
    );
  };
}

const collator = new Intl.Collator(undefined, { numeric: true });

/** A natural sort, in which "E-2" comes before "E-12". */
export const sortByName = <Item>(
  items: Item[],
  getName: (item: Item) => string,
): Item[] =>
  [...items].sort((a, b) => collator.compare(getName(a), getName(b)));
