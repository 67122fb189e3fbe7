import type { FastifyRequest } from 'fastify';

export const bearerOf = ({ headers }: FastifyRequest): string =>
  /^bearer +(\S+)$/i.exec(headers.authorization ?? '')?.[1] ?? '';

export const orgIdOf = ({ headers }: FastifyRequest): string | undefined =>
  headers['x-org-id']?.toString().toLowerCase();
