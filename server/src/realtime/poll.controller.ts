import { Controller, Res } from '@nestjs/common';
import { routes, type InputOf, type Routes } from '@turnout/contract';
import type { FastifyReply } from 'fastify';
import type { Actor } from '../access/actor';
import { Caller, Input, Serve } from '../http/serve';
import { PollService } from './poll.service';

@Controller()
export class PollController {
  constructor(private readonly polls: PollService) {}

  @Serve(routes.poll)
  poll(
    @Caller() actor: Actor,
    @Input() { body }: InputOf<Routes['poll']>,
    @Res({ passthrough: true }) response: FastifyReply,
  ) {
    const abortController = new AbortController();
    response.raw.once('close', () => abortController.abort());
    return this.polls.poll(actor, body, abortController);
  }
}
