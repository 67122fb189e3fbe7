import { Injectable } from '@nestjs/common';
import type { Alert, InputOf, Routes } from '@turnout/contract';
import { and, eq, exists } from 'drizzle-orm';
import type { OrgActor } from '../access/actor';
import { requireGroup } from '../access/conversation-access.queries';
import { isInConversation } from '../conversations/group-members';
import { duties, dutyOfMembership } from '../duty/duty.tables';
import { EventLog, type OrgChange } from '../events/event-log';
import { getArrivalTimes } from '../messages/timing';
import { openAlert } from './alert-changes';
import { openAlertOnce } from './alert-requests';
import { isInAgencies, requireRecipients } from './audience';

type Question = InputOf<Routes['startRollCall']>['body'];

const kind = 'roll_call';

async function ask(change: OrgChange, actor: OrgActor, question: Question) {
  const { tx } = change;
  const { conversationId, agencyIds, text } = question;
  const group =
    conversationId && (await requireGroup(tx, actor, conversationId));
  const isOnDuty = exists(
    tx
      .select()
      .from(duties)
      .where(and(dutyOfMembership, eq(duties.onDuty, true))),
  );
  const isAsked = group
    ? isInConversation(tx, group.id)
    : isInAgencies(agencyIds);
  return openAlert(change, {
    ...getArrivalTimes(question.createdAt),
    kind,
    conversationId,
    privateTo: conversationId,
    senderId: actor.userId,
    text,
    recipients: await requireRecipients(tx, actor, and(isAsked, isOnDuty)),
  });
}

@Injectable()
export class RollCallsService {
  constructor(private readonly log: EventLog) {}

  start(actor: OrgActor, question: Question): Promise<Alert> {
    const { clientId } = question;
    return this.log.transact(
      actor.orgId,
      change =>
        openAlertOnce(change.tx, { actor, kind, clientId }, () =>
          ask(change, actor, question),
        ),
      { priority: 'urgent' },
    );
  }
}
