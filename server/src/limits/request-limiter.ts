import { Injectable } from '@nestjs/common';
import { RateLimiterMemory, type RateLimiterRes } from 'rate-limiter-flexible';
import { Settings } from '../settings/settings';
import { rateLimited } from './rate-limited';

/** The general request rate limit, counted per process. */
@Injectable()
export class RequestLimiter {
  private readonly limiter: RateLimiterMemory;

  constructor(settings: Settings) {
    this.limiter = new RateLimiterMemory({
      points: settings.REQUESTS_PER_MINUTE,
      duration: 60,
    });
  }

  /** `caller` is a device or, before sign-in, a network. */
  async consume(caller: string): Promise<void> {
    await this.limiter
      .consume(caller)
      .catch(({ msBeforeNext }: RateLimiterRes) => {
        throw rateLimited('requests', msBeforeNext);
      });
  }
}
