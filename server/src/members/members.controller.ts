import { Controller } from '@nestjs/common';
import { routes, type InputOf, type Routes } from '@turnout/contract';
import type { OrgActor } from '../access/actor';
import { Caller, Input, Serve } from '../http/serve';
import { MembersService } from './members.service';

@Controller()
export class MembersController {
  constructor(private readonly members: MembersService) {}

  @Serve(routes.listMembers)
  list(@Caller() admin: OrgActor) {
    return this.members.list(admin.orgId);
  }

  @Serve(routes.updateMember)
  update(
    @Caller() admin: OrgActor,
    @Input() { params, body }: InputOf<Routes['updateMember']>,
  ) {
    return this.members.update(admin, params.userId, body);
  }

  @Serve(routes.removeMember)
  remove(
    @Caller() admin: OrgActor,
    @Input() { params }: InputOf<Routes['removeMember']>,
  ) {
    return this.members.remove(admin, params.userId);
  }

  @Serve(routes.leaveOrg)
  leave(@Caller() actor: OrgActor) {
    return this.members.leave(actor);
  }
}
