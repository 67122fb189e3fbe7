import {
  Injectable,
  type CanActivate,
  type ExecutionContext,
} from '@nestjs/common';
import { TokenService } from '../auth/token.service';
import { bearerOf, orgIdOf } from '../http/headers';
import { networkOf } from '../http/network';
import { Refusal } from '../http/refusal';
import { requestOf, routeOf } from '../http/serve';
import { RequestLimiter } from '../limits/request-limiter';
import { Gate } from './gate';

/** Guards every controller. A handler that names no route is closed to everyone. */
@Injectable()
export class RouteGuard implements CanActivate {
  constructor(
    private readonly gate: Gate,
    private readonly tokens: TokenService,
    private readonly limiter: RequestLimiter,
  ) {}

  async canActivate(context: ExecutionContext): Promise<boolean> {
    const route = routeOf(context.getHandler());
    if (!route) {
      throw new Refusal(403, 'forbidden', 'Nobody may call this.');
    }
    const request = requestOf(context);
    if (route.who === 'anyone') {
      await this.limiter.take(networkOf(request));
      return true;
    }
    const deviceId = await this.tokens.readAccess(bearerOf(request));
    await this.limiter.take(deviceId);
    request.actor = await this.gate.admit(
      route.who,
      deviceId,
      orgIdOf(request),
    );
    return true;
  }
}
