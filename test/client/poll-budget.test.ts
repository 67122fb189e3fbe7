import { getNextBudgetBytes } from '@turnout/mobile/src/services/connection/poller';
import { expect, test } from 'vitest';

/** Returns the budget after `pollCount` full replies. */
function simulatePolls({ budgetBytes, bytesPerSec, roundTripMs, pollCount }) {
  for (let index = 0; index < pollCount; index++) {
    const durationMs = roundTripMs + (budgetBytes * 1000) / bytesPerSec;
    budgetBytes = getNextBudgetBytes(budgetBytes, durationMs);
  }
  return budgetBytes;
}

test('the poll budget falls to its minimum on a satellite link', () => {
  const link = { bytesPerSec: 300, roundTripMs: 1500 };
  expect(simulatePolls({ ...link, budgetBytes: 32_000, pollCount: 2 })).toBe(
    600,
  );
});

test('the poll budget grows to its maximum on a mobile link', () => {
  const link = { bytesPerSec: 200_000, roundTripMs: 150 };
  expect(simulatePolls({ ...link, budgetBytes: 600, pollCount: 2 })).toBe(
    32_000,
  );
});
