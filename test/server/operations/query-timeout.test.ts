import { readSettings } from '@turnout/server';
import { connect } from '@turnout/server/src/database/connect';
import { isDatabaseOutage } from '@turnout/server/src/database/errors';
import { createLog } from '@turnout/server/src/logging/log';
import { afterEach, expect, it, onTestFinished, vi } from 'vitest';
import { planInstance } from '../../support/deployment';

afterEach(() => vi.useRealTimers());

it('discards the connection of a transaction whose query timed out', async () => {
  const { instance, release } = await planInstance({}, {});
  onTestFinished(release);
  const settings = readSettings(instance.env);
  const db = await connect(settings, createLog(settings));
  onTestFinished(() => db.$client.end());

  const transaction = db.transaction(async tx => {
    vi.useFakeTimers({
      toFake: ['setTimeout', 'clearTimeout'],
    }).setTimerTickMode('nextTimerAsync');
    await tx.execute('select pg_sleep(3600)');
  });

  await expect(transaction).rejects.toSatisfy(isDatabaseOutage);
  expect(db.$client.totalCount).toBe(0);
});
