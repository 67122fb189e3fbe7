import {
  Catch,
  type ArgumentsHost,
  type ExceptionFilter,
} from '@nestjs/common';
import type { FastifyReply } from 'fastify';
import { Log } from '../logging/log';
import { toRefusal } from './to-refusal';

/** Answers every error as `{reason, message}`. */
@Catch()
export class RefusalFilter implements ExceptionFilter {
  constructor(private readonly log: Log) {}

  catch(error: unknown, host: ArgumentsHost) {
    this.answer(error, host.switchToHttp().getResponse<FastifyReply>());
  }

  answer(error: unknown, reply: FastifyReply) {
    const refusal = toRefusal(error);
    if (refusal.status >= 500 && refusal !== error) {
      const { method, routeOptions } = reply.request;
      this.log.error(
        { err: error, method, route: routeOptions.url },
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
      .header('cache-control', 'no-store')
      .type('application/json')
      .send(refusal.body);
  }
}
