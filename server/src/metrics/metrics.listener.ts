import {
  Injectable,
  type OnApplicationShutdown,
  type OnModuleInit,
} from '@nestjs/common';
import { HttpAdapterHost } from '@nestjs/core';
import { fastify, type FastifyInstance } from 'fastify';
import { collectDefaultMetrics, Gauge, Histogram } from 'prom-client';
import { Database } from '../database/database';
import { Settings } from '../settings/settings';
import { Metrics } from './metrics';

/** Serves the metrics on a port of their own, so that nothing public leads to them. */
@Injectable()
export class MetricsListener implements OnModuleInit, OnApplicationShutdown {
  private listener?: FastifyInstance;

  constructor(
    private readonly metrics: Metrics,
    private readonly settings: Settings,
    private readonly db: Database,
    private readonly http: HttpAdapterHost,
  ) {}

  async onModuleInit() {
    const { METRICS_HOST: host, METRICS_PORT: port } = this.settings;
    if (port === undefined) {
      return;
    }
    collectDefaultMetrics({ register: this.metrics });
    this.measureRequests();
    this.measurePool();
    this.listener = fastify().get('/metrics', async (_, reply) =>
      reply.type(this.metrics.contentType).send(await this.metrics.metrics()),
    );
    await this.listener.listen({ host, port });
  }

  async onApplicationShutdown() {
    await this.listener?.close();
  }

  private measureRequests() {
    const seconds = new Histogram({
      name: 'turnout_http_request_seconds',
      help: 'Time to answer a request',
      labelNames: ['method', 'route', 'status'],
      buckets: [0.005, 0.025, 0.1, 0.5, 2, 10],
      registers: [this.metrics],
    });
    this.http.httpAdapter
      .getInstance<FastifyInstance>()
      .addHook('onResponse', async ({ method, routeOptions }, reply) =>
        seconds.observe(
          {
            method,
            route: routeOptions.url ?? 'none',
            status: reply.statusCode,
          },
          reply.elapsedTime / 1000,
        ),
      );
  }

  private measurePool() {
    const pool = this.db.$client;
    const connections: Gauge<'state'> = new Gauge({
      name: 'turnout_database_connections',
      help: 'Pooled connections, and queries that wait for one',
      labelNames: ['state'],
      registers: [this.metrics],
      collect() {
        connections.set({ state: 'idle' }, pool.idleCount);
        connections.set({ state: 'busy' }, pool.totalCount - pool.idleCount);
        connections.set({ state: 'waiting' }, pool.waitingCount);
      },
    });
  }
}
