import type { Alert } from '@turnout/contract';
import { and, eq, inArray, type SQL } from 'drizzle-orm';
import type { OrgActor } from '../access/actor';
import type { Tx } from '../database/database';
import { selectAlerts, toView } from './alert-views';
import { alertRequests, alerts } from './alerts.tables';

/** One of the alerts that this person sent. */
export async function findOwnAlert(tx: Tx, actor: OrgActor, ...which: SQL[]) {
  const [found] = await selectAlerts(tx, actor.userId).where(
    and(
      eq(alerts.orgId, actor.orgId),
      eq(alerts.senderId, actor.userId),
      ...which,
    ),
  );
  return found;
}

export interface AlertRequest {
  actor: OrgActor;
  kind: Alert['kind'];
  clientId: string;
}

export const findRequested = (tx: Tx, request: AlertRequest) =>
  findOwnAlert(
    tx,
    request.actor,
    eq(alerts.kind, request.kind),
    inArray(
      alerts.id,
      tx
        .select({ id: alertRequests.alertId })
        .from(alertRequests)
        .where(eq(alertRequests.clientId, request.clientId)),
    ),
  );

/** Gives a repeated request the alert that it got the first time, even one that has since ended. */
export async function openAlertOnce(
  tx: Tx,
  request: AlertRequest,
  answer: () => Promise<Alert>,
): Promise<Alert> {
  const first = await findRequested(tx, request);
  if (first) {
    return toView(first);
  }
  const alert = await answer();
  await tx
    .insert(alertRequests)
    .values({ clientId: request.clientId, alertId: alert.id });
  return alert;
}
