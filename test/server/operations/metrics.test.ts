import { afterAll, expect, it } from 'vitest';
import { createOrg } from '../../support/api';
import { findFreePort } from '../../support/deployment';
import { startServer } from '../../support/server';

const metricsPort = await findFreePort();
const server = await startServer({ METRICS_PORT: String(metricsPort) });
afterAll(server.stop);
const { admin } = await createOrg(server);

it.each([
  'turnout_http_request_seconds_count{method="POST",route="/orgs",status="200"} 1',
  'turnout_deliveries_total{channel="mail",outcome="sent"} 1',
  'turnout_database_connections{state="waiting"}',
  'turnout_sockets 0',
])('serves %s on METRICS_PORT', async sample => {
  const response = await fetch(`http://127.0.0.1:${metricsPort}/metrics`);

  expect(await response.text()).toContain(sample);
});

it('serves no metrics on the public port', async () => {
  expect((await admin.fetch('/metrics')).status).toBe(404);
});
