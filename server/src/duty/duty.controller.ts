import { Controller } from '@nestjs/common';
import { routes, type InputOf, type Routes } from '@turnout/contract';
import type { OrgActor } from '../access/actor';
import { Database } from '../database/database';
import { Caller, Input, Serve } from '../http/serve';
import { readUnits } from './duty.queries';
import { DutyService } from './duty.service';

@Controller()
export class DutyController {
  constructor(
    private readonly db: Database,
    private readonly duty: DutyService,
  ) {}

  @Serve(routes.setDuty)
  setDuty(
    @Caller() actor: OrgActor,
    @Input() { body }: InputOf<Routes['setDuty']>,
  ) {
    return this.duty.set(actor, body);
  }

  @Serve(routes.setStatus)
  setStatus(
    @Caller() actor: OrgActor,
    @Input() { body }: InputOf<Routes['setStatus']>,
  ) {
    return this.duty.setStatus(actor, body);
  }

  @Serve(routes.endMemberDuty)
  endMemberDuty(
    @Caller() actor: OrgActor,
    @Input() { params }: InputOf<Routes['endMemberDuty']>,
  ) {
    return this.duty.endForMember(actor, params.userId);
  }

  @Serve(routes.listUnits)
  async listUnits(@Caller() actor: OrgActor) {
    return { units: await readUnits(this.db, actor.orgId) };
  }
}
