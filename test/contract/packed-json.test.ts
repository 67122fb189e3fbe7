import { decodeServerFrame, encodeServerFrame } from '@turnout/contract';
import fc from 'fast-check';
import { expect, test } from 'vitest';

const lookalike = fc.oneof(
  fc.uuid(),
  fc.uuid().map(id => id.toUpperCase()),
  fc.date({ noInvalidDate: true }).map(date => date.toISOString()),
  fc.integer({ min: 9e11, max: 4e13 }).map(ms => new Date(ms).toISOString()),
  fc.constantFrom('2027-02-31T10:00:00.000Z', '2027-99-99T99:99:99.999Z'),
  fc.constantFrom('"', '\\', '\x01', '\x02', '\x030', '7', '$&'),
);

test('ids, times and text that looks like them come back exactly, repeated or not', () => {
  const text = fc.array(lookalike, { maxLength: 3 }).map(all => all.join(''));
  fc.assert(
    fc.property(fc.array(text), values => {
      const body = [values, Object.fromEntries(values.map(v => [v, v]))];
      const frame = { t: 'reply', callId: 1, status: 200, body } as const;
      expect(decodeServerFrame(encodeServerFrame(frame)).frame).toEqual(frame);
    }),
    { seed: 12, numRuns: 300 },
  );
});
