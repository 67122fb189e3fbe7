import { Controller } from '@nestjs/common';
import { routes, type InputOf, type Routes } from '@turnout/contract';
import type { Actor, OrgActor } from '../access/actor';
import { Network } from '../http/network';
import { Caller, Input, Serve } from '../http/serve';
import { InvitesService } from './invites.service';
import { JoinService } from './join.service';

@Controller()
export class InvitesController {
  constructor(
    private readonly invites: InvitesService,
    private readonly joining: JoinService,
  ) {}

  @Serve(routes.createInvite)
  create(
    @Caller() admin: OrgActor,
    @Input() { body }: InputOf<Routes['createInvite']>,
  ) {
    return this.invites.create(admin, body);
  }

  @Serve(routes.listInvites)
  list(@Caller() admin: OrgActor) {
    return this.invites.list(admin.orgId);
  }

  @Serve(routes.revokeInvite)
  revoke(
    @Caller() admin: OrgActor,
    @Input() { params }: InputOf<Routes['revokeInvite']>,
  ) {
    return this.invites.revoke(admin, params.code);
  }

  @Serve(routes.previewInvite)
  preview(
    @Caller() { userId }: Actor,
    @Input() { body }: InputOf<Routes['previewInvite']>,
    @Network() network: string,
  ) {
    return this.joining.preview({ userId, code: body.code, network });
  }

  @Serve(routes.acceptInvite)
  accept(
    @Caller() { userId }: Actor,
    @Input() { body }: InputOf<Routes['acceptInvite']>,
    @Network() network: string,
  ) {
    return this.joining.accept({ userId, code: body.code, network });
  }
}
