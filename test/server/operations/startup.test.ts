import { postgresUrl, query } from '@turnout/dev/src/database';
import { range } from 'es-toolkit';
import { fileURLToPath } from 'node:url';
import { afterEach, beforeEach, expect, it } from 'vitest';
import { apiOf } from '../../support/api';
import {
  createDeployment,
  type Deployment,
  type Env,
} from '../../support/deployment';
import { startServer } from '../../support/server';

let deployment: Deployment;
beforeEach(async () => {
  deployment = await createDeployment();
});
afterEach(() => deployment.remove());

const startInstance = (env: Env = {}) =>
  startServer(env, { beside: { deployment } });

it('lets several instances migrate an empty database concurrently', async () => {
  const instances = await Promise.all(range(3).map(() => startInstance()));

  const responses = await Promise.all(
    instances.map(instance => apiOf(instance).fetch('/health')),
  );
  await Promise.all(instances.map(instance => instance.stop()));
  expect(responses.map(({ status }) => status)).toEqual([200, 200, 200]);
});

it('rejects a database that a newer version migrated', async () => {
  await (await startInstance()).stop();
  await deployment.database.query(`
    insert into drizzle.__drizzle_migrations (hash, created_at)
    select 'newer', max(created_at) + 1 from drizzle.__drizzle_migrations`);

  await expect(startInstance()).rejects.toThrow('migrated by a newer version');
});

it('rejects a database whose encoding is not UTF8', async () => {
  const { database } = deployment;
  await database.drop();
  await query(
    postgresUrl(),
    `create database ${database.name} template template0 encoding 'LATIN1' locale 'C'`,
  );

  await expect(startInstance()).rejects.toThrow('has encoding LATIN1');
});

it('rejects a MEDIA_DIR that cannot be created', async () => {
  const pathUnderFile = `${fileURLToPath(import.meta.url)}/media`;

  await expect(startInstance({ MEDIA_DIR: pathUnderFile })).rejects.toThrow(
    'MEDIA_DIR must be a writable directory',
  );
});
