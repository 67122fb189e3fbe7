import 'reflect-metadata';
import { NestFactory } from '@nestjs/core';
import {
  FastifyAdapter,
  type NestFastifyApplication,
} from '@nestjs/platform-fastify';
import { once } from 'es-toolkit';
import type { AddressInfo } from 'node:net';
import { AppModule } from './app.module';
import { connect } from './database/connect';
import { trackConnections } from './http/connections';
import { createExceptionFilter } from './http/errors';
import { createTransport } from './http/transport';
import { createLog, forNest, type Log } from './logging/log';
import { ensureMediaDirectory } from './settings/media-directory';
import type { Settings } from './settings/settings';
import { serveWebApp } from './site/web-app';

export interface RunningServer {
  app: NestFastifyApplication;
  port: number;
  /** Lets requests under way finish, for ten seconds at most. */
  close(): Promise<void>;
}

const drainTimeoutMs = 10_000;

/** Migrates the database, then builds the server and starts it listening. */
export async function createServer(
  settings: Settings,
  log: Log = createLog(settings),
): Promise<RunningServer> {
  await ensureMediaDirectory(settings);
  const http = await createTransport(settings, log);
  const { drainConnections } = trackConnections(http.server);
  await serveWebApp(http, settings);

  const db = await connect(settings, log);
  const app = await NestFactory.create<NestFastifyApplication>(
    AppModule.on({ settings, log, db }),
    new FastifyAdapter(http),
    // Use only Fastify's built-in JSON parser.
    { logger: forNest(log), abortOnError: false, bodyParser: false },
  );
  app.useGlobalFilters(createExceptionFilter(log));

  const close = once(async () => {
    await drainConnections(app.close(), drainTimeoutMs);
    await db.$client.end();
  });

  await app
    .listen({
      port: settings.PORT,
      host: settings.HOST,
      // After a restart the default of 511 overflows, and TCP then backs off for minutes.
      backlog: settings.MAX_SOCKETS,
    })
    .catch(async (error: unknown) => {
      await close();
      throw error;
    });
  const { port } = http.server.address() as AddressInfo;
  log.info(
    { host: settings.HOST, port, publicUrl: settings.PUBLIC_URL },
    'Turnout is listening',
  );
  return { app, port, close };
}
