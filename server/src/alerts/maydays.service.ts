import { Injectable } from '@nestjs/common';
import type { Alert, InputOf, Routes } from '@turnout/contract';
import { eq, isNull } from 'drizzle-orm';
import type { OrgActor } from '../access/actor';
import { DutyService } from '../duty/duty.service';
import { EventLog, type OrgChange } from '../events/event-log';
import { memberships } from '../members/members.tables';
import { getArrivalTimes } from '../messages/timing';
import { endAlert, openAlert } from './alert-changes';
import { openAlertOnce, findOwnAlert, findRequested } from './alert-requests';
import { toView } from './alert-views';
import { alerts, type AlertRow } from './alerts.tables';
import { readRecipients } from './audience';

type Call = InputOf<Routes['raiseMayday']>['body'];

const kind = 'mayday';

@Injectable()
export class MaydaysService {
  constructor(
    private readonly log: EventLog,
    private readonly duty: DutyService,
  ) {}

  /** A call for help is not refused for being off duty, nor for want of another admin: it still marks the map. */
  raise(actor: OrgActor, call: Call): Promise<Alert> {
    return this.log.transact(
      actor.orgId,
      change =>
        openAlertOnce(change.tx, { actor, kind, clientId: call.clientId }, () =>
          this.findOrOpen(change, actor, call),
        ),
      { priority: 'urgent' },
    );
  }

  /** Urgent, because the sender's next mayday waits for it. */
  clear(actor: OrgActor, clientId: string): Promise<void> {
    return this.log.transact(
      actor.orgId,
      async change => {
        const found = await findRequested(change.tx, { actor, kind, clientId });
        if (found && !found.row.endedAt) {
          await this.end(change, found.row, actor.userId);
        }
      },
      { priority: 'urgent' },
    );
  }

  async end(change: OrgChange, mayday: AlertRow, actorId: string) {
    await endAlert(change, mayday, actorId);
    await this.duty.markMayday(change, mayday.senderId, null);
  }

  private async findOrOpen(change: OrgChange, actor: OrgActor, call: Call) {
    const { tx } = change;
    const open = await findOwnAlert(
      tx,
      actor,
      eq(alerts.kind, kind),
      isNull(alerts.endedAt),
    );
    if (open) {
      return toView(open);
    }
    const mayday = await openAlert(change, {
      ...getArrivalTimes(call.createdAt),
      kind,
      senderId: actor.userId,
      text: '',
      pin: call.pin,
      recipients: await readRecipients(
        tx,
        actor,
        eq(memberships.role, 'admin'),
      ),
    });
    await this.duty.markMayday(change, actor.userId, mayday.id);
    return mayday;
  }
}
