import { splitAtLinks } from '@turnout/mobile/src/utils/links';
import fc from 'fast-check';
import { expect, test } from 'vitest';

const findHrefs = text => splitAtLinks(text).flatMap(({ href }) => href ?? []);

test.each([
  ['See https://example.org/plan?floor=2.', 'https://example.org/plan?floor=2'],
  ['(www.example.org)', 'https://www.example.org'],
  ['Mail chief@example.org, today', 'mailto:chief@example.org'],
])('"%s" links to %s', (text, expected) => {
  expect(findHrefs(text)).toEqual([expected]);
});

test.each([
  'file:///plan.pdf',
  'ftp://example.org/plan',
  '41.8781, -87.6298',
  '2.5 in. line',
])('"%s" has no link', text => {
  expect(findHrefs(text)).toEqual([]);
});

test('the runs of any text concatenate to that text', () => {
  const fragment = fc.oneof(
    fc.string({ unit: 'grapheme' }),
    fc.webUrl(),
    fc.constantFrom(' ', '\n'),
  );
  fc.assert(
    fc.property(fc.array(fragment), fragments => {
      const text = fragments.join('');
      expect(
        splitAtLinks(text)
          .map(run => run.text)
          .join(''),
      ).toBe(text);
    }),
    { seed: 1 },
  );
});
