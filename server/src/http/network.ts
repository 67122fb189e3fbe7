import { createParamDecorator } from '@nestjs/common';
import type { FastifyRequest } from 'fastify';
import ipaddr from 'ipaddr.js';
import { requestOf } from './serve';

/** Where a request came from: an IPv4 address, or the /64 within which an IPv6 host can pick any. */
export function networkOf({ ip }: FastifyRequest): string {
  // Some proxies add the client's port.
  const bare = String(ip).replace(/^(?:\[(.+)\]|([\d.]+)):\d+$/, '$1$2');
  if (!ipaddr.isValid(bare)) {
    return 'unknown';
  }
  return ipaddr.process(bare).toByteArray().slice(0, 8).join('.');
}

export const Network = createParamDecorator((_: unknown, context) =>
  networkOf(requestOf(context)),
);
