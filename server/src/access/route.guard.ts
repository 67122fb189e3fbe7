import {
  Injectable,
  type CanActivate,
  type ExecutionContext,
} from '@nestjs/common';
import { TokenService } from '../auth/token.service';
import { bearerOf, orgIdOf } from '../http/headers';
import { Refusal } from '../http/refusal';
import { requestOf, routeOf } from '../http/serve';
import { Gate } from './gate';

/** Guards every controller. A handler that names no route is closed to everyone. */
@Injectable()
export class RouteGuard implements CanActivate {
  constructor(
    private readonly gate: Gate,
    private readonly tokens: TokenService,
  ) {}

  async canActivate(context: ExecutionContext): Promise<boolean> {
    const route = routeOf(context.getHandler());
    if (!route) {
      throw new Refusal(403, 'forbidden', 'Nobody may call this.');
    }
    if (route.who !== 'anyone') {
      const request = requestOf(context);
      const deviceId = await this.tokens.readAccess(bearerOf(request));
      request.actor = await this.gate.admit(
        route.who,
        deviceId,
        orgIdOf(request),
      );
    }
    return true;
  }
}
