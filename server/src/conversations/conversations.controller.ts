import { Controller } from '@nestjs/common';
import { routes, type InputOf, type Routes } from '@turnout/contract';
import type { OrgActor } from '../access/actor';
import { Caller, Input, Serve } from '../http/serve';
import { ConversationsService } from './conversations.service';
import { GroupsService } from './groups.service';
import { MarksService } from './marks.service';

@Controller()
export class ConversationsController {
  constructor(
    private readonly conversations: ConversationsService,
    private readonly groups: GroupsService,
    private readonly marks: MarksService,
  ) {}

  @Serve(routes.openConversation)
  openConversation(
    @Caller() actor: OrgActor,
    @Input() { body }: InputOf<Routes['openConversation']>,
  ) {
    return this.conversations.open(actor, body);
  }

  @Serve(routes.listConversations)
  async listConversations(@Caller() actor: OrgActor) {
    return { conversations: await this.conversations.list(actor) };
  }

  @Serve(routes.renameGroup)
  renameGroup(
    @Caller() actor: OrgActor,
    @Input() { params, body }: InputOf<Routes['renameGroup']>,
  ) {
    return this.groups.rename(actor, params.id, body.title);
  }

  @Serve(routes.addToGroup)
  addToGroup(
    @Caller() actor: OrgActor,
    @Input() { params, body }: InputOf<Routes['addToGroup']>,
  ) {
    return this.groups.add(actor, params.id, body.memberIds);
  }

  @Serve(routes.leaveGroup)
  leaveGroup(
    @Caller() actor: OrgActor,
    @Input() { params }: InputOf<Routes['leaveGroup']>,
  ) {
    return this.groups.leave(actor, params.id);
  }

  @Serve(routes.listReceipts)
  listReceipts(
    @Caller() actor: OrgActor,
    @Input() { params }: InputOf<Routes['listReceipts']>,
  ) {
    return this.marks.listReceipts(actor, params.id);
  }

  @Serve(routes.markRead)
  markRead(
    @Caller() actor: OrgActor,
    @Input() { body }: InputOf<Routes['markRead']>,
  ) {
    return this.marks.markRead(actor, body);
  }

  @Serve(routes.setMuted)
  setMuted(
    @Caller() actor: OrgActor,
    @Input() { body }: InputOf<Routes['setMuted']>,
  ) {
    return this.marks.setMuted(actor, body.conversationId, body.muted);
  }
}
