import { Controller } from '@nestjs/common';
import { routes, type InputOf, type Routes } from '@turnout/contract';
import type { Actor, OrgActor } from '../access/actor';
import { Caller, Input, Serve } from '../http/serve';
import { OrgsService } from './orgs.service';

@Controller()
export class OrgsController {
  constructor(private readonly orgs: OrgsService) {}

  @Serve(routes.createOrg)
  create(
    @Caller() actor: Actor,
    @Input() { body }: InputOf<Routes['createOrg']>,
  ) {
    return this.orgs.create(actor, body);
  }

  @Serve(routes.getOrg)
  read(@Caller() actor: OrgActor) {
    return this.orgs.read(actor.orgId);
  }

  @Serve(routes.renameOrg)
  rename(
    @Caller() admin: OrgActor,
    @Input() { body }: InputOf<Routes['renameOrg']>,
  ) {
    return this.orgs.rename(admin, body.name);
  }

  @Serve(routes.updatePolicy)
  updatePolicy(
    @Caller() admin: OrgActor,
    @Input() { body }: InputOf<Routes['updatePolicy']>,
  ) {
    return this.orgs.updatePolicy(admin, body);
  }
}
