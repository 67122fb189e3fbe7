import { Controller } from '@nestjs/common';
import { routes, type InputOf, type Routes } from '@turnout/contract';
import type { OrgActor } from '../access/actor';
import { Database } from '../database/database';
import { readDuty } from '../duty/duty.queries';
import { Caller, Input, Serve } from '../http/serve';
import { requireTrackedDevice } from './fix-checks';
import { PositionsService } from './positions.service';

@Controller()
export class PositionsController {
  constructor(
    private readonly db: Database,
    private readonly positions: PositionsService,
  ) {}

  /** A fix that is older than the stored one is ignored without an error. */
  @Serve(routes.reportFix)
  async reportFix(
    @Caller() actor: OrgActor,
    @Input() { body }: InputOf<Routes['reportFix']>,
  ) {
    if (await this.positions.report(actor, actor.orgId, body)) {
      return;
    }
    const duty = await readDuty(this.db, actor.orgId, actor.userId);
    requireTrackedDevice(duty, actor.deviceId);
  }
}
