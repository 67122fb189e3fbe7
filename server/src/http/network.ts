import { createParamDecorator } from '@nestjs/common';
import type { FastifyRequest } from 'fastify';
import ipaddr from 'ipaddr.js';
import { getRequest } from './serve';

/** Where a request came from: an IPv4 address, or the /64 within which an IPv6 host can pick any. */
export function getClientNetwork({ ip }: FastifyRequest): string {
  // Some proxies add the client's port.
  const address = String(ip).replace(/^(?:\[(.+)\]|([\d.]+)):\d+$/, '$1$2');
  if (!ipaddr.isValid(address)) {
    return 'unknown';
  }
  return ipaddr.process(address).toByteArray().slice(0, 8).join('.');
}

export const Network = createParamDecorator((_: unknown, context) =>
  getClientNetwork(getRequest(context)),
);
