import { Injectable } from '@nestjs/common';
import type { Acknowledgement, RollCallAnswer } from '@turnout/contract';
import type { OrgActor } from '../access/actor';
import { only } from '../database/database';
import { EventLog } from '../events/event-log';
import { Refusal } from '../http/refusal';
import { Batcher } from './batcher';
import {
  recordResponses,
  toAcknowledgement,
  type Report,
} from './record-responses';

/** Takes what recipients report. Everyone answers at once, so an alert's reports are stored in batches. */
@Injectable()
export class ResponsesService {
  private readonly batcher = new Batcher((reports: Report[]) => {
    const { actor, alertId } = only(reports);
    return this.log.transact(actor.orgId, change =>
      recordResponses(change, alertId, reports),
    );
  });

  constructor(private readonly log: EventLog) {}

  /** From someone who only follows the alert, this changes nothing. */
  async confirmReached(actor: OrgActor, alertId: string): Promise<void> {
    await this.report({ actor, alertId, acknowledges: false });
  }

  async acknowledge(
    actor: OrgActor,
    alertId: string,
    answer?: RollCallAnswer,
  ): Promise<Acknowledgement> {
    const response = await this.report({
      actor,
      alertId,
      acknowledges: true,
      answer,
    });
    if (!response) {
      throw new Refusal(
        403,
        'not_a_recipient',
        'This alert was not sent to you.',
      );
    }
    const ack = toAcknowledgement(response);
    if (!ack) {
      throw new Refusal(
        400,
        'answer_required',
        'answer: A roll call is answered with "ok" or "need_help".',
      );
    }
    return ack;
  }

  private async report(report: Report) {
    const { actor, alertId } = report;
    const responses = await this.batcher.add(actor.orgId + alertId, report);
    return responses.get(actor.userId);
  }
}
