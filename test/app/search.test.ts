import { searchMatcher, sortByName } from '@turnout/mobile/src/utils/search';
import { expect, test } from 'vitest';

test.each([
  ['e12', 'E-12'],
  [' E 12 ', 'E-12'],
  ['E–12', 'E12'],
  ['ｅ１２', 'E-12'],
  ['jose', 'José Núñez'],
  ['nunez JOSÉ', 'Jose Núñez'],
  ["o'brien", 'Pat O’Brien'],
  ['soren', 'Søren'],
  ['иван', 'Иван Петров'],
  ['火災', '火災 対応'],
  ['', 'anything'],
])('"%s" finds "%s"', (query, text) => {
  expect(searchMatcher(query)(text)).toBe(true);
});

test('every word must be found, in any of the texts', () => {
  expect(searchMatcher('jose e12')('José', 'E-12', null)).toBe(true);
  expect(searchMatcher('jose e13')('José', 'E-12', null)).toBe(false);
});

test('a word is not pieced together from two texts', () => {
  expect(searchMatcher('e12')('Anne', '12')).toBe(false);
});

test('names sort without regard to case, and numbers by value', () => {
  expect(sortByName(['E-12', 'b', 'E-2', 'A'], name => name)).toEqual([
    'A',
    'b',
    'E-2',
    'E-12',
  ]);
});
