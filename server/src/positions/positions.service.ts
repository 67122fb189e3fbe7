import { Injectable } from '@nestjs/common';
import { toFix, type FixReport, type UnitFix } from '@turnout/contract';
import { setTimeout as sleep } from 'node:timers/promises';
import type { Actor } from '../access/actor';
import { Database } from '../database/database';
import { PositionPublisher } from './position-publisher';
import { storeReports, type Report } from './positions.queries';

const batchIntervalMs = 250;

/** An organization's fixes that are waiting to be written, by device. */
interface Batch {
  reports: Map<string, Report>;
  /** The devices whose fix was stored. */
  storedDeviceIds: Promise<Set<string>>;
}

/** Writes fixes in batches, and publishes those that were stored. */
@Injectable()
export class PositionsService {
  private readonly openBatches = new Map<string, Batch>();
  /** By organization, a promise that resolves when its next batch may be written. */
  private readonly cooldowns = new Map<string, Promise<unknown>>();

  constructor(
    private readonly db: Database,
    private readonly publisher: PositionPublisher,
  ) {}

  /** Resolves, once its batch is written, to whether this device's newest fix in it was stored. */
  async report(
    { userId, deviceId }: Actor,
    orgId: string,
    fixReport: FixReport,
  ): Promise<boolean> {
    const fix = toFix(fixReport);
    const at = Math.min(fix.at, Date.now());
    const { reports, storedDeviceIds } =
      this.openBatches.get(orgId) ?? this.openBatch(orgId);
    if (at >= (reports.get(deviceId)?.at ?? -Infinity)) {
      reports.set(deviceId, { userId, deviceId, ...fix, at });
    }
    return (await storedDeviceIds).has(deviceId);
  }

  private openBatch(orgId: string): Batch {
    const reports = new Map<string, Report>();
    const storedDeviceIds = Promise.resolve(this.cooldowns.get(orgId)).then(
      () => {
        this.openBatches.delete(orgId);
        const writing = this.writeBatch(orgId, reports);
        this.cooldowns.set(
          orgId,
          Promise.allSettled([writing, sleep(batchIntervalMs)]).then(() =>
            this.cooldowns.delete(orgId),
          ),
        );
        return writing;
      },
    );
    this.openBatches.set(orgId, { reports, storedDeviceIds });
    return { reports, storedDeviceIds };
  }

  private async writeBatch(orgId: string, reports: Map<string, Report>) {
    const rows = await storeReports(this.db, orgId, [...reports.values()]);
    const fixes = rows.flatMap(({ deviceId, slot }): UnitFix[] => {
      const report = reports.get(deviceId);
      return report ? [{ slot, ...report }] : [];
    });
    if (rows[0]) {
      this.publisher.publish(orgId, { seq: rows[0].seq, fixes });
    }
    return new Set(rows.map(({ deviceId }) => deviceId));
  }
}
