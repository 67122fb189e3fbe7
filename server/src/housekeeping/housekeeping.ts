import {
  Injectable,
  type OnApplicationBootstrap,
  type OnModuleDestroy,
} from '@nestjs/common';
import { Log } from '../logging/log';

const initialDelayMs = 60_000;
const intervalMs = 60 * 60_000;

/** Runs every module's cleanup task hourly. Every instance does so, so a task must be idempotent. */
@Injectable()
export class Housekeeping implements OnApplicationBootstrap, OnModuleDestroy {
  private readonly tasks = new Map<string, () => PromiseLike<unknown>>();
  private timer?: NodeJS.Timeout;
  private running?: Promise<void>;

  constructor(private readonly log: Log) {}

  add(name: string, task: () => PromiseLike<unknown>) {
    this.tasks.set(name, task);
  }

  async run(): Promise<void> {
    for (const [name, task] of this.tasks) {
      try {
        await task();
      } catch (err) {
        this.log.error({ err, task: name }, 'Pruning failed');
      }
    }
  }

  onApplicationBootstrap() {
    this.scheduleRun(initialDelayMs);
  }

  async onModuleDestroy() {
    clearTimeout(this.timer);
    await this.running;
  }

  private scheduleRun(delayMs: number) {
    this.timer = setTimeout(() => {
      this.running = this.run();
      this.scheduleRun(intervalMs);
    }, delayMs);
  }
}
