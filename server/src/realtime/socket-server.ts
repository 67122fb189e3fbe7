import {
  Injectable,
  type OnModuleDestroy,
  type OnModuleInit,
} from '@nestjs/common';
import { HttpAdapterHost } from '@nestjs/core';
import { closeCodes, limits, socketPath } from '@turnout/contract';
import type { Server } from 'node:http';
import { Gauge } from 'prom-client';
import { WebSocketServer, type WebSocket } from 'ws';
import { Gate } from '../access/gate';
import { Bus } from '../events/bus';
import { Log } from '../logging/log';
import { Metrics } from '../metrics/metrics';
import { PositionsService } from '../positions/positions.service';
import { Settings } from '../settings/settings';
import { Connection, type ConnectionServices } from './connection';
import { HandshakeQueue } from './handshake-queue';
import { Sessions } from './sessions';
import { SocketCalls } from './socket-calls';

const sweepIntervalMs = 2500;
const closeTimeoutMs = 1000;

/** Accepts the WebSocket on the HTTP server's port. */
@Injectable()
export class SocketServer
  implements ConnectionServices, OnModuleInit, OnModuleDestroy
{
  readonly handshakes = new HandshakeQueue();
  private readonly connections = new Map<WebSocket, Connection>();
  private readonly server = new WebSocketServer({
    noServer: true,
    path: socketPath,
    maxPayload: limits.clientFrameBytes,
  });
  private timer?: NodeJS.Timeout;

  constructor(
    private readonly http: HttpAdapterHost,
    private readonly settings: Settings,
    readonly gate: Gate,
    readonly sessions: Sessions,
    readonly calls: SocketCalls,
    readonly positions: PositionsService,
    readonly bus: Bus,
    readonly log: Log,
    metrics: Metrics,
  ) {
    const gauge: Gauge = new Gauge({
      name: 'turnout_sockets',
      help: 'Open WebSockets',
      registers: [metrics],
      collect: () => gauge.set(this.connections.size),
    });
  }

  onModuleInit() {
    const http = this.http.httpAdapter.getHttpServer() as Server;
    http.on('upgrade', (request, stream, head) =>
      this.server.handleUpgrade(request, stream, head, socket =>
        this.accept(socket),
      ),
    );
    this.timer = setInterval(() => {
      const now = performance.now();
      this.connections.forEach(connection => connection.closeIfSilent(now));
    }, sweepIntervalMs).unref();
  }

  async onModuleDestroy() {
    clearInterval(this.timer);
    const allClosed = new Promise(resolve => this.server.close(resolve));
    this.connections.forEach(one => one.close(closeCodes.restarting));
    const terminateTimer = setTimeout(
      () => this.server.clients.forEach(socket => socket.terminate()),
      closeTimeoutMs,
    );
    await allClosed;
    clearTimeout(terminateTimer);
  }

  private accept(socket: WebSocket) {
    this.connections.set(socket, new Connection(socket, this));
    socket.on('close', () => this.connections.delete(socket));
    if (this.connections.size > this.settings.MAX_SOCKETS) {
      this.closeOldestUnauthenticated();
    }
  }

  /** That is the new socket itself, unless an older one has not signed in. */
  private closeOldestUnauthenticated() {
    for (const [socket, connection] of this.connections) {
      if (!connection.isSignedIn) {
        this.connections.delete(socket);
        return connection.close(closeCodes.overloaded);
      }
    }
  }
}
