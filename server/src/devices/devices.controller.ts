import { Controller } from '@nestjs/common';
import { routes, type InputOf, type Routes } from '@turnout/contract';
import type { Actor } from '../access/actor';
import { Caller, Input, Serve } from '../http/serve';
import { DevicesService } from './devices.service';

@Controller()
export class DevicesController {
  constructor(private readonly devices: DevicesService) {}

  @Serve(routes.listDevices)
  async list(@Caller() actor: Actor) {
    return { devices: await this.devices.list(actor) };
  }

  @Serve(routes.signOut)
  signOut(@Input() { body }: InputOf<Routes['signOut']>) {
    return this.devices.signOut(body.refreshToken);
  }

  @Serve(routes.signOutDevice)
  signOutRemotely(
    @Caller() actor: Actor,
    @Input() { params }: InputOf<Routes['signOutDevice']>,
  ) {
    return this.devices.signOutRemotely(actor, params.id);
  }
}
