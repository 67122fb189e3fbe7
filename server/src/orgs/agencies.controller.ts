import { Controller } from '@nestjs/common';
import { routes, type InputOf, type Routes } from '@turnout/contract';
import type { OrgActor } from '../access/actor';
import { Caller, Input, Serve } from '../http/serve';
import { AgenciesService } from './agencies.service';

@Controller()
export class AgenciesController {
  constructor(private readonly agencies: AgenciesService) {}

  @Serve(routes.listAgencies)
  async list(@Caller() actor: OrgActor) {
    return { agencies: await this.agencies.list(actor.orgId) };
  }

  @Serve(routes.createAgency)
  create(
    @Caller() admin: OrgActor,
    @Input() { body }: InputOf<Routes['createAgency']>,
  ) {
    return this.agencies.create(admin, body);
  }

  @Serve(routes.updateAgency)
  update(
    @Caller() admin: OrgActor,
    @Input() { params, body }: InputOf<Routes['updateAgency']>,
  ) {
    return this.agencies.update(admin, params.id, body);
  }

  @Serve(routes.deleteAgency)
  delete(
    @Caller() admin: OrgActor,
    @Input() { params }: InputOf<Routes['deleteAgency']>,
  ) {
    return this.agencies.delete(admin, params.id);
  }
}
