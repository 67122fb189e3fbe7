import {
  askingConfirmation,
  decodeClientFrame,
  decodeServerFrame,
  encodeClientFrame,
  encodeServerFrame,
  limits,
  maxFixBytes,
} from '@turnout/contract';
import fc from 'fast-check';
import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';

const seeded = { seed: 11, numRuns: 200 };
const within = (min, max) => fc.double({ min, max, noNaN: true });
const anyFix = fc.record({
  slot: fc.nat(1_000_000),
  lat: within(-90, 90),
  lng: within(-180, 180),
  accuracyM: within(0, limits.accuracyM),
  headingDeg: fc.option(within(0, 360)),
  speedMps: fc.option(within(0, limits.speedMps)),
  at: fc.integer({ min: 1.8e12, max: 1.8e12 + 1e9 }),
});

test('a batch of fixes comes back to within a metre, in a bounded number of bytes', () => {
  fc.assert(
    fc.property(fc.array(anyFix), fixes => {
      const bytes = encodeServerFrame({ t: 'positions', watchId: 5, fixes });
      const { frame } = decodeServerFrame(bytes);
      expect(bytes.length).toBeLessThanOrEqual(10 + fixes.length * maxFixBytes);
      expect(frame.fixes).toHaveLength(fixes.length);
      fixes.forEach((fix, n) => {
        const back = frame.fixes[n];
        expect(back).toMatchObject({ slot: fix.slot, at: fix.at });
        for (const [field, error] of Object.entries({
          lat: 6e-6,
          lng: 6e-6,
          accuracyM: 1,
          headingDeg: 1.5,
          speedMps: 0.25,
        })) {
          expect(back[field] === null).toBe(fix[field] === null);
          expect(Math.abs(back[field] - fix[field])).toBeLessThanOrEqual(error);
        }
      });
    }),
    seeded,
  );
});

test('any text survives the socket, and asking for a confirmation leaves the shared buffer alone', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary' }), text => {
      const frame = { t: 'reply', callId: 1, status: 200, body: { text } };
      const bytes = encodeServerFrame(frame);
      expect(decodeServerFrame(askingConfirmation(bytes))).toEqual({
        frame,
        confirm: true,
      });
      expect(decodeServerFrame(bytes)).toEqual({ frame, confirm: false });
    }),
    seeded,
  );
});

test('a client frame that inflates past the limit is refused', () => {
  const call = body =>
    encodeClientFrame({
      t: 'call',
      callId: 1,
      route: 'sendMessage',
      orgId: randomUUID(),
      body,
    });
  expect(decodeClientFrame(call('a'.repeat(16_000))).body).toHaveLength(16_000);
  expect(() =>
    decodeClientFrame(call('a'.repeat(limits.clientFrameBytes))),
  ).toThrow();
});
