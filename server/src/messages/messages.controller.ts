import { Controller } from '@nestjs/common';
import { routes, type InputOf, type Routes } from '@turnout/contract';
import type { OrgActor } from '../access/actor';
import { Caller, Input, Serve } from '../http/serve';
import { MessagesService } from './messages.service';

@Controller()
export class MessagesController {
  constructor(private readonly messages: MessagesService) {}

  @Serve(routes.sendMessage)
  sendMessage(
    @Caller() actor: OrgActor,
    @Input() { body }: InputOf<Routes['sendMessage']>,
  ) {
    return this.messages.send(actor, body);
  }

  @Serve(routes.listMessages)
  listMessages(
    @Caller() actor: OrgActor,
    @Input() { params, query }: InputOf<Routes['listMessages']>,
  ) {
    return this.messages.page(actor, params.id, query);
  }
}
