import { Injectable, type OnModuleInit } from '@nestjs/common';
import { DiscoveryService, MetadataScanner } from '@nestjs/core';
import {
  routes,
  type ClientFrame,
  type Route,
  type ServerFrame,
} from '@turnout/contract';
import type { Actor } from '../access/actor';
import { Gate } from '../access/gate';
import { parseInput } from '../http/input';
import { notFound } from '../http/refusal';
import { getRoute, getSuccessStatus } from '../http/serve';
import { toRefusal } from '../http/to-refusal';
import { RequestLimiter } from '../limits/request-limiter';
import { Log } from '../logging/log';

type Call = Extract<ClientFrame, { t: 'call' }>;
type Handler = (actor: Actor, input: unknown) => unknown;

/** Answers a call on the socket with the very controller method that serves it over HTTP. */
@Injectable()
export class SocketCalls implements OnModuleInit {
  private readonly handlers = new Map<Route, Handler>();

  constructor(
    private readonly discovery: DiscoveryService,
    private readonly scanner: MetadataScanner,
    private readonly gate: Gate,
    private readonly limiter: RequestLimiter,
    private readonly log: Log,
  ) {}

  onModuleInit() {
    for (const wrapper of this.discovery.getControllers()) {
      const controller = wrapper.instance as Record<string, Handler>;
      const prototype = Reflect.getPrototypeOf(controller);
      for (const name of this.scanner.getAllMethodNames(prototype)) {
        const method = controller[name];
        const route = method && getRoute(method);
        if (route) {
          this.handlers.set(route, method.bind(controller));
        }
      }
    }
  }

  async answer(deviceId: string, call: Call): Promise<ServerFrame> {
    const route: Route = routes[call.route];
    const reply = { t: 'reply', callId: call.callId } as const;
    try {
      const handler = this.handlers.get(route);
      if (!handler) {
        throw notFound('route');
      }
      await this.limiter.consume(deviceId);
      const actor = await this.gate.admit(route.who, deviceId, call.orgId);
      const body = await handler(actor, parseInput(route, call));
      return { ...reply, status: getSuccessStatus(route), body };
    } catch (err) {
      const { status, body } = toRefusal(err);
      if (status === 500) {
        this.log.error({ err, route: call.route }, 'A socket call failed');
      }
      return { ...reply, status, body };
    }
  }
}
