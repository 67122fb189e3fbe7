import { Controller, Req } from '@nestjs/common';
import { routes, type InputOf, type Routes } from '@turnout/contract';
import type { FastifyRequest } from 'fastify';
import type { Actor } from '../access/actor';
import { getOrgIdHeader } from '../http/headers';
import { Network } from '../http/network';
import { Caller, Input, Serve } from '../http/serve';
import { AlertPhoneService } from './alert-phone.service';
import { DeletionService } from './deletion.service';
import { ProfileService } from './profile.service';

@Controller()
export class AccountsController {
  constructor(
    private readonly profile: ProfileService,
    private readonly phone: AlertPhoneService,
    private readonly deletion: DeletionService,
  ) {}

  @Serve(routes.getMe)
  read(@Caller() actor: Actor) {
    return this.profile.read(actor.userId);
  }

  @Serve(routes.updateMe)
  update(
    @Caller() actor: Actor,
    @Input() { body }: InputOf<Routes['updateMe']>,
    @Req() request: FastifyRequest,
  ) {
    return this.profile.update(actor, getOrgIdHeader(request), body);
  }

  @Serve(routes.deleteMe)
  delete(@Caller() actor: Actor) {
    return this.deletion.delete(actor.userId);
  }

  @Serve(routes.getServerInfo)
  serverInfo(@Caller() actor: Actor) {
    return this.profile.readServerInfo(actor.userId);
  }

  @Serve(routes.requestPhoneCode)
  requestPhoneCode(
    @Caller() actor: Actor,
    @Input() { body }: InputOf<Routes['requestPhoneCode']>,
    @Network() network: string,
  ) {
    return this.phone.requestCode(actor, body.phone, network);
  }

  @Serve(routes.setPhone)
  setPhone(
    @Caller() actor: Actor,
    @Input() { body }: InputOf<Routes['setPhone']>,
  ) {
    return this.phone.confirm(actor, body.phone, body.code);
  }

  @Serve(routes.removePhone)
  removePhone(@Caller() actor: Actor) {
    return this.phone.remove(actor);
  }
}
