import { Injectable } from '@nestjs/common';
import { and, desc, eq, isNotNull, isNull, lt, or } from 'drizzle-orm';
import type { OrgActor } from '../access/actor';
import { requireAudience } from '../access/audiences';
import { conversationMembers } from '../conversations/conversations.tables';
import { Database } from '../database/database';
import { EventLog } from '../events/event-log';
import { endAlert } from './alert-changes';
import { requireFollowedAlert, selectAlerts, toView } from './alert-views';
import { alerts } from './alerts.tables';
import { MaydaysService } from './maydays.service';
import { readRoster } from './roster';

@Injectable()
export class AlertsService {
  constructor(
    private readonly db: Database,
    private readonly log: EventLog,
    private readonly maydays: MaydaysService,
  ) {}

  async roster(admin: OrgActor, id: string) {
    const { row, view } = await requireFollowedAlert(this.db, admin, id);
    const roster = await readRoster(this.db, row);
    return {
      alert: view,
      acknowledged: roster.filter(({ ackAt }) => ackAt).length,
      recipients: roster.length,
      roster,
    };
  }

  /** The alerts that an admin follows, newest first. */
  async page(
    admin: OrgActor,
    { before, limit }: { before?: string; limit: number },
  ) {
    const edge = before && (await requireFollowedAlert(this.db, admin, before));
    const rows = await selectAlerts(this.db, admin.userId)
      .where(
        and(
          eq(alerts.orgId, admin.orgId),
          edge ? lt(alerts.seq, edge.row.seq) : undefined,
          or(
            eq(alerts.senderId, admin.userId),
            isNull(alerts.privateTo),
            isNotNull(conversationMembers.userId),
          ),
        ),
      )
      .orderBy(desc(alerts.seq))
      .limit(limit + 1);
    return {
      alerts: rows.slice(0, limit).map(toView),
      hasMore: rows.length > limit,
    };
  }

  /** Urgent, because the caller's next mayday waits for it. */
  end(actor: OrgActor, id: string): Promise<void> {
    return this.log.transact(
      actor.orgId,
      async change => {
        const { row } = await requireFollowedAlert(change.tx, actor, id);
        if (row.endedAt) {
          return;
        }
        if (row.kind === 'mayday') {
          return this.maydays.end(change, row, actor.userId);
        }
        requireAudience('admin', actor);
        return endAlert(change, row, actor.userId);
      },
      { priority: 'urgent' },
    );
  }
}
