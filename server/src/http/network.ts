import { createParamDecorator } from '@nestjs/common';
import type { FastifyRequest } from 'fastify';
import ipaddr from 'ipaddr.js';
import { getRequest } from './serve';

/**
 * Returns the client's IPv4 address or IPv6 /64 prefix, since an IPv6 host can use any
 * address in its /64.
 */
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
