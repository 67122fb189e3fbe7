import type { FastifyRequest } from 'fastify';

export const getBearerToken = ({ headers }: FastifyRequest): string =>
  /^bearer +(\S+)$/i.exec(headers.authorization ?? '')?.[1] ?? '';

export const getOrgIdHeader = ({
  headers,
}: FastifyRequest): string | undefined =>
  headers['x-org-id']?.toString().toLowerCase();

// Kept short: at 2.4 kbit/s every 300 bytes of headers cost a second.
export const apiHeaders = {
  'strict-transport-security': 'max-age=31536000',
  'content-security-policy': "default-src 'none';frame-ancestors 'none'",
  'x-content-type-options': 'nosniff',
  'cache-control': 'no-store',
};
