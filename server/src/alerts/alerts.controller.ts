import { Controller } from '@nestjs/common';
import { routes, type InputOf, type Routes } from '@turnout/contract';
import type { OrgActor } from '../access/actor';
import { Caller, Input, Serve } from '../http/serve';
import { AlertsService } from './alerts.service';
import { MaydaysService } from './maydays.service';
import { ResponsesService } from './responses.service';
import { RollCallsService } from './roll-calls.service';

@Controller()
export class AlertsController {
  constructor(
    private readonly alerts: AlertsService,
    private readonly maydays: MaydaysService,
    private readonly responses: ResponsesService,
    private readonly rollCalls: RollCallsService,
  ) {}

  @Serve(routes.acknowledge)
  acknowledge(
    @Caller() actor: OrgActor,
    @Input() { body }: InputOf<Routes['acknowledge']>,
  ) {
    return this.responses.acknowledge(actor, body.messageId, body.answer);
  }

  @Serve(routes.confirmReached)
  confirmReached(
    @Caller() actor: OrgActor,
    @Input() { body }: InputOf<Routes['confirmReached']>,
  ) {
    return this.responses.confirmReached(actor, body.alertId);
  }

  @Serve(routes.getRoster)
  getRoster(
    @Caller() actor: OrgActor,
    @Input() { params }: InputOf<Routes['getRoster']>,
  ) {
    return this.alerts.roster(actor, params.id);
  }

  @Serve(routes.listAlerts)
  listAlerts(
    @Caller() actor: OrgActor,
    @Input() { query }: InputOf<Routes['listAlerts']>,
  ) {
    return this.alerts.page(actor, query);
  }

  @Serve(routes.endAlert)
  endAlert(
    @Caller() actor: OrgActor,
    @Input() { body }: InputOf<Routes['endAlert']>,
  ) {
    return this.alerts.end(actor, body.alertId);
  }

  @Serve(routes.raiseMayday)
  raiseMayday(
    @Caller() actor: OrgActor,
    @Input() { body }: InputOf<Routes['raiseMayday']>,
  ) {
    return this.maydays.raise(actor, body);
  }

  @Serve(routes.clearMayday)
  clearMayday(
    @Caller() actor: OrgActor,
    @Input() { body }: InputOf<Routes['clearMayday']>,
  ) {
    return this.maydays.clear(actor, body.clientId);
  }

  @Serve(routes.startRollCall)
  startRollCall(
    @Caller() actor: OrgActor,
    @Input() { body }: InputOf<Routes['startRollCall']>,
  ) {
    return this.rollCalls.start(actor, body);
  }
}
