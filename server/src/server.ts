import 'reflect-metadata';
import { NestFactory } from '@nestjs/core';
import {
  FastifyAdapter,
  type NestFastifyApplication,
} from '@nestjs/platform-fastify';
import type { AddressInfo } from 'node:net';
import { AppModule } from './app.module';
import { connect } from './database/connect';
import { RefusalFilter } from './http/refusal.filter';
import { createLog, forNest } from './logging/log';
import type { Settings } from './settings/settings';

export interface RunningServer {
  app: NestFastifyApplication;
  port: number;
  close(): Promise<void>;
}

/** Migrates the database, then builds the server and starts it listening. */
export async function createServer(settings: Settings): Promise<RunningServer> {
  const log = createLog(settings);
  const db = await connect(settings, log);
  const app = await NestFactory.create<NestFastifyApplication>(
    AppModule.on({ settings, log, db }),
    new FastifyAdapter({ forceCloseConnections: true }),
    { logger: forNest(log), abortOnError: false },
  );
  app.useGlobalFilters(new RefusalFilter(log));
  await app.listen(settings.PORT, settings.HOST);

  const { port } = app.getHttpServer().address() as AddressInfo;
  log.info({ host: settings.HOST, port }, 'Turnout is listening');
  return { app, port, close: () => app.close() };
}
