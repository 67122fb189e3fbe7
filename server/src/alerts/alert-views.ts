import { awaitsAnswer, isOpenFor, type Alert } from '@turnout/contract';
import { and, eq, isNull, or, sql, type SQLWrapper } from 'drizzle-orm';
import { partition } from 'es-toolkit';
import { followsAlert, type AlertScope } from '../access/alert-access';
import {
  memberOf,
  type OrgPerson,
} from '../access/conversation-access.queries';
import { isRecipient } from '../access/recipients';
import { conversationMembers } from '../conversations/conversations.tables';
import type { Database, Queryable } from '../database/database';
import { cacheStatement } from '../database/prepared';
import { holdsSlot } from '../database/slot-runs';
import { notFound, Refusal } from '../http/refusal';
import { isActive, memberships } from '../members/members.tables';
import { selectSender } from '../messages/sender';
import {
  alertResponses,
  alerts,
  ofRecipient,
  type AlertRow,
} from './alerts.tables';

export const scopeOf = (row: AlertRow): AlertScope => ({
  senderId: row.senderId,
  privateTo: row.privateTo,
  recipients: row.recipients,
});

/** An alert as its sender sees it. */
export const toAlert = (
  row: AlertRow,
  sender: Pick<Alert, 'senderName' | 'senderCallsign'>,
): Alert => ({
  id: row.id,
  orgId: row.orgId,
  kind: row.kind,
  conversationId: row.conversationId,
  senderId: row.senderId,
  ...sender,
  text: row.text,
  pin: row.pin,
  createdAt: row.createdAt.toISOString(),
  sentAt: row.sentAt.toISOString(),
  endedAt: row.endedAt?.toISOString() ?? null,
  tally: row.tally,
  addressed: false,
  ackAt: null,
  answer: null,
});

/** A query for the alerts of a person's organizations, to which the caller adds its conditions. */
export function selectAlerts(db: Queryable, userId: SQLWrapper | string) {
  const sender = selectSender(db, alerts).as('sender');
  const { senderName, senderCallsign } = sender;
  return db
    .select({
      row: alerts,
      sender: { senderName, senderCallsign },
      person: {
        userId: memberships.userId,
        role: memberships.role,
        slot: memberships.slot,
      },
      joinedSeq: conversationMembers.joinedSeq,
      ackAt: alertResponses.ackAt,
      answer: alertResponses.answer,
    })
    .from(alerts)
    .innerJoin(
      memberships,
      and(
        eq(memberships.orgId, alerts.orgId),
        eq(memberships.userId, userId),
        isActive,
      ),
    )
    .crossJoinLateral(sender)
    .leftJoin(conversationMembers, memberOf(alerts.privateTo, userId))
    .leftJoin(alertResponses, ofRecipient(alertResponses, alerts.id, userId));
}

type Selected = Awaited<ReturnType<typeof selectAlerts>>[number];

export function toView(selected: Selected): Alert {
  const { row, sender, person, joinedSeq, ackAt, answer } = selected;
  return {
    ...toAlert(row, sender),
    tally: followsAlert(person, row, joinedSeq !== null) ? row.tally : null,
    addressed: isRecipient(row.recipients, person.slot),
    ackAt: ackAt?.toISOString() ?? null,
    answer,
  };
}

/** An alert whose tally this person sees. */
export async function requireFollowedAlert(
  db: Queryable,
  { orgId, userId }: OrgPerson,
  id: string,
): Promise<{ row: AlertRow; view: Alert }> {
  const [selected] = await selectAlerts(db, userId).where(
    and(eq(alerts.id, id), eq(alerts.orgId, orgId)),
  );
  const view = selected && toView(selected);
  if (!selected || !(view?.addressed || view?.tally)) {
    throw notFound('alert');
  }
  if (!view.tally) {
    throw new Refusal(
      403,
      'forbidden',
      'Only its sender and the admins who follow it can do this.',
    );
  }
  return { row: selected.row, view };
}

// Prepared, because it runs for every socket connection and every long poll.
const getOpenAlertsStatement = cacheStatement(db => {
  const userId = sql.placeholder('userId');
  return selectAlerts(db, userId)
    .where(
      and(
        isNull(alerts.endedAt),
        or(
          eq(memberships.role, 'admin'),
          eq(alerts.senderId, userId),
          and(
            holdsSlot(alerts.recipients, memberships.slot),
            or(isNull(alertResponses.ackAt), eq(alerts.kind, 'roll_call')),
          ),
        ),
      ),
    )
    .orderBy(alerts.sentAt)
    .prepare('open_alerts');
});

/** A user's open alerts in every organization, unanswered ones first. */
export async function readOpenAlerts(
  db: Database,
  userId: string,
): Promise<Alert[]> {
  const rows = await getOpenAlertsStatement(db).execute({ userId });
  return partition(rows.map(toView).filter(isOpenFor), awaitsAnswer).flat();
}
