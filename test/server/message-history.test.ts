import { limits } from '@turnout/contract';
import { afterAll, expect, test } from 'vitest';
import { createOrg } from '../support/api';
import { byId, openGroup } from '../support/comms';
import { startServer } from '../support/server';

const server = await startServer();
afterAll(server.stop);

async function countMessageRowsRead() {
  const [{ row_count }] = await server.database.query(
    `select (seq_tup_read + idx_tup_fetch)::int as row_count
     from pg_stat_user_tables where relname = 'messages'`,
  );
  return row_count;
}

test('a page of history reads about one page of rows when the table has no statistics', async () => {
  const { admin } = await createOrg(server);
  const group = await openGroup(admin, []);
  await server.database.query(
    'alter table messages set (autovacuum_enabled = off)',
  );
  await server.database.query(
    `insert into messages (org_id, conversation_id, sender_id, client_id, device_id, kind, text,
       critical, lane, seq, place, created_at, sent_at, device_time)
     select $1, $2, $3, gen_random_uuid(), $3, 'text', n, false, 2, n, n, at, at, at
     from generate_series(1, 2000) n, to_timestamp(n) at`,
    [admin.orgId, group.id, admin.userId],
  );

  await admin.call('listMessages', byId(group));

  // A connection flushes its counters when it closes.
  await server.restart();
  await expect.poll(countMessageRowsRead).toBeGreaterThan(limits.pageSize);
  expect(await countMessageRowsRead()).toBeLessThan(2 * limits.pageSize);
});
