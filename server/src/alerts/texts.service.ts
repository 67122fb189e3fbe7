import { Injectable } from '@nestjs/common';
import { awaitsAnswer } from '@turnout/contract';
import { eq, getTableColumns, lte, sql } from 'drizzle-orm';
import { attemptAsync, compact, uniq } from 'es-toolkit';
import { users } from '../accounts/accounts.tables';
import { Database, only } from '../database/database';
import { DeliveryService, type Notice } from '../delivery/delivery.service';
import { Log } from '../logging/log';
import { readOrganization } from '../orgs/orgs.queries';
import { Settings } from '../settings/settings';
import { buildAlertNotice } from './alert-notice';
import { selectAlerts, toView } from './alert-views';
import { alerts, alertTexts, ofRecipient } from './alerts.tables';
import { Ticker } from './ticker';

type Text = typeof alertTexts.$inferSelect;

const maxConcurrency = 5;
/** Longer than the gateways' timeouts. A text whose instance died is tried again after this. */
const claimMs = 2 * 60_000;
const maxAttempts = 60;
const retryDelayMs = (attempts: number) => Math.min(2 ** attempts, 60) * 1000;

/** Sends the queued SMS and e-mails. */
@Injectable()
export class TextsService extends Ticker {
  private readonly senders = new Set<Promise<void>>();

  constructor(
    private readonly db: Database,
    private readonly delivery: DeliveryService,
    private readonly settings: Settings,
    protected readonly log: Log,
  ) {
    super();
  }

  override async onModuleDestroy() {
    await super.onModuleDestroy();
    await Promise.all(this.senders);
  }

  /** Does not wait for the senders, so one stalled gateway call holds up no other text. */
  protected async tick() {
    while (this.senders.size < maxConcurrency) {
      const text = await this.claim();
      if (!text) {
        return;
      }
      const sender = this.sendFrom(text)
        .catch((err: unknown) =>
          this.log.warn({ err }, 'Texting was interrupted'),
        )
        .finally(() => this.senders.delete(sender));
      this.senders.add(sender);
    }
  }

  private async sendFrom(first: Text) {
    let text: Text | undefined = first;
    while (text) {
      await this.db
        .update(alertTexts)
        .set(await this.attempt(text))
        .where(ofRecipient(alertTexts, text.alertId, text.userId));
      text = await this.claim();
    }
  }

  private async claim(): Promise<Text | undefined> {
    if (this.isStopping) {
      return undefined;
    }
    const next = this.db
      .$with('next')
      .as(
        this.db
          .select({ alertId: alertTexts.alertId, userId: alertTexts.userId })
          .from(alertTexts)
          .where(lte(alertTexts.dueAt, new Date()))
          .orderBy(alertTexts.dueAt)
          .limit(1)
          .for('update', { skipLocked: true }),
      );
    const [text] = await this.db
      .with(next)
      .update(alertTexts)
      .set({
        dueAt: new Date(Date.now() + claimMs),
        attempts: sql`${alertTexts.attempts} + 1`,
      })
      .from(next)
      .where(ofRecipient(alertTexts, next.alertId, next.userId))
      .returning(getTableColumns(alertTexts));
    return text;
  }

  /** Returns what becomes of the text. */
  private async attempt({
    alertId,
    userId,
    attempts,
  }: Text): Promise<Partial<Text>> {
    const rows = await selectAlerts(this.db, userId).where(
      eq(alerts.id, alertId),
    );
    const [alert] = rows.map(toView).filter(awaitsAnswer);
    if (!alert) {
      return { dueAt: null };
    }
    const { policy } = await readOrganization(this.db, alert.orgId);
    const notice = buildAlertNotice(
      alert,
      policy.textAlertContent,
      this.settings.PUBLIC_URL,
    );
    if (await this.deliver(userId, notice)) {
      return { dueAt: null, sentAt: new Date() };
    }
    const retryAt = new Date(Date.now() + retryDelayMs(attempts));
    return { dueAt: attempts < maxAttempts ? retryAt : null };
  }

  /** Tries their number for missed alerts, then the address or number that they sign in with. */
  private async deliver(userId: string, notice: Notice): Promise<boolean> {
    const user = only(
      await this.db.select().from(users).where(eq(users.id, userId)),
    );
    for (const to of uniq(compact([user.alertPhone, user.phoneOrEmail]))) {
      // DeliveryService logs and counts a failure.
      const [failure] = await attemptAsync(() =>
        this.delivery.send(to, notice),
      );
      if (!failure) {
        return true;
      }
    }
    return false;
  }
}
