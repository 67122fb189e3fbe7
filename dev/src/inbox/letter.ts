/** A mail or SMS that the server sent. */
export interface Letter {
  id: number;
  channel: 'mail' | 'sms';
  to: string;
  /** Empty for an SMS. */
  subject: string;
  text: string;
  /** The one-time code in it, if any. */
  code: string | null;
  receivedAt: string;
}

/** Takes a letter in, or returns false to refuse it. */
export type Receive = (
  letter: Pick<Letter, 'channel' | 'to' | 'subject' | 'text'>,
) => boolean;

export interface Listener {
  url: string;
  stop(): Promise<void>;
}
