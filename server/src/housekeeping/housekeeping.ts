import {
  Injectable,
  type OnApplicationBootstrap,
  type OnModuleDestroy,
} from '@nestjs/common';
import { Log } from '../logging/log';

const firstRunMs = 60_000;
const everyMs = 60 * 60_000;

/** Runs every module's pruning once an hour. Each instance does, so a chore must be safe to repeat. */
@Injectable()
export class Housekeeping implements OnApplicationBootstrap, OnModuleDestroy {
  private readonly chores = new Map<string, () => PromiseLike<unknown>>();
  private timer?: NodeJS.Timeout;
  private running?: Promise<void>;

  constructor(private readonly log: Log) {}

  add(name: string, chore: () => PromiseLike<unknown>) {
    this.chores.set(name, chore);
  }

  async run(): Promise<void> {
    for (const [name, chore] of this.chores) {
      try {
        await chore();
      } catch (err) {
        this.log.error({ err, chore: name }, 'Pruning failed');
      }
    }
  }

  onApplicationBootstrap() {
    this.runAfter(firstRunMs);
  }

  async onModuleDestroy() {
    clearTimeout(this.timer);
    await this.running;
  }

  private runAfter(delayMs: number) {
    this.timer = setTimeout(() => {
      this.running = this.run();
      this.runAfter(everyMs);
    }, delayMs);
  }
}
