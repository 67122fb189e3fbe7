import { Injectable, type OnModuleInit } from '@nestjs/common';
import {
  decodeServerFrame,
  encodeServerFrame,
  maxFixBytes,
} from '@turnout/contract';
import { sql } from 'drizzle-orm';
import { chunk } from 'es-toolkit';
import { Database } from '../database/database';
import { Bus } from '../events/bus';
import { EventStream } from '../events/event-stream';
import type { OrgChannel } from '../events/org-channel';
import { Log } from '../logging/log';
import { PositionBoard, type BoardWatcher } from './position-board';
import { readAllFixes, type StoredFixes } from './positions.queries';

// What fits a notification's 8,000 bytes, once in base64.
const fixesPerNotice = Math.floor(5500 / maxFixBytes);
const retryMs = 1000;

/** Brings stored fixes to the watchers on every instance. */
@Injectable()
export class PositionBoards implements OnModuleInit {
  private readonly watched = new Map<
    string,
    { board: PositionBoard; channel: OrgChannel }
  >();

  constructor(
    private readonly db: Database,
    private readonly bus: Bus,
    private readonly stream: EventStream,
    private readonly log: Log,
  ) {}

  onModuleInit() {
    this.bus.on('positions', ({ orgId, seq, frame: text }) => {
      const { frame } = decodeServerFrame(Buffer.from(text, 'base64'));
      if (frame.t === 'positions') {
        this.show(orgId, { seq, fixes: frame.fixes }).catch(this.noteFailure);
      }
    });
    this.bus.onReconnect(() =>
      this.watched.forEach(({ board }, orgId) => void this.load(orgId, board)),
    );
  }

  watch({ orgId, head }: OrgChannel, watcher: BoardWatcher): PositionBoard {
    let board = this.watched.get(orgId)?.board;
    if (!board) {
      board = new PositionBoard();
      const channel = this.stream.follow(orgId, head, board);
      this.watched.set(orgId, { board, channel });
      void this.load(orgId, board);
    }
    board.watchers.add(watcher);
    return board;
  }

  unwatch(orgId: string, watcher: BoardWatcher): void {
    const board = this.watched.get(orgId)?.board;
    if (board?.watchers.delete(watcher) && board.watchers.size === 0) {
      this.stream.unfollow(orgId, board);
      this.watched.delete(orgId);
    }
  }

  publish(orgId: string, stored: StoredFixes): void {
    this.tellOthers(orgId, stored).catch(this.noteFailure);
    this.show(orgId, stored).catch(this.noteFailure);
  }

  private async tellOthers(orgId: string, { seq, fixes }: StoredFixes) {
    const notices = chunk(fixes, fixesPerNotice).map(some => {
      const frame = Buffer.from(
        encodeServerFrame({ t: 'positions', watchId: 0, fixes: some }),
      ).toString('base64');
      return this.bus.buildNotifyExpression('positions', { orgId, seq, frame });
    });
    await this.db.execute(sql`select ${sql.join(notices, sql`, `)}`);
  }

  private async show(orgId: string, stored: StoredFixes) {
    const watched = this.watched.get(orgId);
    if (watched && watched.channel.head.seq < stored.seq) {
      // A removal that came before these fixes must take effect before they go out.
      await watched.channel.catchUp();
    }
    watched?.board.accept(stored);
  }

  private async load(orgId: string, board: PositionBoard): Promise<void> {
    try {
      board.load(await readAllFixes(this.db, orgId));
    } catch (error) {
      if (board.watchers.size > 0) {
        this.noteFailure(error);
        setTimeout(() => void this.load(orgId, board), retryMs).unref();
      }
    }
  }

  private readonly noteFailure = (err: unknown) =>
    this.log.warn({ err }, 'Some fixes could not be passed on');
}
