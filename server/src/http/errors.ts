import type { ExceptionFilter } from '@nestjs/common';
import type { FastifyReply, FastifyRequest } from 'fastify';
import type { Log } from '../logging/log';
import { apiHeaders } from './headers';
import { toRefusal } from './to-refusal';

/** Serializes every error as `{reason, message}`, and logs unexpected 5xx errors. */
export const createErrorHandler =
  (log: Log) =>
  (error: unknown, request: FastifyRequest, reply: FastifyReply) => {
    const refusal = toRefusal(error);
    if (refusal.status >= 500 && refusal !== error) {
      // Log the route pattern: the request path can contain an invite code.
      const route = request.routeOptions.url;
      log.error(
        { err: error, method: request.method, route },
        'A request failed',
      );
    }
    if (reply.raw.headersSent) {
      reply.raw.destroy();
      return;
    }
    if (refusal.retryAfterSec) {
      reply.header('retry-after', refusal.retryAfterSec);
    }
    reply
      .status(refusal.status)
      .removeHeader('content-disposition')
      .headers(apiHeaders)
      .type('application/json')
      .send(refusal.body);
  };

export const createExceptionFilter = (log: Log): ExceptionFilter => ({
  catch(error: unknown, host) {
    const http = host.switchToHttp();
    createErrorHandler(log)(error, http.getRequest(), http.getResponse());
  },
});
