import {
  Injectable,
  type BeforeApplicationShutdown,
  type OnModuleInit,
} from '@nestjs/common';
import { sql } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import { EventEmitter } from 'node:events';
import pg from 'pg';
import { connectionOptions } from '../database/connect';
import { Database, type Queryable } from '../database/database';
import { Log } from '../logging/log';
import { Settings } from '../settings/settings';

interface InConversation {
  orgId: string;
  conversationId: string;
  userId: string;
}

/** What instances tell each other. A payload must stay under 8,000 bytes as JSON. */
export interface Topics {
  events: { orgId: string; seq: number };
  sign_in_ended: { deviceId: string };
  rights_changed: { userIds: string[] };
  typing: InConversation;
  receipt: InConversation & { seq: number };
  positions: { orgId: string; seq: number; frame: string };
}

type Topic = keyof Topics;
type Envelope = [topic: Topic, payload: unknown, skippedInstance?: string];

const channel = 'turnout';
const retryMs = 500;
const checkMs = 10_000;

/**
 * LISTEN and NOTIFY between instances. Whatever is sent while the listener is
 * down is missed, so each subscriber also reads the tables in `onReconnect`.
 */
@Injectable()
export class Bus implements OnModuleInit, BeforeApplicationShutdown {
  private readonly instance = randomUUID();
  private readonly emitter = new EventEmitter();
  private client: pg.Client | null = null;
  private timer?: NodeJS.Timeout;

  constructor(
    private readonly db: Database,
    private readonly settings: Settings,
    private readonly log: Log,
  ) {}

  /** Tells every instance, this one too. In a transaction, that happens at commit. */
  async publish<T extends Topic>(
    topic: T,
    payload: Topics[T],
    db: Queryable = this.db,
  ): Promise<void> {
    await db.execute(sql`select ${this.notify([topic, payload])}`);
  }

  /** An expression that tells the other instances, for a statement to carry. */
  buildNotifyExpression<T extends Topic>(topic: T, payload: Topics[T]) {
    return this.notify([topic, payload, this.instance]);
  }

  on<T extends Topic>(topic: T, listener: (payload: Topics[T]) => void): void {
    this.emitter.on(topic, listener);
  }

  onReconnect(listener: () => void): void {
    this.emitter.on('reconnect', listener);
  }

  onModuleInit() {
    return this.listen();
  }

  async beforeApplicationShutdown() {
    await this.release();
  }

  private notify(envelope: Envelope) {
    return sql`pg_notify(${channel}, ${JSON.stringify(envelope)})`;
  }

  private async listen(): Promise<void> {
    const client = new pg.Client({
      ...connectionOptions(this.settings),
      query_timeout: checkMs,
    });
    const retry = (err: unknown) => {
      if (this.client === client) {
        this.log.warn({ err }, 'The database listener is reconnecting');
        void this.release();
        this.timer = setTimeout(() => void this.listen(), retryMs);
      }
    };
    this.client = client;
    client.on('error', retry);
    client.on('notification', ({ payload }) =>
      this.handleNotification(payload),
    );
    try {
      await client.connect();
      await client.query(`listen ${channel}`);
    } catch (error) {
      retry(error);
    }
    if (this.client === client) {
      // A connection that only listens would never learn that its peer has gone.
      this.timer = setInterval(
        () => void client.query('select').catch(retry),
        checkMs,
      );
      this.emitter.emit('reconnect');
    }
  }

  private handleNotification(text = '') {
    try {
      const [topic, payload, skippedInstance] = JSON.parse(text) as Envelope;
      if (skippedInstance !== this.instance) {
        this.emitter.emit(topic, payload);
      }
    } catch (err) {
      this.log.error({ err }, 'A notification could not be handled');
    }
  }

  private release() {
    const { client } = this;
    this.client = null;
    clearTimeout(this.timer);
    return client?.end();
  }
}
