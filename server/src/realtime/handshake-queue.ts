import { Semaphore } from 'es-toolkit';
import { setTimeout as sleep } from 'node:timers/promises';

const maxConcurrency = 100;
const groupDelayMs = 25;

/**
 * After a restart every client reconnects at once. Handshakes start in groups, so
 * that their lookups share queries and the event loop stays free to accept
 * connections. The concurrency limit keeps an alert from queuing behind them all.
 */
export class HandshakeQueue {
  private readonly semaphore = new Semaphore(maxConcurrency);
  private groupStart: Promise<void> | null = null;

  async runHandshake(handshake: () => Promise<void>): Promise<void> {
    await this.semaphore.acquire();
    try {
      await this.waitForGroupStart();
      await handshake();
    } finally {
      this.semaphore.release();
    }
  }

  private waitForGroupStart() {
    this.groupStart ??= sleep(groupDelayMs).then(() => {
      this.groupStart = null;
    });
    return this.groupStart;
  }
}
