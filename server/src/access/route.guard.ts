import {
  Injectable,
  type CanActivate,
  type ExecutionContext,
} from '@nestjs/common';
import { TokenService } from '../auth/token.service';
import { getBearerToken, getOrgIdHeader } from '../http/headers';
import { getClientNetwork } from '../http/network';
import { Refusal } from '../http/refusal';
import { getRequest, getRoute } from '../http/serve';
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
    const route = getRoute(context.getHandler());
    if (!route) {
      throw new Refusal(403, 'forbidden', 'Nobody may call this.');
    }
    const request = getRequest(context);
    if (route.who === 'anyone') {
      await this.limiter.consume(getClientNetwork(request));
      return true;
    }
    const deviceId = await this.tokens.verifyAccessToken(
      getBearerToken(request),
    );
    await this.limiter.consume(deviceId);
    request.actor = await this.gate.admit(
      route.who,
      deviceId,
      getOrgIdHeader(request),
    );
    return true;
  }
}
