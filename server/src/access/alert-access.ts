import type { EventOf } from '@turnout/contract';
import type { Person, Reader } from './conversation-access';
import { isRecipient, type Recipients } from './recipients';

/** What decides who sees an alert. It is stored with each of the alert's events. */
export interface AlertScope {
  senderId: string;
  /** The group or direct conversation that it is confined to, if any. */
  privateTo: string | null;
  recipients: Recipients;
}

export type AlertEvent = EventOf<
  'ack' | 'alert_tally' | 'alert_repeated' | 'alert_ended'
>;

/** Whether this person sees its tally. `isInside` tells whether they are in `privateTo`. */
export const followsAlert = (
  person: Person,
  { senderId, privateTo }: Omit<AlertScope, 'recipients'>,
  isInside: boolean,
): boolean =>
  person.userId === senderId ||
  (person.role === 'admin' && (privateTo === null || isInside));

const follows = (reader: Reader, scope: AlertScope) =>
  followsAlert(
    reader,
    scope,
    scope.privateTo !== null && reader.conversations.has(scope.privateTo),
  );

/** Whether a new alert is addressed to `reader`, and whether they see its tally. With neither, they do not get it. */
export const getAlertAccess = (reader: Reader, scope: AlertScope) => ({
  addressed: isRecipient(scope.recipients, reader.slot),
  seesTally: follows(reader, scope),
});

/** The event as this person may see it. With no scope, an acknowledgement is for its author alone. */
export function alertEventFor(
  reader: Reader,
  event: AlertEvent,
  scope?: AlertScope | null,
): AlertEvent | null {
  if (scope && follows(reader, scope)) {
    return event;
  }
  switch (event.type) {
    case 'ack':
      return event.ack.userId === reader.userId
        ? { ...event, tally: null }
        : null;
    case 'alert_tally':
      return null;
    case 'alert_repeated':
    case 'alert_ended':
      return scope && isRecipient(scope.recipients, reader.slot) ? event : null;
  }
}
