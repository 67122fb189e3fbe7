import type { OnApplicationBootstrap, OnModuleDestroy } from '@nestjs/common';
import type { Log } from '../logging/log';

const intervalMs = 500;

/**
 * Looks for due work twice a second. The due times are in the database, so a
 * restart loses none, and whichever instance looks first does the work.
 */
export abstract class Ticker
  implements OnApplicationBootstrap, OnModuleDestroy
{
  protected abstract readonly log: Log;
  private timer?: NodeJS.Timeout;
  private running?: Promise<void>;

  protected abstract tick(): Promise<void>;

  protected get isStopping(): boolean {
    return this.timer === undefined;
  }

  onApplicationBootstrap() {
    this.timer = setInterval(() => {
      this.running ??= this.tick()
        .catch((err: unknown) =>
          this.log.warn({ err }, 'Escalation was interrupted'),
        )
        .finally(() => {
          this.running = undefined;
        });
    }, intervalMs);
  }

  async onModuleDestroy() {
    clearInterval(this.timer);
    this.timer = undefined;
    await this.running;
  }
}
