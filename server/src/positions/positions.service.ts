import { Injectable } from '@nestjs/common';
import { toFix, type FixReport, type UnitFix } from '@turnout/contract';
import { setTimeout as sleep } from 'node:timers/promises';
import type { Actor } from '../access/actor';
import { Database } from '../database/database';
import { PositionBoards } from './position-boards';
import { storeReports, type Report } from './positions.queries';

const gatherMs = 250;

/** An organization's fixes that are waiting to be written, by device. */
interface Gathering {
  reports: Map<string, Report>;
  /** The devices whose fix was stored. */
  stored: Promise<Set<string>>;
}

/** Writes fixes in batches, and passes on those that were stored. */
@Injectable()
export class PositionsService {
  private readonly gathering = new Map<string, Gathering>();
  /** For each organization that wrote a moment ago, when it may write again. */
  private readonly pauses = new Map<string, Promise<unknown>>();

  constructor(
    private readonly db: Database,
    private readonly boards: PositionBoards,
  ) {}

  /** Resolves, once its batch is written, to whether this device's newest fix in it was stored. */
  async report(
    { userId, deviceId }: Actor,
    orgId: string,
    reported: FixReport,
  ): Promise<boolean> {
    const fix = toFix(reported);
    const at = Math.min(fix.at, Date.now());
    const { reports, stored } = this.gathering.get(orgId) ?? this.gather(orgId);
    if (at >= (reports.get(deviceId)?.at ?? -Infinity)) {
      reports.set(deviceId, { userId, deviceId, ...fix, at });
    }
    return (await stored).has(deviceId);
  }

  private gather(orgId: string): Gathering {
    const reports = new Map<string, Report>();
    const stored = Promise.resolve(this.pauses.get(orgId)).then(() => {
      this.gathering.delete(orgId);
      const writing = this.write(orgId, reports);
      this.pauses.set(
        orgId,
        Promise.allSettled([writing, sleep(gatherMs)]).then(() =>
          this.pauses.delete(orgId),
        ),
      );
      return writing;
    });
    this.gathering.set(orgId, { reports, stored });
    return { reports, stored };
  }

  private async write(orgId: string, reports: Map<string, Report>) {
    const rows = await storeReports(this.db, orgId, [...reports.values()]);
    const fixes = rows.flatMap(({ deviceId, slot }): UnitFix[] => {
      const report = reports.get(deviceId);
      return report ? [{ slot, ...report }] : [];
    });
    if (rows[0]) {
      this.boards.publish(orgId, { seq: rows[0].seq, fixes });
    }
    return new Set(rows.map(({ deviceId }) => deviceId));
  }
}
