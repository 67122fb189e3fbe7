import { Injectable, type OnApplicationShutdown } from '@nestjs/common';
import { Counter } from 'prom-client';
import { Refusal } from '../http/refusal';
import { Log } from '../logging/log';
import { Metrics } from '../metrics/metrics';
import { Settings } from '../settings/settings';
import { isMailAddress } from './identifier';
import { createMailTransport } from './mail';
import { sendSms } from './sms';

/** An SMS omits `subject`. */
export interface Notice {
  subject: string;
  text: string;
}

/** Each kind has its own SMTP pool, so that a burst of sign-in codes cannot delay an alert. */
type NoticeKind = 'alert' | 'code';

/** Sends e-mail and SMS. */
@Injectable()
export class DeliveryService implements OnApplicationShutdown {
  private readonly mailTransports: Record<
    NoticeKind,
    ReturnType<typeof createMailTransport>
  >;
  private readonly deliveries: Counter<'channel' | 'outcome'>;

  constructor(
    private readonly settings: Settings,
    private readonly log: Log,
    metrics: Metrics,
  ) {
    this.mailTransports = {
      alert: createMailTransport(settings),
      code: createMailTransport(settings),
    };
    this.deliveries = new Counter({
      name: 'turnout_deliveries_total',
      help: 'Codes and alerts handed to the mail server or the SMS gateway',
      labelNames: ['channel', 'outcome'],
      registers: [metrics],
    });
  }

  get canSendSms(): boolean {
    return this.settings.SMS_URL !== undefined;
  }

  async send(
    to: string,
    { subject, text }: Notice,
    kind: NoticeKind = 'alert',
  ): Promise<void> {
    if (isMailAddress(to)) {
      return this.trackDelivery(
        'mail',
        this.mailTransports[kind].sendMail({
          to: { name: '', address: to },
          subject,
          text,
        }),
      );
    }
    if (!this.settings.SMS_URL) {
      throw new Refusal(
        400,
        'sms_unavailable',
        'This server cannot send text messages. Use an e-mail address.',
      );
    }
    return this.trackDelivery('sms', sendSms(this.settings.SMS_URL, to, text));
  }

  onApplicationShutdown() {
    Object.values(this.mailTransports).forEach(transport => transport.close());
  }

  private async trackDelivery(
    channel: 'mail' | 'sms',
    sending: Promise<unknown>,
  ) {
    try {
      await sending;
      this.deliveries.inc({ channel, outcome: 'sent' });
    } catch (err) {
      this.deliveries.inc({ channel, outcome: 'failed' });
      this.log.warn({ err, channel }, 'A delivery failed');
      const what = channel === 'mail' ? 'e-mail' : 'text message';
      throw new Refusal(
        502,
        'delivery_failed',
        `The ${what} could not be sent. Try again shortly.`,
      );
    }
  }
}
